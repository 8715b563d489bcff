import { bySide, opponentOf, type BySide } from '../match/sides';
import { POSITIONS, type Match, type Player, type Score } from '../match/types';
import { hasHandicapStart } from './progression';

type Rated = Pick<Player, 'handicap' | 'position'>;

/** Handicaps are rated over this many chukkers. */
const RATED_CHUKKERS = 6;

export interface TeamHandicap {
    /** The sum of the starters' known handicaps; null when none is known. */
    readonly total: number | null;
    readonly isComplete: boolean;
}

export function teamHandicap(players: readonly Rated[]): TeamHandicap {
    const known = players.flatMap(({ position, handicap }) => (position === null || handicap === null ? [] : [handicap]));
    return {
        total: known.length === 0 ? null : known.reduce((sum, handicap) => sum + handicap),
        isComplete: known.length === POSITIONS.length,
    };
}

/** The weaker team's start, any fraction counting as half a goal. Null unless all eight handicaps are known. */
export function computedStart(lineups: BySide<readonly Rated[]>, chukkerCount: number): Score | null {
    const handicaps = bySide((side) => teamHandicap(lineups[side]));
    if (!handicaps.A.isComplete || !handicaps.B.isComplete) return null;
    return bySide((side) => {
        const difference = Math.max(0, (handicaps[opponentOf(side)].total ?? 0) - (handicaps[side].total ?? 0));
        const goals = (difference * chukkerCount) / RATED_CHUKKERS;
        return Number.isInteger(goals) ? goals : Math.floor(goals) + 0.5;
    });
}

/** The start that the match's current line-ups give, whatever is stored in `handicapStart`. */
export const getLineupStart = ({ teams, chukkerCount }: Match): Score | null =>
    computedStart({ A: teams.A.players, B: teams.B.players }, chukkerCount);

/** True for a match on handicap whose start was neither typed nor computed, as when its line-ups were completed after play began. */
export function isStartMissing(match: Match): boolean {
    if (match.format !== 'handicap' || match.isStartTyped || hasHandicapStart(match)) return false;
    const lineupStart = getLineupStart(match);
    return lineupStart === null || lineupStart.A !== lineupStart.B;
}
