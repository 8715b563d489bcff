import { figureWidthEm } from '../../styles/typography';
import type { ProgressionColumn } from './progressionColumns';

export const CHIP_TEXT = 15;
export const TOTAL_WIDTH = 38;
const SWATCH_WIDTH = 18;
const MIN_NAMES_WIDTH = 92;
const CHIP_MARGINS = 7;
const MAX_COLUMN_WIDTH = 68;
/** The fraction of the spare width that goes to the columns; the rest goes to the names. */
const COLUMNS_SHARE = 0.6;

export interface ProgressionLayout {
    /** False where the names go above the table, to leave its width to the chukkers. */
    readonly hasNamesInRows: boolean;
    readonly columnWidth: number;
    readonly columnsPerBand: number;
}

/**
 * Fits `columns` into `width` without shrinking their text. The names move out of the rows first. Remaining overflow
 * either wraps into bands of equal length, or is truncated to one band that is as long as `width` allows.
 */
export function computeProgressionLayout(
    columns: readonly ProgressionColumn[],
    width: number,
    overflow: 'wrap' | 'truncate'
): ProgressionLayout {
    const columnCount = Math.max(1, columns.length);
    const maxScoreEm = Math.max(figureWidthEm('0–0'), ...columns.map(({ running }) => figureWidthEm(running)));
    const minColumnWidth = maxScoreEm * CHIP_TEXT + CHIP_MARGINS;

    const spareWidth = width - TOTAL_WIDTH - MIN_NAMES_WIDTH - columnCount * minColumnWidth;
    if (spareWidth >= 0) {
        const columnWidth = Math.max(
            minColumnWidth,
            Math.min(MAX_COLUMN_WIDTH, minColumnWidth + (spareWidth * COLUMNS_SHARE) / columnCount)
        );
        return { hasNamesInRows: true, columnsPerBand: columnCount, columnWidth };
    }

    const availableWidth = width - TOTAL_WIDTH - SWATCH_WIDTH;
    const maxColumnsPerBand = Math.min(columnCount, Math.max(1, Math.floor(availableWidth / minColumnWidth)));
    const bandCount = Math.ceil(columnCount / maxColumnsPerBand);
    const columnsPerBand = overflow === 'wrap' ? Math.ceil(columnCount / bandCount) : maxColumnsPerBand;
    return { hasNamesInRows: false, columnsPerBand, columnWidth: availableWidth / columnsPerBand };
}
