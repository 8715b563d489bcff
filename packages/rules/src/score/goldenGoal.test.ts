import { isExtraTimeVoid, progressionText, resultOf, runningScores } from '..';
import { shortMatch } from '../../test/matchDriver';

const tied = () => shortMatch().playChukker('AAB').playChukker('ABB');
const won = () => tied().startChukker().wait(20).goal('B');
const manualGoal = (chukkerNumber: number) =>
    ({ type: 'addPlay', manual: true, draft: { type: 'goal', side: 'A', chukkerNumber, clockMs: 5000 } }) as const;

describe('a golden goal', () => {
    test('finishes the match at once', () => {
        const driver = won();
        expect(resultOf(driver.match)).toEqual({ kind: 'goldenGoal', winner: 'B', score: { A: 3, B: 4 } });
        expect(driver.chukker).toMatchObject({ isExtra: true, endReason: 'goldenGoal', endedAtMs: 20_000 });
    });

    test('that does not come leaves the choice of another chukker or a draw', () => {
        const driver = tied().playChukker();
        expect(driver.timeline).toEqual(['bell1 60', 'bellFinal 90']);
        expect(driver.offers.addExtraChukker).toBe(true);
        expect(resultOf(driver.do({ type: 'finishMatch' }).match).kind).toBe('draw');
    });

    test('undone reopens the match paused, and redone finishes it again', () => {
        const driver = won().wait(30);
        const redo = driver.remove({ type: 'undo' });
        expect(driver.chukker).toMatchObject({ phase: 'paused', elapsedMs: 20_000 });
        expect(driver.timeline).toEqual([]);
        expect(driver.do(redo).match.status).toBe('finished');
    });

    test('tapped after the bell and undone leaves the chukker over, as it was', () => {
        const driver = tied().playChukker();
        const before = driver.match;
        expect(driver.goal('A').do({ type: 'undo' }).match).toEqual(before);
    });

    test('moved in time takes the bells with it', () => {
        const driver = won();
        expect(driver.edit(driver.lastPlay, { clockMs: 70_000 }).timeline).toEqual(['bell1 60', 'goal 70', 'bellFinal 70']);
        expect(driver.edit(driver.lastPlay, { clockMs: 30_000 }).timeline).toEqual(['goal 30', 'bellFinal 30']);
    });

    test('is the only goal of extra time, and falls in its last chukker', () => {
        const driver = won();
        expect(driver.refusalOf(manualGoal(3))).toEqual({ code: 'secondGoldenGoal', play: driver.lastPlay });
        expect(tied().playChukker().playChukker().refusalOf(manualGoal(3))?.code).toBe('goldenGoalNotLast');
    });
});

describe('when an edit unties regular time', () => {
    test('the golden goal stays listed, and counts again only once the tie is back', () => {
        const driver = won();
        const golden = driver.lastPlay;
        const { match } = driver.do(manualGoal(1));
        expect(isExtraTimeVoid(match)).toBe(true);
        expect(resultOf(match)).toEqual({ kind: 'win', winner: 'A', score: { A: 4, B: 3 } });
        expect(progressionText(match)).toBe('3-1, 4-3');
        expect(match.plays).toContain(golden);
        expect(runningScores(match).has(golden.id)).toBe(false);
        expect(resultOf(driver.do({ type: 'undo' }).match)).toMatchObject({ kind: 'goldenGoal', winner: 'B' });
    });

    test('a running extra chukker stops and takes no goal', () => {
        const driver = tied().startChukker().wait(20).do(manualGoal(1));
        expect(driver.offers).toMatchObject({ finishMatch: true, addExtraChukker: false, reopenChukker: false });
        expect(() => driver.goal('B')).toThrow('extraTimeDoesNotCount');
    });

    test('an extra chukker that is only ready is dropped', () => {
        expect(tied().do({ type: 'addExtraChukker' }).do({ type: 'undo' }).match.chukkers).toHaveLength(2);
    });
});
