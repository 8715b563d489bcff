import { backup } from './backup';
import { common } from './common';
import { csv } from './csv';
import { guide } from './guide';
import { handicap } from './handicap';
import { lineups } from './lineups';
import { live } from './live';
import { matches } from './matches';
import { plays } from './plays';
import { polo } from './polo';
import { record } from './record';
import { refusals } from './refusals';
import { season } from './season';
import { settings } from './settings';
import { setup } from './setup';
import { stats } from './stats';
import { summary } from './summary';
import type { en } from '../en';

export const es: typeof en = {
    backup,
    common,
    csv,
    guide,
    handicap,
    lineups,
    live,
    matches,
    plays,
    polo,
    record,
    refusals,
    season,
    settings,
    setup,
    stats,
    summary,
};
