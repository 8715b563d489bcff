import { opponentOf } from '../match/sides';
import { computeTeamTotals, getOutcome, listAppearances, type Appearance, type TeamOutcome, type TeamTotals } from './appearances';
import { groupItems, sumValues } from './collections';
import type { MatchDigest } from './digest';
import { computePlayerTotals, type PlayerTotals } from './playerTotals';
import { sumPlayStats, type SummedStats } from './sumPlayStats';

const FORM_LENGTH = 5;

/** The goals scored in one chukker over many matches, without handicap starts. */
export interface ChukkerTotals {
    /** Null for the extra chukkers, which are summed together. */
    readonly chukkerNumber: number | null;
    readonly matchCount: number;
    readonly goalsFor: number;
    readonly goalsAgainst: number;
}

export interface TeamSeason extends TeamTotals {
    /** The latest outcomes, oldest first. */
    readonly form: readonly TeamOutcome[];
    readonly chukkers: readonly ChukkerTotals[];
    readonly players: readonly PlayerTotals[];
    /** With the players' goals and `handicapGoals`, sums to `goalsFor`. */
    readonly unattributedGoals: number;
    readonly handicapGoals: number;
    readonly proMatchCount: number;
    readonly proStats: SummedStats;
    readonly opponentProStats: SummedStats;
}

function computeChukkerTotals(appearances: readonly Appearance[]): ChukkerTotals[] {
    const allChukkers = appearances.flatMap(({ match, side }) =>
        match.chukkers.map(({ chukkerNumber, isExtra, goals }) => ({
            matchId: match.id,
            chukkerNumber: isExtra ? null : chukkerNumber,
            goalsFor: goals[side],
            goalsAgainst: goals[opponentOf(side)],
        }))
    );
    return [...groupItems(allChukkers, ({ chukkerNumber }) => chukkerNumber)]
        .map(([chukkerNumber, chukkers]) => ({
            chukkerNumber,
            matchCount: new Set(chukkers.map(({ matchId }) => matchId)).size,
            goalsFor: sumValues(chukkers, ({ goalsFor }) => goalsFor),
            goalsAgainst: sumValues(chukkers, ({ goalsAgainst }) => goalsAgainst),
        }))
        .sort((a, b) => (a.chukkerNumber ?? Infinity) - (b.chukkerNumber ?? Infinity));
}

/** The totals of the team whose `nameKey` is `teamKey`. `matches` must be newest first. */
export function computeTeamSeason(matches: readonly MatchDigest[], teamKey: string): TeamSeason {
    const appearances = listAppearances(matches).filter(({ team }) => team.key === teamKey);
    const proAppearances = appearances.filter(({ match }) => match.mode === 'pro');
    return {
        ...computeTeamTotals(appearances),
        form: appearances.slice(0, FORM_LENGTH).map(getOutcome).reverse(),
        chukkers: computeChukkerTotals(appearances),
        players: computePlayerTotals(appearances),
        unattributedGoals: sumValues(appearances, ({ team }) => team.unattributedGoals),
        handicapGoals: sumValues(appearances, ({ match, side }) => match.handicapStart[side]),
        proMatchCount: proAppearances.length,
        proStats: sumPlayStats(proAppearances.map(({ team }) => team.stats)),
        opponentProStats: sumPlayStats(proAppearances.map(({ match, side }) => match.teams[opponentOf(side)].stats)),
    };
}
