import { elapsedAt, resultOf } from '..';
import { shortMatch } from '../../test/matchDriver';

const correct = (seconds: number) => ({ type: 'correctClock', byMs: seconds * 1000 }) as const;
const moveBell = (seconds: number) => ({ type: 'moveFinalBell', to: { chukkerNumber: 1, clockMs: seconds * 1000 } }) as const;

describe('correcting the clock', () => {
    test('a running clock runs on, a paused one stays paused, and neither goes below zero', () => {
        const driver = shortMatch().startChukker().wait(5).do(correct(1)).wait(2);
        expect(elapsedAt(driver.chukker, driver.now)).toBe(8000);
        expect(driver.do({ type: 'pause' }, correct(-10)).wait(2).chukker).toMatchObject({ phase: 'paused', elapsedMs: 0 });
    });

    test('going back withdraws the first bell and takes later plays along, in order', () => {
        const driver = shortMatch().startChukker().wait(58).goal('B').wait(4).goal('A').do(correct(-10));
        expect(driver.timeline).toEqual(['goal 52', 'goal 52']);
        expect(driver.match.plays.map((play) => play.side)).toEqual(['B', 'A']);
        expect(driver.wait(8).timeline.at(-1)).toBe('bell1 60');
    });

    test('going forward past a bell logs it at its own time', () => {
        const driver = shortMatch().startChukker().wait(55).do(correct(10)).wait(20).do(correct(10));
        expect(driver.timeline).toEqual(['bell1 60', 'bellFinal 90']);
    });

    test('a final bell moves only within its grace, and takes later plays along', () => {
        const driver = shortMatch().startChukker().wait(80).goal('A').wait(20);
        expect(driver.refusalOf(moveBell(59))?.code).toBe('outsideGrace');
        expect(driver.refusalOf(moveBell(91))?.code).toBe('outsideGrace');
        expect(driver.do(moveBell(75)).timeline).toEqual(['bell1 60', 'goal 75', 'bellFinal 75']);
        expect(shortMatch({ graceSeconds: 0 }).playChukker().refusalOf(moveBell(60))?.code).toBe('bellIsFixed');
    });
});

describe('reopening and taking back', () => {
    test('a chukker reopens paused where it ended', () => {
        const driver = shortMatch().startChukker().wait(72).do({ type: 'closeNow' }).wait(60).do({ type: 'reopenChukker' });
        expect(driver.chukker).toMatchObject({ phase: 'paused', elapsedMs: 72_000 });
        expect(driver.timeline).toEqual(['bell1 60']);
    });

    test('a start is taken back to the interval, or to Ready in the first chukker', () => {
        const driver = shortMatch().do({ type: 'beginMatch' });
        const ready = driver.match;
        expect(driver.do({ type: 'start' }).wait(70).do({ type: 'takeBackStart' }).match).toEqual(ready);
        const between = driver.do({ type: 'start' }).wait(100).match;
        expect(driver.startChukker().wait(5).do({ type: 'takeBackStart' }).match).toEqual(between);
    });

    test('a chukker with a play cannot be taken back', () => {
        expect(shortMatch().startChukker().goal('A').offers.takeBackStart).toBe(false);
    });
});

describe('ending early', () => {
    test('a chukker ends where it stands, and the next can start', () => {
        const driver = shortMatch().startChukker().wait(20).do({ type: 'endChukkerEarly' });
        expect(driver.chukker).toMatchObject({ endedAtMs: 20_000, endReason: 'manual' });
        expect(driver.offers.startNextChukker).toBe(true);
    });

    test('a match either stands or is abandoned with no winner', () => {
        const ended = (isAbandoned: boolean) => shortMatch().startChukker().goal('A').do({ type: 'endMatchEarly', isAbandoned });
        expect(resultOf(ended(false).match)).toMatchObject({ kind: 'win', winner: 'A' });
        expect(resultOf(ended(true).match)).toMatchObject({ kind: 'abandoned', winner: null });
        expect(ended(true).do({ type: 'reopenChukker' }).match).toMatchObject({ status: 'live', isAbandoned: false });
    });

    test('an extra chukker that never started leaves no trace', () => {
        const driver = shortMatch({ chukkerCount: 1 }).playChukker().do({ type: 'addExtraChukker' });
        expect(driver.do({ type: 'endMatchEarly', isAbandoned: false }).match.chukkers).toHaveLength(1);
    });
});
