import { formatScore, LIMITS, runningScores, stampAt, type PlayDraft } from '..';
import { proMatchUnderWay, shortMatch } from '../../test/matchDriver';

const GOAL = { type: 'goal', side: 'B', chukkerNumber: 1, clockMs: 3000 } as const;

test('a play keeps the time of its first tap, and does not stop the clock', () => {
    const driver = proMatchUnderWay();
    const draft = { ...GOAL, ...stampAt(driver.match, driver.now) };
    expect(driver.wait(55).do({ type: 'addPlay', draft }).timeline).toEqual(['goal 10', 'bell1 60']);
    expect(driver.chukker.phase).toBe('grace');
});

test('a goal counts before the clock has started', () => {
    expect(shortMatch().do({ type: 'beginMatch' }).goal('A').timeline).toEqual(['goal 0']);
});

test('an own goal goes to no player, and details of other kinds of play are dropped', () => {
    const driver = proMatchUnderWay().goal('A', 'A1');
    driver.edit(driver.lastPlay, { credit: 'ownGoal', penalty: 'p2', text: 'left over' });
    expect(driver.lastPlay).toMatchObject({ credit: 'ownGoal', playerId: null, penalty: null, text: null });
});

test('a manual goal falls into order and changes the later running scores, also after the match', () => {
    const driver = shortMatch({ mode: 'pro' }).withLineups().playChukker('AA').playChukker('A').do({ type: 'finishMatch' });
    expect(driver.addManually(GOAL).lastPlay.manual).toBe(true);
    expect([...runningScores(driver.match).values()].map((score) => formatScore(score))).toEqual(['1–0', '1–1', '2–1', '3–1']);
});

test('a manual play can be as late as the end of grace', () => {
    expect(
        proMatchUnderWay()
            .wait(80)
            .addManually({ ...GOAL, clockMs: 90_000 }).timeline
    ).toEqual(['bell1 60', 'goal 90', 'bellFinal 90']);
});

test.each<[string, Partial<PlayDraft>, string]>([
    ['a chukker not yet reached', { chukkerNumber: 2 }, 'noSuchChukker'],
    ['chukker 0', { chukkerNumber: 0 }, 'noSuchChukker'],
    ['a time past grace', { clockMs: 90_001 }, 'timeOutOfRange'],
    ['a negative time', { clockMs: -1 }, 'timeOutOfRange'],
    ['no time', { clockMs: NaN }, 'timeOutOfRange'],
    ['no team', { side: null }, 'teamMissing'],
    ['nobody to send off', { type: 'sentOff' }, 'playerMissing'],
    ['no position to fill', { type: 'substitution' }, 'positionMissing'],
    ['a blank note', { type: 'note', text: '  ' }, 'textMissing'],
    ['too long a note', { type: 'note', text: 'x'.repeat(LIMITS.noteLength + 1) }, 'noteTooLong'],
])('a manual play with %s is refused', (_, change, code) => {
    expect(() => proMatchUnderWay().addManually({ ...GOAL, ...change })).toThrow(code);
});

test('a full match refuses another play, and still rings its bells', () => {
    const driver = proMatchUnderWay().goal('A');
    const goal = driver.lastPlay;
    const plays = Array.from({ length: LIMITS.plays - 1 }, (_, index) => ({ ...goal, id: `g${index}`, sequence: index + 1 }));
    driver.match = { ...driver.match, plays };
    driver.goal('A');
    expect(() => driver.goal('A')).toThrow('tooManyPlays');
    expect(driver.wait(100).startChukker().match.plays).toHaveLength(LIMITS.plays + 2);
});
