import { nameKey, SIDES, type MatchSetup, type Player, type Side } from '@campana/rules';
import { v4 as createId } from 'uuid';
import type { MatchStore } from '../../db/store';

/** How many of a team's latest matches are searched. Referee matches often have no line-up. */
const SEARCHED_MATCH_COUNT = 50;

export const copyPlayers = (players: readonly Player[]): Player[] => players.map((player) => ({ ...player, id: createId() }));

async function loadLastLineup(store: MatchStore, teamKey: string): Promise<Player[] | undefined> {
    const { matches } = await store.list({ teamKey, plays: 'none', limit: SEARCHED_MATCH_COUNT });
    const teams = matches.flatMap((match) => SIDES.map((side) => match.teams[side]));
    const lastTeam = teams.find(({ name, players }) => nameKey(name) === teamKey && players.length > 0);
    return lastTeam && copyPlayers(lastTeam.players);
}

/** The last line-up of each side of `setup` whose team is in `teamKeys`, with new player ids. */
export async function loadLastLineups(
    store: MatchStore,
    setup: MatchSetup,
    teamKeys: readonly string[]
): Promise<Partial<Record<Side, Player[]>>> {
    const lineups: Partial<Record<Side, Player[]>> = {};
    for (const side of SIDES) {
        const teamKey = nameKey(setup.teams[side].name);
        if (teamKeys.includes(teamKey)) lineups[side] = await loadLastLineup(store, teamKey);
    }
    return lineups;
}
