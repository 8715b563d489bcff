import type { Phase } from '@campana/rules';
import type { IconName } from '../common/Icon';

export const PHASE_ICONS: Record<Phase, IconName> = {
    notStarted: 'timer-sand',
    running: 'play',
    paused: 'pause',
    grace: 'bell-ring',
    ended: 'bell-check',
};
