import { bySide, type Side } from '../match/sides';
import type { Match, Score } from '../match/types';
import { countingPlays, formatScore, isExtraTimeVoid, leaderOf, NO_GOALS, scoreAfter } from './score';

export interface ProgressionStep {
    readonly chukkerNumber: number;
    readonly isExtra: boolean;
    readonly isFinished: boolean;
    readonly hasGoldenGoal: boolean;
    /** The goals of this chukker alone. */
    readonly goals: Score;
    /** The score so far, handicap start included. */
    readonly running: Score;
    readonly leader: Side | null;
}

/** One step for each chukker that has been reached and counts. */
export function progressionOf(match: Match): ProgressionStep[] {
    const allGoals = countingPlays(match).filter((play) => play.type === 'goal');
    const chukkers = isExtraTimeVoid(match) ? match.chukkers.slice(0, match.chukkerCount) : match.chukkers;
    let running = match.handicapStart;
    return chukkers.map(({ number, isExtra, phase }) => {
        const goals = allGoals.filter((goal) => goal.chukkerNumber === number).reduce(scoreAfter, NO_GOALS);
        running = bySide((side) => running[side] + goals[side]);
        return {
            chukkerNumber: number,
            isExtra,
            isFinished: phase === 'ended',
            hasGoldenGoal: isExtra && leaderOf(goals) !== null,
            goals,
            running,
            leader: leaderOf(running),
        };
    });
}

export const hasHandicapStart = (match: Match): boolean => leaderOf(match.handicapStart) !== null;

/** As polo reports write it: "(5-0) 7-2, 8-3, 8-5". */
export function progressionText(match: Match): string {
    const steps = progressionOf(match).map((step) => formatScore(step.running, '-'));
    const start = hasHandicapStart(match) ? `(${formatScore(match.handicapStart, '-')}) ` : '';
    return start + steps.join(', ');
}
