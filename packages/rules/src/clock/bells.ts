import { currentChukker } from '../match/lookup';
import type { Chukker, EndReason, Match } from '../match/types';
import { hasPlaysIn, NO_DETAILS, pullPlaysBack, withoutPlays, withPlays } from '../plays/order';
import type { BellType } from '../plays/types';
import { changeChukker, dropCurrentChukker, paused } from './chukker';
import { bellTimes, elapsedAt, graceEndMs, lengthMs } from './time';

/** A bell's id follows from its chukker, so it can only ever be logged once. */
export const logBell = (match: Match, chukker: Chukker, type: BellType, clockMs: number, createdAt: number): Match =>
    withPlays(match, [
        {
            ...NO_DETAILS,
            id: `${chukker.id}:${type}`,
            type,
            chukkerNumber: chukker.number,
            clockMs,
            foulId: null,
            settled: null,
            entry: 0,
            sequence: 0,
            manual: false,
            createdAt,
        },
    ]);

const withdrawBell = (match: Match, chukker: Chukker, type: BellType): Match =>
    withoutPlays(match, (play) => play.type === type && play.chukkerNumber === chukker.number);

function beginGrace(match: Match, chukker: Chukker, dueAt: number): Match {
    const { finalMs } = bellTimes(match, chukker);
    // Anchoring at the bell keeps a device time set backwards from putting the clock before a bell that has rung.
    const running = { phase: 'grace', elapsedMs: elapsedAt(chukker, dueAt), runStartedAt: dueAt } as const;
    return changeChukker(logBell(match, chukker, 'bell1', lengthMs(match), dueAt), {
        graceStartedAt: dueAt,
        extendedToMs: finalMs > graceEndMs(match) ? finalMs : null,
        ...(chukker.runStartedAt !== null && running),
    });
}

const ringFinalBell = (match: Match, chukker: Chukker, endedAtMs: number, endReason: EndReason, at: number): Match => ({
    ...changeChukker(logBell(match, chukker, 'bellFinal', endedAtMs, at), {
        phase: 'ended',
        elapsedMs: endedAtMs,
        runStartedAt: null,
        stoppedAt: at,
        endedAtMs,
        endReason,
    }),
    status: 'between',
});

/** Logs the bells that have fallen due, each at its exact time. Returns the same match when none has. */
export function catchUp(match: Match, now: number): Match {
    const chukker = currentChukker(match);
    if (!chukker || chukker.phase === 'ended') return match;
    const { runStartedAt, elapsedMs, graceStartedAt } = chukker;
    // The device's time went back while the app was closed: run on from here rather than stand still.
    if (runStartedAt !== null && now < runStartedAt) return changeChukker(match, { runStartedAt: now });

    const elapsed = elapsedAt(chukker, now);
    if (elapsed < lengthMs(match)) return match;
    const { firstMs, finalMs } = bellTimes(match, chukker);
    const dueAt = (bellMs: number): number => (runStartedAt === null ? now : runStartedAt + Math.max(0, bellMs - elapsedMs));
    if (firstMs !== null && graceStartedAt === null) return catchUp(beginGrace(match, chukker, dueAt(firstMs)), now);
    return runStartedAt !== null && elapsed >= finalMs
        ? ringFinalBell(match, chukker, finalMs, 'finalBell', dueAt(finalMs))
        : match;
}

/** Sets the current chukker's time. Going back takes the later plays along, and withdraws a first bell that it passes. */
export function setElapsed(match: Match, chukker: Chukker, elapsedMs: number, now: number): Match {
    const pulledBack = pullPlaysBack(match, { chukkerNumber: chukker.number, clockMs: elapsedMs }, elapsedAt(chukker, now));
    const moved = changeChukker(pulledBack, { elapsedMs, runStartedAt: chukker.runStartedAt === null ? null : now });
    if (chukker.graceStartedAt === null || elapsedMs >= lengthMs(match)) return moved;
    return changeChukker(withdrawBell(moved, chukker, 'bell1'), {
        graceStartedAt: null,
        extendedToMs: null,
        phase: chukker.phase === 'grace' ? 'running' : chukker.phase,
    });
}

/** Ends the current chukker at a given time, or moves its end. The interval keeps counting from the first ending. */
export function endChukker(match: Match, chukker: Chukker, atMs: number, reason: EndReason, now: number): Match {
    const stoppedAt = chukker.phase === 'ended' ? (chukker.stoppedAt ?? now) : now;
    // Stopping there first logs a first bell that the new end lies beyond.
    const stopped = changeChukker(setElapsed(match, chukker, atMs, now), { phase: 'paused', runStartedAt: null });
    return ringFinalBell(catchUp(stopped, now), chukker, atMs, reason, stoppedAt);
}

/** Ends the current chukker where it stands. One after the first that saw no play at all is dropped instead. */
export function endChukkerEarly(match: Match, chukker: Chukker, now: number): Match {
    if (chukker.phase === 'ended') return match;
    return isUnplayed(match, chukker)
        ? dropCurrentChukker(match)
        : endChukker(match, chukker, elapsedAt(chukker, now), 'manual', now);
}

export const isUnplayed = (match: Match, { phase, number }: Chukker): boolean =>
    number > 1 && phase === 'notStarted' && !hasPlaysIn(match, number);

/** Withdraws the final bell, leaving the chukker paused where it ended. */
export function reopen(match: Match, chukker: Chukker, now: number): Match {
    const change = { ...paused(chukker, now), endedAtMs: null, endReason: null };
    return catchUp(
        { ...changeChukker(withdrawBell(match, chukker, 'bellFinal'), change), status: 'live', isAbandoned: false },
        now
    );
}
