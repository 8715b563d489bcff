import {
    bySide,
    isInRange,
    LIMITS,
    parseTypedNumber,
    POSITIONS,
    RANGES,
    tidyName,
    type BySide,
    type Match,
    type Player,
    type Position,
    type Side,
} from '@campana/rules';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as newId } from 'uuid';

/** A player as typed. The id stays with the row, so plays follow a player who is renamed. */
export interface PlayerValues {
    playerId: string;
    position: Position | null;
    name: string;
    handicap: string;
}

/** Each side's four positions, then its substitutes. */
export type LineupValues = Record<Side, PlayerValues[]>;
export type LineupForm = UseFormReturn<LineupValues>;

export const handicapText = (handicap: number | null): string => String(handicap ?? '').replace('-', '−');

export function readHandicap(text: string): number | null {
    const handicap = parseTypedNumber(text);
    return handicap !== null && isInRange(handicap, RANGES.handicap) ? handicap : null;
}

export const blankRow = (position: Position | null): PlayerValues => ({ playerId: newId(), position, name: '', handicap: '' });

export const valuesOf = (match: Match): LineupValues =>
    bySide((side) => {
        const rows = match.teams[side].players.map(({ id, position, name, handicap }) => ({
            playerId: id,
            position,
            name,
            handicap: handicapText(handicap),
        }));
        return [
            ...POSITIONS.map((position) => rows.find((row) => row.position === position) ?? blankRow(position)),
            ...rows.filter((row) => row.position === null),
        ];
    });

/** As much of a row as a match can hold, so that one mistake does not stop the rest from being saved during set-up. */
export const playerOf = ({ playerId, position, name, handicap }: PlayerValues): Player => ({
    id: playerId,
    position,
    name: tidyName(name).slice(0, LIMITS.nameLength),
    handicap: readHandicap(handicap),
});

export const lineupsOf = (values: LineupValues): BySide<Player[]> =>
    bySide((side) => values[side].map(playerOf).filter(({ name }) => name !== ''));

export const playersOf = (match: Match): BySide<readonly Player[]> => bySide((side) => match.teams[side].players);
