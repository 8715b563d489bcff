import { formatClock, graceEndMs, lengthMs, LIMITS, RANGES, type Match, type Refusal } from '@campana/rules';
import { namePlay } from './describePlay';
import type { Words } from './words';

export const describeRefusal = (match: Match, { code, play }: Refusal, words: Words): string =>
    words.t(`refusals.${code}`, {
        ...LIMITS,
        play: play ? namePlay(match, play, words) : '',
        chukkers: match.chukkers.length,
        length: formatClock(lengthMs(match)),
        latest: formatClock(graceEndMs(match)),
        mostStart: RANGES.handicapStart.max,
    });
