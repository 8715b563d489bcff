import type { Side } from '../match/sides';
import type { Match, Score } from '../match/types';
import type { Play, Stamp } from '../plays/types';

export const NO_GOALS: Score = { A: 0, B: 0 };

export function leaderOf(score: Score): Side | null {
    if (score.A === score.B) return null;
    return score.A > score.B ? 'A' : 'B';
}

export const isExtraTime = (match: Match, stamp: Stamp): boolean => stamp.chukkerNumber > match.chukkerCount;

/** The score after a play; any play but a goal leaves it as it was. */
export const scoreAfter = (score: Score, { type, side }: Play): Score =>
    type === 'goal' && side ? { ...score, [side]: score[side] + 1 } : score;

export const isRegularTimeLevel = (match: Match): boolean =>
    leaderOf(match.plays.filter((play) => !isExtraTime(match, play)).reduce(scoreAfter, match.handicapStart)) === null;

/** Extra chukkers were played, but an edit has since untied regular time. */
export const isExtraTimeVoid = (match: Match): boolean => match.chukkers.length > match.chukkerCount && !isRegularTimeLevel(match);

/** The plays that the score and the statistics are made from. */
export const countingPlays = (match: Match): readonly Play[] =>
    isExtraTimeVoid(match) ? match.plays.filter((play) => !isExtraTime(match, play)) : match.plays;

export const scoreOf = (match: Match): Score => countingPlays(match).reduce(scoreAfter, match.handicapStart);

export const isTied = (match: Match): boolean => leaderOf(scoreOf(match)) === null;

/** The score after each goal that counts, by the goal's id. */
export function runningScores(match: Match): ReadonlyMap<string, Score> {
    const scores = new Map<string, Score>();
    let score = match.handicapStart;
    for (const play of countingPlays(match)) {
        if (play.type !== 'goal') continue;
        score = scoreAfter(score, play);
        scores.set(play.id, score);
    }
    return scores;
}

/** 9.5 reads "9½", and 0.5 reads "½". */
export const formatGoals = (goals: number): string => (Number.isInteger(goals) ? String(goals) : `${Math.floor(goals) || ''}½`);

export const formatScore = (score: Score, dash = '–'): string => `${formatGoals(score.A)}${dash}${formatGoals(score.B)}`;
