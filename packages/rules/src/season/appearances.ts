import { opponentOf, SIDES, type Side } from '../match/sides';
import { sumValues } from './collections';
import type { MatchDigest, TeamDigest } from './digest';

export type TeamOutcome = 'won' | 'drawn' | 'lost';

/** One match from the perspective of one of its teams. */
export interface Appearance {
    readonly match: MatchDigest;
    readonly side: Side;
    readonly team: TeamDigest;
}

/** Goals include handicap starts. */
export interface TeamTotals extends Readonly<Record<TeamOutcome, number>> {
    readonly played: number;
    readonly goalsFor: number;
    readonly goalsAgainst: number;
    readonly goalDifference: number;
}

export const listAppearances = (matches: readonly MatchDigest[]): Appearance[] =>
    matches.flatMap((match) => SIDES.map((side) => ({ match, side, team: match.teams[side] })));

export function getOutcome({ match, side }: Pick<Appearance, 'match' | 'side'>): TeamOutcome {
    if (match.winner === null) return 'drawn';
    return match.winner === side ? 'won' : 'lost';
}

export function computeTeamTotals(appearances: readonly Appearance[]): TeamTotals {
    const countOutcome = (outcome: TeamOutcome): number => appearances.filter((entry) => getOutcome(entry) === outcome).length;
    const goalsFor = sumValues(appearances, ({ match, side }) => match.score[side]);
    const goalsAgainst = sumValues(appearances, ({ match, side }) => match.score[opponentOf(side)]);
    return {
        played: appearances.length,
        won: countOutcome('won'),
        drawn: countOutcome('drawn'),
        lost: countOutcome('lost'),
        goalsFor,
        goalsAgainst,
        goalDifference: goalsFor - goalsAgainst,
    };
}
