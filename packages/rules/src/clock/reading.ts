import { currentChukker } from '../match/lookup';
import type { Chukker, Match } from '../match/types';
import { isBell } from '../plays/order';
import type { Stamp } from '../plays/types';
import { catchUp } from './bells';
import { elapsedAt, formatClock, formatSeconds, SECOND_MS, type BellTimes } from './time';

export interface ClockReading {
    /** "7:00" counting down, or "+0:12" counting up in grace. */
    readonly text: string;
    readonly isGrace: boolean;
    readonly secondsToBell: number;
    /** How long this reading holds; null while the clock is stopped. */
    readonly changesInMs: number | null;
}

/** The countdown to a bell rounds up, so it reads 0:00 only at the bell. Grace counts up from it. */
export const countdownText = (clockMs: number, bellMs: number, isGrace = clockMs > bellMs): string =>
    isGrace ? `+${formatClock(clockMs - bellMs)}` : formatSeconds(Math.ceil((bellMs - clockMs) / SECOND_MS));

export function readClock(chukker: Chukker, { firstMs, finalMs }: BellTimes, now: number): ClockReading {
    const elapsed = Math.min(elapsedAt(chukker, now), finalMs);
    const isGrace = firstMs !== null && elapsed >= firstMs;
    const toBellMs = (isGrace ? finalMs : (firstMs ?? finalMs)) - elapsed;
    const secondsToBell = Math.ceil(toBellMs / SECOND_MS);
    const changesInMs = Math.min(toBellMs % SECOND_MS || SECOND_MS, SECOND_MS - (elapsed % SECOND_MS));
    return {
        text: countdownText(elapsed, firstMs ?? finalMs, isGrace),
        isGrace,
        secondsToBell,
        changesInMs: chukker.runStartedAt === null ? null : changesInMs,
    };
}

export interface StoppageReading {
    readonly seconds: number;
    readonly changesInMs: number;
}

/** How long a pause or an interval has lasted. */
export function readStoppage(chukker: Chukker, now: number): StoppageReading {
    const stoppedMs = Math.max(0, now - (chukker.stoppedAt ?? now));
    return { seconds: Math.floor(stoppedMs / SECOND_MS), changesInMs: SECOND_MS - (stoppedMs % SECOND_MS) };
}

/** Where a play tapped now belongs. After a final bell, that is just before the bell and behind the chukker's other plays. */
export function stampAt(match: Match, now: number): Stamp {
    const chukker = currentChukker(catchUp(match, now));
    if (!chukker) return { chukkerNumber: 1, clockMs: 0 };
    const { number, endedAtMs } = chukker;
    if (endedAtMs === null) return { chukkerNumber: number, clockMs: elapsedAt(chukker, now) };
    const endedOnPlay = match.plays.some((play) => play.chukkerNumber === number && play.clockMs === endedAtMs && !isBell(play));
    return { chukkerNumber: number, clockMs: endedOnPlay ? endedAtMs : Math.max(0, endedAtMs - 1) };
}
