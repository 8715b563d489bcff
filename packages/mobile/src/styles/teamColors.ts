import Color from 'color';
import { board } from './theme';

const READABLE = 4.5;
const VISIBLE = 1.8;

export const contrastOf = (first: string, second: string): number => Color(first).contrast(Color(second));

/** Text that reads on a team's colour. Where neither white nor navy does, black always does. */
export const inkOn = (color: string): string =>
    [board.white, board.navy].find((ink) => contrastOf(ink, color) >= READABLE) ?? board.black;

/** The colour for a shape's edge: its own, unless it would vanish into the ground. */
export function edgeOn(color: string, ground: string): string {
    if (contrastOf(color, ground) >= VISIBLE) return color;
    return Color(ground)
        .mix(Color(inkOn(ground)), 0.55)
        .hex();
}
