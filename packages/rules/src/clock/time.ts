import type { Chukker, Match } from '../match/types';
import { isBell } from '../plays/order';
import type { Play } from '../plays/types';
import { isTied } from '../score/score';

export const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

export interface BellTimes {
    /** Null where the first bell is final. */
    readonly firstMs: number | null;
    readonly finalMs: number;
}

export const lengthMs = (match: Match): number => match.chukkerSeconds * SECOND_MS;

export const graceEndMs = (match: Match): number => (match.chukkerSeconds + match.graceSeconds) * SECOND_MS;

/** In the last chukker, until its first bell, the score decides whether there is grace. */
export const doesScoreDecideGrace = (match: Match, chukker: Chukker): boolean =>
    match.graceSeconds > 0 &&
    match.lastChukkerGrace === 'ifTied' &&
    chukker.number === match.chukkerCount &&
    chukker.graceStartedAt === null;

/** A goal in the "5 more seconds" beyond the chukker's length comes too late to decide whether there is grace. */
function isTiedAtFirstBell(match: Match, { number, extendedToMs }: Chukker): boolean {
    if (extendedToMs === null) return isTied(match);
    return isTied({ ...match, plays: match.plays.filter((play) => play.chukkerNumber < number || play.clockMs < lengthMs(match)) });
}

export function bellTimes(match: Match, chukker: Chukker): BellTimes {
    const { extendedToMs, graceStartedAt } = chukker;
    if (graceStartedAt !== null) return { firstMs: lengthMs(match), finalMs: extendedToMs ?? graceEndMs(match) };
    const hasGrace = doesScoreDecideGrace(match, chukker) ? isTiedAtFirstBell(match, chukker) : match.graceSeconds > 0;
    return hasGrace
        ? { firstMs: lengthMs(match), finalMs: Math.max(extendedToMs ?? 0, graceEndMs(match)) }
        : { firstMs: null, finalMs: extendedToMs ?? lengthMs(match) };
}

export const elapsedAt = ({ elapsedMs, runStartedAt }: Chukker, now: number): number =>
    runStartedAt === null ? elapsedMs : elapsedMs + Math.max(0, now - runStartedAt);

/** The latest time that a play of this chukker can have. */
export const latestPlayMs = (match: Match, chukker: Chukker): number =>
    Math.max(graceEndMs(match), chukker.extendedToMs ?? 0, chukker.elapsedMs);

export const formatSeconds = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Time played, as m:ss. */
export const formatClock = (clockMs: number): string => formatSeconds(Math.floor(clockMs / SECOND_MS));

/** A play falls in a minute; a bell completes one. */
export const minuteOf = (play: Play): number =>
    isBell(play) ? Math.max(1, Math.ceil(play.clockMs / MINUTE_MS)) : Math.floor(play.clockMs / MINUTE_MS) + 1;
