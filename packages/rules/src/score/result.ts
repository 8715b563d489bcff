import type { Side } from '../match/sides';
import type { Match, Score } from '../match/types';
import { isRegularTimeLevel, leaderOf, scoreOf } from './score';

export interface MatchResult {
    readonly kind: 'unfinished' | 'win' | 'goldenGoal' | 'draw' | 'abandoned';
    readonly winner: Side | null;
    readonly score: Score;
}

export function resultOf(match: Match): MatchResult {
    const score = scoreOf(match);
    if (match.status !== 'finished') return { kind: 'unfinished', winner: null, score };
    if (match.isAbandoned) return { kind: 'abandoned', winner: null, score };
    const winner = leaderOf(score);
    if (winner === null) return { kind: 'draw', winner, score };
    return { kind: isRegularTimeLevel(match) ? 'goldenGoal' : 'win', winner, score };
}
