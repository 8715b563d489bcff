import { hasPlayed } from '../match/lookup';
import { bySide, opponentOf, type BySide, type Side } from '../match/sides';
import type { Match, Player } from '../match/types';
import type { Play, Stamp } from '../plays/types';
import { isExtraTimeVoid } from '../score/score';
import { computePlayStats, type PlayStats } from './playStats';

export interface PlayerStats extends PlayStats {
    readonly player: Player;
    readonly side: Side;
}

export interface TeamStats extends PlayStats {
    /** Everyone who played in the match, in line-up order. */
    readonly players: readonly PlayerStats[];
    /** Own goals, ponies' goals, awarded goals, and goals whose scorer is unknown. */
    readonly unattributedGoals: number;
}

/** A shot belongs to the chukker in which it was taken, which can be later than its foul's. */
function filterShots(plays: readonly Play[], isInPeriod: (stamp: Stamp) => boolean): Play[] {
    const goalsByFoulId = new Map(plays.map((play) => [play.foulId, play]));
    return plays.filter((play) => play.outcome !== null && isInPeriod(goalsByFoulId.get(play.id) ?? play.settled ?? play));
}

/** The statistics of the whole match, or of one chukker if `chukkerNumber` is given. */
export function computeMatchStats(match: Match, chukkerNumber?: number): BySide<TeamStats> {
    const lastCountedChukker = isExtraTimeVoid(match) ? match.chukkerCount : match.chukkers.length;
    const isInPeriod = (stamp: Stamp): boolean =>
        stamp.chukkerNumber <= lastCountedChukker && (chukkerNumber === undefined || stamp.chukkerNumber === chukkerNumber);
    const plays = match.plays.filter(isInPeriod);
    const shots = filterShots(match.plays, isInPeriod);

    const computePlayerStats = (player: Player, side: Side): PlayerStats => ({
        player,
        side,
        ...computePlayStats(plays, shots, {
            isCredited: (play) => play.playerId === player.id,
            isTaker: (play) => play.executorId === player.id,
            isOffender: (play) => play.playerId === player.id,
        }),
    });

    return bySide((side) => {
        const teamStats = computePlayStats(plays, shots, {
            isCredited: (play) => play.side === side,
            isTaker: (play) => play.side === side,
            // A foul's `side` is the fouled team.
            isOffender: (play) => play.side === opponentOf(side),
        });
        const participants = match.teams[side].players.filter((player) => hasPlayed(match, player));
        const players = participants.map((player) => computePlayerStats(player, side));
        const attributedGoals = players.reduce((sum, { goals }) => sum + goals, 0);
        return { ...teamStats, players, unattributedGoals: teamStats.goals - attributedGoals };
    });
}

/** Both teams' players, ordered by goals, then field goals, then throw-ins won, then fewest fouls. */
export const rankPlayers = (stats: BySide<TeamStats>): PlayerStats[] =>
    [...stats.A.players, ...stats.B.players].sort(
        (a, b) =>
            b.goals - a.goals || b.fieldGoals - a.fieldGoals || b.throwInsWon - a.throwInsWon || a.foulsCommitted - b.foulsCommitted
    );
