import type { PlayType } from '@campana/rules';
import type { IconName } from '../common';

export const PLAY_ICONS: Record<PlayType, IconName> = {
    goal: 'flag',
    foul: 'whistle',
    corner: 'flag-triangle',
    throwIn: 'swap-horizontal',
    accident: 'medical-bag',
    substitution: 'account-switch',
    sentOff: 'account-remove',
    note: 'note-text-outline',
    bell1: 'bell-outline',
    bellFinal: 'bell',
};
