import type { Side } from '../match/sides';
import type { Match, Player } from '../match/types';
import type { Play } from '../plays/types';
import { teamHandicap, type TeamHandicap } from '../score/handicap';
import { countingPlays } from '../score/score';

export interface PlayerRecord extends Player {
    readonly goals: readonly Play[];
}

/** The players' goals, the other goals and the start add up to the team's score. */
export interface LineupRecord {
    readonly players: readonly PlayerRecord[];
    readonly handicap: TeamHandicap;
    /** Own goals, ponies' goals, awarded goals, and those whose scorer is unknown. */
    readonly otherGoals: readonly Play[];
    readonly start: number;
}

export function lineupRecord(match: Match, side: Side): LineupRecord {
    const goals = countingPlays(match).filter((play) => play.type === 'goal' && play.side === side);
    const players = match.teams[side].players.map((player) => ({
        ...player,
        goals: goals.filter((goal) => goal.playerId === player.id),
    }));
    return {
        players,
        handicap: teamHandicap(players),
        otherGoals: goals.filter((goal) => !players.some(({ id }) => id === goal.playerId)),
        start: match.handicapStart[side],
    };
}
