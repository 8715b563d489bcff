import type { Side } from '../match/sides';
import type { Match } from '../match/types';
import { eligiblePlayers } from './field';
import { compareStamps } from './order';
import type { Play, Stamp } from './types';

/** How recent a goal must be to be taken for the penalty that is being marked as scored. */
const SAME_GOAL_WITHIN_MS = 20_000;

const movesPlayOn = ({ type }: Play): boolean => type === 'goal' || type === 'foul' || type === 'corner' || type === 'throwIn';

export const goalOfPenalty = (match: Match, foulId: string): Play | undefined =>
    match.plays.findLast((play) => play.foulId === foulId);

/** The penalty still to be taken, until play moves on to another goal, foul or throw-in. */
export function openPenalty(match: Match): Play | undefined {
    const penaltyIndex = match.plays.findLastIndex((play) => play.outcome === 'open');
    const penalty = match.plays[penaltyIndex];
    if (!penalty) return undefined;
    // A manual play can have a time that the clock has not reached. If entered before a live whistle, it did not follow it.
    const isPostdated = (play: Play): boolean => play.manual && !penalty.manual && play.entry < penalty.entry;
    const hasPlayMovedOn = match.plays.slice(penaltyIndex + 1).some((play) => movesPlayOn(play) && !isPostdated(play));
    return hasPlayMovedOn ? undefined : penalty;
}

/** The open penalty that a goal may have been scored from: the team's own, and the last thing before it. */
export function penaltyBehind(match: Match, goal: Play): Play | undefined {
    const index = match.plays.findLastIndex((play) => play.id === goal.id);
    const penalty = openPenalty({ ...match, plays: match.plays.slice(0, Math.max(0, index)) });
    return goal.foulId === null && penalty?.side === goal.side ? penalty : undefined;
}

/** A goal already logged that may be this penalty's: the team's, seconds before `moment` or the very next thing after it. */
export function goalToReuse(match: Match, side: Side, moment: Stamp, foulId?: string): Play | undefined {
    const others = match.plays.filter((play) => movesPlayOn(play) && play.id !== foulId);
    const before = others.findLast((play) => compareStamps(play, moment) <= 0);
    const after = others.find((play) => compareStamps(play, moment) > 0);
    const isRecent = before?.chukkerNumber === moment.chukkerNumber && moment.clockMs - before.clockMs <= SAME_GOAL_WITHIN_MS;
    return [after, isRecent ? before : undefined].find(
        (play) => play?.type === 'goal' && play.side === side && play.foulId === null && play.credit === null
    );
}

/** Whoever took the team's last penalty, if they are on the field for this one. */
export function likelyTaker(match: Match, side: Side, shot: Stamp): string | null {
    const last = match.plays.findLast((play) => play.side === side && play.executorId !== null && compareStamps(play, shot) <= 0);
    return eligiblePlayers(match, side, shot).find((player) => player.id === last?.executorId)?.id ?? null;
}

/** A penalty without its goal. Penalty 1 has no shot to wait for. */
export const reopened = (foul: Play): Play => ({ ...foul, outcome: foul.penalty === 'p1' ? 'noShot' : 'open', settled: null });
