import { PENALTIES, type Penalty, type Play } from '../plays/types';

export interface Conversion {
    readonly taken: number;
    readonly converted: number;
}

/** The statistics of one team or one player. The handicap start is in none of them. */
export interface PlayStats {
    readonly goals: number;
    readonly fieldGoals: number;
    /** Converted penalties, plus the goals that a Penalty 1 awarded. */
    readonly penaltyGoals: number;
    readonly penalties: Conversion;
    /** In the order of `PENALTIES`, without the types that have no attempt. */
    readonly penaltiesByType: readonly (Conversion & { readonly penalty: Penalty })[];
    readonly foulsCommitted: number;
    readonly throwInsWon: number;
    readonly corners: number;
    readonly longestStreak: number;
}

/** Predicates that attribute a play to the team or player being counted. */
export interface Attribution {
    /** For a goal or a throw-in. */
    readonly isCredited: (play: Play) => boolean;
    /** For a foul's penalty or a corner. */
    readonly isTaker: (play: Play) => boolean;
    readonly isOffender: (play: Play) => boolean;
}

/** A shot that is scored, missed or still open. Penalty 1 awards its goal without a shot. */
const isAttempt = ({ outcome, penalty }: Play): boolean => outcome !== null && outcome !== 'noShot' && penalty !== 'p1';

const countConversion = (attempts: readonly Play[]): Conversion => ({
    taken: attempts.length,
    converted: attempts.filter((attempt) => attempt.outcome === 'scored').length,
});

function findLongestStreak(allGoals: readonly Play[], isCredited: Attribution['isCredited']): number {
    let longestStreak = 0;
    let currentStreak = 0;
    for (const goal of allGoals) {
        currentStreak = isCredited(goal) ? currentStreak + 1 : 0;
        longestStreak = Math.max(longestStreak, currentStreak);
    }
    return longestStreak;
}

/** `plays` are both teams' plays of the period, in order. `shots` are the penalties that were taken in it. */
export function computePlayStats(plays: readonly Play[], shots: readonly Play[], attribution: Attribution): PlayStats {
    const { isCredited, isTaker, isOffender } = attribution;
    const filterByType = (type: Play['type']): Play[] => plays.filter((play) => play.type === type);
    const allGoals = filterByType('goal');
    const goals = allGoals.filter(isCredited);
    const penaltyGoals = goals.filter((goal) => goal.foulId !== null).length;
    const attempts = shots.filter(isAttempt).filter(isTaker);
    const penaltiesByType = PENALTIES.map((penalty) => ({
        penalty,
        ...countConversion(attempts.filter((attempt) => (attempt.penalty ?? 'other') === penalty)),
    }));
    return {
        goals: goals.length,
        fieldGoals: goals.length - penaltyGoals,
        penaltyGoals,
        penalties: countConversion(attempts),
        penaltiesByType: penaltiesByType.filter(({ taken }) => taken > 0),
        foulsCommitted: filterByType('foul').filter(isOffender).length,
        throwInsWon: filterByType('throwIn').filter(isCredited).length,
        corners: filterByType('corner').filter(isTaker).length,
        longestStreak: findLongestStreak(allGoals, isCredited),
    };
}

/** "67%", or "—" when `taken` is 0. */
export const formatConversionRate = ({ taken, converted }: Conversion): string =>
    taken === 0 ? '—' : `${Math.round((100 * converted) / taken)}%`;
