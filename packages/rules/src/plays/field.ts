import type { Refusal, RefusalCode } from '../match/refusal';
import { opponentOf, SIDES, type Side } from '../match/sides';
import type { Match, Player, Position } from '../match/types';
import { compareStamps, withPlays } from './order';
import type { Play, Stamp } from './types';

interface Whereabouts {
    readonly side: Side;
    place: Position | 'bench' | 'sentOff';
}

/** Where each player is, by id. */
type Field = ReadonlyMap<string, Whereabouts>;

const startingField = (match: Match): Field =>
    new Map(
        SIDES.flatMap((side) =>
            match.teams[side].players.map(({ id, position }): [string, Whereabouts] => [id, { side, place: position ?? 'bench' }])
        )
    );

function movePlayers(field: Field, { type, side, playerId, position }: Play): void {
    if (type !== 'sentOff' && type !== 'substitution') return;
    const player = field.get(playerId ?? '');
    if (!player) return;
    for (const other of field.values()) if (other.side === side && other.place === position) other.place = 'bench';
    player.place = position ?? 'sentOff';
}

const lacksOutgoingPlayer = (play: Play): boolean => play.type === 'substitution' && play.playerOutId === null;

/** Whoever holds the position is the one who comes off: in a new substitution, or in one whose vacancy has gone. */
export function withOutgoingPlayers(match: Match): Match {
    const completed = match.plays.filter(lacksOutgoingPlayer).flatMap((play) => {
        const outgoing = play.side && squadAt(match, play.side, play).onField.find(({ position }) => position === play.position);
        return outgoing ? [{ ...play, playerOutId: outgoing.id }] : [];
    });
    return withPlays(match, completed);
}

export interface Squad {
    /** In position order, each with the position held at that moment. */
    readonly onField: readonly (Player & { readonly position: Position })[];
    /** Who could come on: never a player who has been sent off. */
    readonly bench: readonly Player[];
}

/** A team at a moment. Given a play that is already logged, it is the team just before that play. */
export function squadAt(match: Match, side: Side, moment: Stamp & Partial<Pick<Play, 'id' | 'sequence'>>): Squad {
    const field = startingField(match);
    for (const play of match.plays) {
        if ((compareStamps(play, moment) || play.sequence - (moment.sequence ?? Infinity)) > 0) break;
        if (play.id !== moment.id) movePlayers(field, play);
    }
    const { players } = match.teams[side];
    const onField = players.flatMap((player) => {
        const place = field.get(player.id)?.place;
        return typeof place === 'number' ? [{ ...player, position: place }] : [];
    });
    return {
        onField: onField.sort((a, b) => a.position - b.position),
        bench: players.filter(({ id }) => field.get(id)?.place === 'bench').map((player) => ({ ...player, position: null })),
    };
}

/** Who a play at this moment can name. Referee Mode logs no substitutions, so there the bench may be playing. */
export function eligiblePlayers(match: Match, side: Side, moment: Parameters<typeof squadAt>[2]): readonly Player[] {
    const { onField, bench } = squadAt(match, side, moment);
    return match.mode === 'pro' ? onField : [...onField, ...bench];
}

function conflictOf(match: Match, field: Field, play: Play): RefusalCode | null {
    const { type, side } = play;
    if (side === null) return null;
    const check = (id: string | null, team: Side, expected: Position | 'field' | 'bench' | 'anywhere'): RefusalCode | null => {
        if (id === null) return null;
        const player = field.get(id);
        if (player?.side !== team) return 'playerNotInTeam';
        if (player.place === 'sentOff') return 'playerSentOff';
        if (expected === 'anywhere' || expected === player.place || (expected === 'field' && player.place !== 'bench')) return null;
        return expected === 'bench' ? 'playerAlreadyOnField' : 'playerNotOnField';
    };
    if (type === 'substitution')
        return check(play.playerId, side, 'bench') ?? check(play.playerOutId, side, play.position ?? 'field');
    const playing = match.mode === 'pro' ? 'field' : 'anywhere';
    if (type !== 'foul' && type !== 'corner') return check(play.playerId, side, playing);
    // A taker may come on between the whistle and the shot. A scored shot is checked through its goal.
    return check(play.playerId, opponentOf(side), playing) ?? check(play.executorId, side, 'anywhere');
}

/** Every play that names a player who could not have made it. */
export function playerConflicts(match: Match): Required<Refusal>[] {
    const field = startingField(match);
    const conflicts: Required<Refusal>[] = [];
    for (const play of match.plays) {
        const code = conflictOf(match, field, play);
        if (code) conflicts.push({ code, play });
        movePlayers(field, play);
    }
    return conflicts;
}
