import { endChukker, endChukkerEarly, isUnplayed, reopen } from '../clock/bells';
import { dropCurrentChukker } from '../clock/chukker';
import { bellTimes } from '../clock/time';
import { currentChukker } from '../match/lookup';
import { accept, refuse, type Verdict } from '../match/refusal';
import type { Chukker, Match } from '../match/types';
import type { Play } from '../plays/types';
import { isExtraTime, isRegularTimeLevel } from './score';

const extraTimeGoals = (match: Match): Play[] => match.plays.filter((play) => play.type === 'goal' && isExtraTime(match, play));

/** Without its golden goal a chukker is paused again, unless the goal was tapped after its time had run out. */
function withoutGoldenGoal(match: Match, chukker: Chukker, now: number): Match {
    const { finalMs } = bellTimes(match, chukker);
    return chukker.elapsedMs >= finalMs - 1 ? endChukker(match, chukker, finalMs, 'finalBell', now) : reopen(match, chukker, now);
}

/** Makes extra time agree with the goals after any change: a golden goal finishes the match, and losing it reopens it. */
export function judgeExtraTime(before: Match, match: Match, now: number): Verdict {
    const chukker = currentChukker(match);
    if (!chukker?.isExtra) return accept(match);
    const [earlier] = extraTimeGoals(before);
    const [goal, second] = extraTimeGoals(match);
    if (second) return refuse('secondGoldenGoal', earlier ?? goal);
    if (goal && goal.chukkerNumber !== chukker.number) {
        return isUnplayed(match, chukker) ? judgeExtraTime(before, dropCurrentChukker(match), now) : refuse('goldenGoalNotLast');
    }
    if (!isRegularTimeLevel(match)) {
        const isNewGoal = goal && !earlier && chukker.endReason !== 'goldenGoal';
        return isNewGoal ? refuse('extraTimeDoesNotCount') : accept(endChukkerEarly(match, chukker, now));
    }
    if (!goal) return accept(chukker.endReason === 'goldenGoal' ? withoutGoldenGoal(match, chukker, now) : match);
    if (chukker.endReason === 'goldenGoal' && chukker.endedAtMs === goal.clockMs) return accept(match);
    return accept({ ...endChukker(match, chukker, goal.clockMs, 'goldenGoal', now), status: 'finished', isAbandoned: false });
}
