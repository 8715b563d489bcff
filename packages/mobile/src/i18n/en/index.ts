import { common } from './common';
import { handicap } from './handicap';
import { lineups } from './lineups';
import { live } from './live';
import { matches } from './matches';
import { plays } from './plays';
import { polo } from './polo';
import { record } from './record';
import { refusals } from './refusals';
import { settings } from './settings';
import { setup } from './setup';
import { stats } from './stats';
import { summary } from './summary';

export const en = { common, handicap, lineups, live, matches, plays, polo, record, refusals, settings, setup, stats, summary };
