import { isStartMissing, setupOf, teamHandicap } from '..';
import { MatchDriver } from '../../test/matchDriver';

const TWO_APART = { A: [1, 1, 1, 1], B: [1, 1, 2, 2] };
const onHandicap = (chukkerCount = 6) => new MatchDriver({ format: 'handicap', chukkerCount });

test.each([
    [6, '2-0'],
    [3, '1-0'],
    [4, '1½-0'],
    [5, '1½-0'],
    [1, '½-0'],
])('two goals of handicap over %i chukkers start the match %s', (chukkerCount, score) => {
    expect(onHandicap(chukkerCount).withLineups(TWO_APART).score).toBe(score);
});

test('an open match has no start', () => {
    expect(new MatchDriver().withLineups(TWO_APART).score).toBe('0-0');
});

test("a blank handicap is unknown, and a substitute's does not count", () => {
    const driver = onHandicap().withLineups({ A: [-2, 1, 4, null, 9], B: [5, 5, 5, 5] });
    expect(teamHandicap(driver.match.teams.A.players)).toEqual({ total: 3, isComplete: false });
    expect(driver.score).toBe('0-0');
});

test('the start follows the set-up until play begins, and can still be typed over', () => {
    const driver = onHandicap().withLineups(TWO_APART);
    expect(driver.do({ type: 'editSetup', setup: { ...setupOf(driver.match), chukkerCount: 3 } }).score).toBe('1-0');
    expect(driver.startChukker().withLineups().score).toBe('1-0');
    expect(driver.do({ type: 'setHandicapStart', start: { A: 0, B: 2.5 } }).score).toBe('0-2½');
});

test('a typed start outlasts new line-ups until it is cleared', () => {
    const driver = onHandicap().do({ type: 'setHandicapStart', start: { A: 0, B: 1 } });
    expect(driver.withLineups(TWO_APART).score).toBe('0-1');
    expect(driver.do({ type: 'setHandicapStart', start: null }).score).toBe('2-0');
});

test.each([
    [1, 1],
    [0.3, 0],
    [-1, 0],
    [NaN, 0],
])('a start of %f to %f is refused', (A, B) => {
    expect(onHandicap().refusalOf({ type: 'setHandicapStart', start: { A, B } })?.code).toBe('invalidStart');
});

test('the start counts towards a tie', () => {
    expect(onHandicap(3).withLineups(TWO_APART).playChukker('B').playChukker().playChukker().offers.addExtraChukker).toBe(true);
});

test.each([
    ['there are no line-ups', onHandicap(), true],
    ['unequal line-ups were entered after play began', onHandicap().playChukker().withLineups(TWO_APART), true],
    ['the line-ups were entered before play', onHandicap().withLineups(TWO_APART).playChukker(), false],
    ['the line-ups are equal', onHandicap().withLineups({ A: [1, 1, 1, 1], B: [4, 0, 0, 0] }), false],
    ['a level start was typed', onHandicap().do({ type: 'setHandicapStart', start: { A: 0, B: 0 } }), false],
    ['the match is open', new MatchDriver(), false],
])('isStartMissing when %s', (_, { match }, expected) => {
    expect(isStartMissing(match)).toBe(expected);
});
