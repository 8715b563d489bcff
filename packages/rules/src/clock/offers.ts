import { currentChukker } from '../match/lookup';
import type { Chukker, Match } from '../match/types';
import { hasPlaysIn } from '../plays/order';
import type { Play } from '../plays/types';
import { isExtraTimeVoid, isTied } from '../score/score';
import { bellTimes, graceEndMs, lengthMs } from './time';

export const PENALTY_TIME_MS = 5000;

/** Which clock commands the match allows now. The commands and the screens both ask here. */
export interface ClockOffers {
    readonly start: boolean;
    readonly pause: boolean;
    readonly closeNow: boolean;
    readonly closeAtPlay: boolean;
    readonly correctClock: boolean;
    readonly addPenaltyTime: boolean;
    readonly playGrace: boolean;
    readonly startNextChukker: boolean;
    readonly addExtraChukker: boolean;
    readonly finishMatch: boolean;
    readonly reopenChukker: boolean;
    readonly takeBackStart: boolean;
    readonly endChukkerEarly: boolean;
    readonly endMatchEarly: boolean;
}

/** The last foul, corner or goal in the current chukker's grace, while the chukker can still be closed at it. */
export function closingPlay(match: Match): Play | undefined {
    const chukker = currentChukker(match);
    if (!chukker || chukker.graceStartedAt === null || match.status === 'finished') return undefined;
    if (chukker.phase === 'ended' && chukker.endReason !== 'finalBell') return undefined;
    // A play tapped after the final bell is stamped 1 ms before it, and stopped nothing.
    const beforeMs = (chukker.endedAtMs ?? bellTimes(match, chukker).finalMs) - 1;
    // Once 5 more seconds are given, play has gone on past the foul that earned them.
    const afterMs = (chukker.extendedToMs ?? 0) - PENALTY_TIME_MS;
    return match.plays.findLast(
        ({ type, chukkerNumber, clockMs, manual }) =>
            chukkerNumber === chukker.number &&
            clockMs >= lengthMs(match) &&
            clockMs > afterMs &&
            clockMs < beforeMs &&
            !manual &&
            (type === 'foul' || type === 'corner' || type === 'goal')
    );
}

export const canMoveFinalBell = (chukker: Chukker): boolean =>
    chukker.phase === 'ended' && chukker.graceStartedAt !== null && chukker.endReason !== 'goldenGoal';

export function clockOffers(match: Match, chukker: Chukker): ClockOffers {
    const { phase, number, endReason, elapsedMs } = chukker;
    const isRunning = chukker.runStartedAt !== null;
    const isUnderWay = isRunning || phase === 'paused';
    const isBetween = match.status === 'between';
    const isDeciding = number >= match.chukkerCount;
    const counts = !isExtraTimeVoid(match);
    const endsTied = isBetween && isDeciding && isTied(match);
    const { firstMs, finalMs } = bellTimes(match, chukker);
    const hasUnplayedGrace = firstMs !== null && chukker.graceStartedAt === null && elapsedMs < graceEndMs(match);
    const isNearlyOver = phase === 'paused' && finalMs - elapsedMs < PENALTY_TIME_MS;
    return {
        start: phase === 'notStarted' || phase === 'paused',
        pause: isRunning,
        closeNow: isUnderWay && chukker.graceStartedAt !== null,
        closeAtPlay: closingPlay(match) !== undefined,
        correctClock: isUnderWay,
        addPenaltyTime: isDeciding && counts && (isNearlyOver || (isBetween && endReason !== 'manual')),
        playGrace: endsTied && endReason === 'finalBell' && hasUnplayedGrace,
        startNextChukker: isBetween && !isDeciding,
        addExtraChukker: endsTied,
        finishMatch: isBetween && isDeciding,
        reopenChukker: phase === 'ended' && endReason !== 'goldenGoal' && counts,
        takeBackStart: (isUnderWay || (phase === 'notStarted' && number > 1)) && !hasPlaysIn(match, number),
        endChukkerEarly: isUnderWay,
        endMatchEarly: match.status !== 'finished',
    };
}
