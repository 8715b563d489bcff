import { listAppearances, type Appearance } from './appearances';
import { groupItems, rankRows, sumValues, type Ranked } from './collections';
import type { MatchDigest, TeamIdentity } from './digest';
import { sumPlayStats, type SummedStats } from './sumPlayStats';

export interface PlayerTotals {
    readonly key: string;
    readonly name: string;
    /** Every team that the player played for, most recent first. */
    readonly teams: readonly TeamIdentity[];
    readonly played: number;
    readonly goals: number;
    readonly proMatchCount: number;
    /** Summed over the PRO matches only. */
    readonly proStats: SummedStats;
}

/** Ranked by goals. `appearances` must be newest first; a player's newest spelling is kept. */
export function computePlayerTotals(appearances: readonly Appearance[]): Ranked<PlayerTotals>[] {
    const allEntries = appearances.flatMap(({ match, team }) => team.players.map((player) => ({ match, team, player })));
    const totals = [...groupItems(allEntries, ({ player }) => player.key)].map(([key, entries]): PlayerTotals => {
        const proEntries = entries.filter(({ match }) => match.mode === 'pro');
        return {
            key,
            name: entries[0].player.name,
            teams: [...groupItems(entries, ({ team }) => team.key).values()].map(([newest]) => newest.team),
            played: entries.length,
            goals: sumValues(entries, ({ player }) => player.stats.goals),
            proMatchCount: proEntries.length,
            proStats: sumPlayStats(proEntries.map(({ player }) => player.stats)),
        };
    });
    return rankRows(totals, (a, b) => b.goals - a.goals);
}

/** Every player with at least one goal. `matches` must be newest first. */
export const computeTopScorers = (matches: readonly MatchDigest[]): Ranked<PlayerTotals>[] =>
    computePlayerTotals(listAppearances(matches)).filter(({ goals }) => goals > 0);
