import { SHIRT_COLORS } from '../../src/styles/shirtColors';
import { contrastOf, inkOn } from '../../src/styles/teamColors';
import { board, boardTheme, darkTheme, lightTheme } from '../../src/styles/theme';

const BACKGROUNDS = ['background', 'surface', 'tint', 'goldTint', 'errorTint'];

const findLowContrastPairs = (colors, foregrounds: string[], backgrounds: string[], minRatio: number) =>
    foregrounds
        .flatMap((foreground) =>
            backgrounds.map((background) => ({ foreground, background, ratio: contrastOf(colors[foreground], colors[background]) }))
        )
        .filter(({ ratio }) => ratio < minRatio);

describe.each(Object.entries({ lightTheme, darkTheme, boardTheme }))('%s', (_, { colors }) => {
    test.each([
        [['text', 'muted', 'gold', 'success', 'error', 'primary'], BACKGROUNDS],
        [['onPrimary'], ['primary', 'gold', 'error']],
        [['inverseOnSurface', 'inversePrimary'], ['inverseSurface']],
    ])('has 4.5:1 for %j on %j', (foregrounds, backgrounds) => {
        expect(findLowContrastPairs(colors, foregrounds, backgrounds, 4.5)).toEqual([]);
    });

    test('has 7:1 for the clock and the scores', () => {
        expect(findLowContrastPairs(colors, ['text', 'gold'], ['background', 'surface'], 7)).toEqual([]);
    });
});

test("the score in a header's clock has 7:1", () => {
    expect(findLowContrastPairs(boardTheme.colors, ['muted'], ['background', 'surface'], 7)).toEqual([]);
});

test('text on a shirt, a banner or a filled button has 4.5:1', () => {
    const fills = [...Object.values(SHIRT_COLORS), ...Object.values(board)];
    expect(fills.filter((fill) => contrastOf(inkOn(fill), fill) < 4.5)).toEqual([]);
});
