import { figureWidthEm } from '../../styles/typography';
import type { ProgressionColumn } from './progressionColumns';

export const CHIP_TEXT = 15;
export const TOTAL_WIDTH = 38;
export const SWATCH_WIDTH = 18;
const NARROWEST_NAMES = 92;
const CHIP_MARGINS = 7;
const WIDEST_COLUMN = 52;

export interface ProgressionLayout {
    /** False where the names go above the table, to leave its width to the chukkers. */
    readonly hasNamesInRows: boolean;
    readonly columnWidth: number;
    readonly columnsPerBand: number;
}

/** Fits the columns into a width without shrinking their text: first the names move out, then the table wraps into bands. */
export function progressionLayout(columns: readonly ProgressionColumn[], width: number): ProgressionLayout {
    const count = Math.max(1, columns.length);
    const longestEm = Math.max(figureWidthEm('0–0'), ...columns.map(({ running }) => figureWidthEm(running)));
    const narrowest = longestEm * CHIP_TEXT + CHIP_MARGINS;
    const spare = width - TOTAL_WIDTH - NARROWEST_NAMES - count * narrowest;
    if (spare >= 0) {
        return {
            hasNamesInRows: true,
            columnsPerBand: count,
            columnWidth: Math.max(narrowest, Math.min(WIDEST_COLUMN, narrowest + spare / 2 / count)),
        };
    }
    const room = width - TOTAL_WIDTH - SWATCH_WIDTH;
    const bands = Math.ceil(count / Math.max(1, Math.floor(room / narrowest)));
    const columnsPerBand = Math.ceil(count / bands);
    return { hasNamesInRows: false, columnsPerBand, columnWidth: room / columnsPerBand };
}
