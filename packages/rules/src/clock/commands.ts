import { chukkerNumbered, currentChukker } from '../match/lookup';
import { accept, refuse, type Verdict } from '../match/refusal';
import type { Chukker, CommandContext, Match } from '../match/types';
import { pullPlaysBack, withoutPlays } from '../plays/order';
import type { Stamp } from '../plays/types';
import { endChukker, endChukkerEarly, logBell, reopen, setElapsed } from './bells';
import { addChukker, changeChukker, dropCurrentChukker, paused, readyChukker, started } from './chukker';
import { canMoveFinalBell, clockOffers, closingPlay, PENALTY_TIME_MS, type ClockOffers } from './offers';
import { bellTimes, elapsedAt, latestPlayMs, lengthMs } from './time';

export type ClockCommand =
    | { readonly type: Exclude<keyof ClockOffers, 'correctClock' | 'endMatchEarly'> }
    /** Adds to the time played, so a positive amount takes time off the countdown. */
    | { readonly type: 'correctClock'; readonly byMs: number }
    | { readonly type: 'endMatchEarly'; readonly isAbandoned: boolean };

function takeBackStart(match: Match, { number, id }: Chukker): Match {
    const cleared = withoutPlays(match, (play) => play.chukkerNumber === number);
    return number === 1 ? changeChukker(cleared, readyChukker(match, number, id)) : dropCurrentChukker(cleared);
}

function carryOut(match: Match, chukker: Chukker, command: ClockCommand, { now, newId }: CommandContext): Match {
    const elapsed = elapsedAt(chukker, now);
    switch (command.type) {
        case 'start':
            return changeChukker(match, started(chukker, now));
        case 'pause':
            return changeChukker(match, paused(chukker, now));
        case 'closeNow':
            return endChukker(match, chukker, elapsed, 'closedAtPlay', now);
        case 'closeAtPlay':
            return endChukker(match, chukker, closingPlay(match)?.clockMs ?? elapsed, 'closedAtPlay', now);
        case 'correctClock':
            return setElapsed(
                match,
                chukker,
                Math.min(Math.max(0, elapsed + command.byMs), bellTimes(match, chukker).finalMs),
                now
            );
        case 'addPenaltyTime': {
            const waiting = chukker.phase === 'ended' ? reopen(match, chukker, now) : match;
            return changeChukker(waiting, { extendedToMs: elapsed + PENALTY_TIME_MS });
        }
        case 'playGrace':
        case 'reopenChukker':
            return reopen(match, chukker, now);
        case 'startNextChukker':
            return changeChukker(addChukker(match, newId()), { phase: 'running', runStartedAt: now });
        case 'addExtraChukker':
            return addChukker(match, newId());
        case 'finishMatch':
            return { ...match, status: 'finished' };
        case 'takeBackStart':
            return takeBackStart(match, chukker);
        case 'endChukkerEarly':
            return endChukkerEarly(match, chukker, now);
        case 'endMatchEarly':
            return { ...endChukkerEarly(match, chukker, now), status: 'finished', isAbandoned: command.isAbandoned };
    }
}

export function applyClockCommand(match: Match, command: ClockCommand, context: CommandContext): Verdict {
    const chukker = currentChukker(match);
    return chukker && clockOffers(match, chukker)[command.type]
        ? accept(carryOut(match, chukker, command, context))
        : refuse('notNow');
}

/** Corrects when an ended chukker's final bell rang, within its grace. */
export function moveFinalBell(match: Match, to: Stamp, now: number): Verdict {
    const chukker = chukkerNumbered(match, to.chukkerNumber);
    if (!chukker || !canMoveFinalBell(chukker)) return refuse('bellIsFixed');
    const { clockMs } = to;
    if (!(clockMs >= lengthMs(match) && clockMs <= latestPlayMs(match, chukker))) return refuse('outsideGrace');
    const endReason = clockMs >= bellTimes(match, chukker).finalMs ? 'finalBell' : 'closedAtPlay';
    const moved = logBell(pullPlaysBack(match, to, chukker.elapsedMs), chukker, 'bellFinal', clockMs, now);
    const extendedToMs = chukker.extendedToMs && Math.max(chukker.extendedToMs, clockMs);
    return accept(changeChukker(moved, { elapsedMs: clockMs, endedAtMs: clockMs, endReason, extendedToMs }, chukker.number));
}

/** Keeps the clock, and the pause or interval, where they were when the device's time jumps by `byMs`. */
export function shiftDeviceTime(match: Match, byMs: number): Match {
    if (match.status === 'finished' || match.chukkers.every(({ phase }) => phase === 'notStarted')) return match;
    // A jump measured against a monotonic clock has fractions, and times are whole milliseconds.
    const shiftTimestamp = (timestamp: number | null): number | null => (timestamp === null ? null : timestamp + Math.round(byMs));
    // Earlier chukkers shift too, because `takeBackStart` makes the previous one current again.
    const chukkers = match.chukkers.map((chukker) => ({
        ...chukker,
        runStartedAt: shiftTimestamp(chukker.runStartedAt),
        graceStartedAt: shiftTimestamp(chukker.graceStartedAt),
        stoppedAt: shiftTimestamp(chukker.stoppedAt),
    }));
    return { ...match, chukkers };
}
