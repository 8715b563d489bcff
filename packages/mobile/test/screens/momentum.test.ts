import type { Match } from '@campana/rules';
import { MatchDriver } from '../../../rules/test/matchDriver';
import { playPublished, PUBLISHED_MATCHES } from '../../../rules/test/publishedMatches';
import { momentumOf } from '../../src/components/momentum/momentumBars';
import { momentumGeometry, VALUE_HEIGHT } from '../../src/components/momentum/momentumGeometry';
import { wordsIn } from '../../src/i18n/words';
import { contrastOf } from '../../src/styles/teamColors';
import { darkTheme, lightTheme } from '../../src/styles/theme';

const MAX_HEIGHT = 200;

const getGeometry = (match: Match, { colors } = lightTheme) =>
    momentumGeometry(momentumOf(match, wordsIn('en')), 262, MAX_HEIGHT, colors);

function playMatch(goals: string[], [colorA, colorB] = ['#C8102E', '#4DB1F0']) {
    const driver = new MatchDriver({ teams: { A: { name: 'Home', colorHex: colorA }, B: { name: 'Away', colorHex: colorB } } });
    for (const chukkerGoals of goals) driver.playChukker(chukkerGoals);
    return driver.match;
}

test("A's bars rise above the axis and B's fall below it, in proportion to the margin", () => {
    const { axisY, columns } = getGeometry(playMatch(['AAA', 'ABB']));
    const [above, below] = columns;
    const goalHeight = below!.valueTop - axisY;
    expect(goalHeight).toBeGreaterThan(0);
    expect(axisY - above!.valueTop - VALUE_HEIGHT).toBe(3 * goalHeight);
});

test("each bar has its team's colour, its margin and its description", () => {
    expect(getGeometry(playMatch(['AAA', 'ABB'])).columns).toMatchObject([
        { value: '+3', shape: { fill: '#C8102E' }, bar: { spoken: 'Chukker 1: Home by 3, 3–0' } },
        { value: '+1', shape: { fill: '#4DB1F0' }, bar: { spoken: 'Chukker 2: Away by 1, 1–2' } },
    ]);
});

test('a level chukker has a neutral mark', () => {
    expect(getGeometry(playMatch(['AB'])).columns).toMatchObject([{ value: '0', shape: { fill: lightTheme.colors.muted } }]);
});

test('only the chukker in play is dashed', () => {
    const { match } = new MatchDriver().playChukker('A').startChukker().wait(5).goal('B');
    expect(getGeometry(match).columns.map(({ shape }) => shape.strokeDasharray !== undefined)).toEqual([false, true]);
});

test('the handicap start is no part of any bar', () => {
    const { match } = playPublished(PUBLISHED_MATCHES[0]!);
    expect(getGeometry(match).columns.map(({ bar }) => bar.difference)).toEqual([0, 0, -2, -1, -1, 0]);
});

test('large margins keep their values within the maximum height', () => {
    const { height, columns } = getGeometry(playMatch(['A'.repeat(14), 'B'.repeat(9)]));
    expect(height).toBe(MAX_HEIGHT);
    expect(columns.map(({ valueTop }) => valueTop)).toEqual([0, MAX_HEIGHT - VALUE_HEIGHT]);
});

test.each([
    ['two reds', '#D2202F', true],
    ['a red and a green of the same grey', '#17663A', true],
    ['red and sky blue', '#4DB1F0', false],
])("B's bars are striped only if the colours are alike in grey: %s", (_, colorB, isStriped) => {
    const { columns } = getGeometry(playMatch(['A', 'B'], ['#C8102E', colorB]));
    expect(columns.map(({ stripes }) => stripes !== null)).toEqual([false, isStriped]);
});

test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
])('white and black bars have a visible outline in the %s theme', (_, theme) => {
    const { columns } = getGeometry(playMatch(['A', 'B'], ['#FFFFFF', '#000000']), theme);
    for (const { shape } of columns) expect(contrastOf(shape.stroke, theme.colors.surface)).toBeGreaterThanOrEqual(3);
});
