import type { ProgressionColumn } from '../../src/components/score/progressionColumns';
import { CHIP_TEXT, computeProgressionLayout, TOTAL_WIDTH } from '../../src/components/score/progressionLayout';
import { figureWidthEm } from '../../src/styles/typography';

/** A card's content width on a 320 px phone. */
const CARD_WIDTH = 262;
/** From 1 chukker to a handicap start, 8 chukkers and 3 extra. */
const COLUMN_COUNTS = Array.from({ length: 12 }, (_, index) => index + 1);

const buildColumns = (count: number, running: string) => Array.from({ length: count }, () => ({ running }) as ProgressionColumn);

test.each(COLUMN_COUNTS)('%i columns of 12–9½ fit a 320 px phone at full text size', (count) => {
    const { columnWidth, columnsPerBand } = computeProgressionLayout(buildColumns(count, '12–9½'), CARD_WIDTH, 'wrap');
    expect(columnWidth).toBeGreaterThan(figureWidthEm('12–9½') * CHIP_TEXT);
    expect(columnWidth * columnsPerBand + TOTAL_WIDTH).toBeLessThan(CARD_WIDTH);
});

test('the names leave the rows before the table wraps', () => {
    const getLayout = (count: number) => computeProgressionLayout(buildColumns(count, '9–7'), CARD_WIDTH, 'wrap');
    expect(getLayout(4)).toMatchObject({ hasNamesInRows: true, columnsPerBand: 4 });
    expect(getLayout(6)).toMatchObject({ hasNamesInRows: false, columnsPerBand: 6 });
});

test('wrapping gives bands of equal length', () => {
    expect(computeProgressionLayout(buildColumns(6, '12–9½'), CARD_WIDTH, 'wrap').columnsPerBand).toBe(3);
});

test('truncating gives the longest band that fits', () => {
    expect(computeProgressionLayout(buildColumns(6, '12–9½'), CARD_WIDTH, 'truncate').columnsPerBand).toBe(4);
});
