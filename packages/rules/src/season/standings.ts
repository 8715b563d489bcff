import { computeTeamTotals, listAppearances, type TeamTotals } from './appearances';
import { groupItems, rankRows, type Ranked } from './collections';
import type { MatchDigest, TeamIdentity } from './digest';

export type Standing = Ranked<TeamIdentity & TeamTotals>;

/**
 * Ranked by wins, then goal difference, then goals for. `matches` must be newest first.
 * A team whose name satisfies `isExcluded` gets no row, but its matches still count for its opponents.
 */
export function computeStandings(matches: readonly MatchDigest[], isExcluded?: (teamName: string) => boolean): Standing[] {
    const rows = [...groupItems(listAppearances(matches), ({ team }) => team.key).values()].map((appearances) => {
        const { key, name, colorHex } = appearances[0].team;
        return { key, name, colorHex, ...computeTeamTotals(appearances) };
    });
    return rankRows(
        rows.filter(({ name }) => !isExcluded?.(name)),
        (a, b) => b.won - a.won || b.goalDifference - a.goalDifference || b.goalsFor - a.goalsFor
    );
}
