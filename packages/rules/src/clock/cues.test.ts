import { cuesAfter, stampAt, toneDue } from '..';
import { Listener } from '../../test/listener';
import { shortMatch } from '../../test/matchDriver';

const beeps = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => `beep ${from + index}`);

test.each([
    [30, 10, [...beeps(50, 59), 'firstBell 60', ...beeps(80, 89), 'finalBell 90']],
    [0, 10, [...beeps(50, 59), 'finalBell 60']],
    [4, 10, [...beeps(50, 59), 'firstBell 60', ...beeps(61, 63), 'finalBell 64']],
    [1, 1, ['beep 59', 'firstBell 60', 'finalBell 61']],
    [30, 0, ['firstBell 60', 'finalBell 90']],
])('grace of %i s with %i beeps counts down to each bell', (graceSeconds, beepSeconds, tones) => {
    expect(new Listener(shortMatch({ graceSeconds }).startChukker(), beepSeconds).wait(200).tones).toEqual(tones);
});

test.each([57, 57.4, 60, 88])('a pause at %f s neither repeats nor loses a cue', (seconds) => {
    const listener = new Listener(shortMatch().startChukker(), 3);
    listener.wait(seconds).tap({ type: 'pause' }).wait(100.3).tap({ type: 'start' }).wait(100);
    expect(listener.tones).toEqual([...beeps(57, 59), 'firstBell 60', ...beeps(87, 89), 'finalBell 90']);
});

test('a stopped clock needs no timer', () => {
    expect(cuesAfter(shortMatch().startChukker().do({ type: 'pause' }).match, 10, 0)).toEqual([]);
    expect(cuesAfter(shortMatch().playChukker().match, 10, 0)).toEqual([]);
});

test("the last chukker's bell follows the score", () => {
    const driver = shortMatch({ chukkerCount: 1 }).startChukker();
    expect(cuesAfter(driver.goal('A').match, 0, driver.now).map((cue) => cue.tone)).toEqual(['finalBell']);
    expect(cuesAfter(driver.goal('B').match, 0, driver.now).map((cue) => cue.tone)).toEqual(['firstBell', 'finalBell']);
});

test('a cue over a second late is dropped', () => {
    const { match, now } = shortMatch().startChukker();
    expect(toneDue(match, 10, now, now + 61_000)).toBe('firstBell');
    expect(toneDue(match, 10, now, now + 61_001)).toBeNull();
});

test('a bell outranks a beep that is due with it', () => {
    const { match, now } = shortMatch({ graceSeconds: 4 }).startChukker();
    expect(toneDue(match, 10, now, now + 61_000)).toBe('firstBell');
});

describe('a tap', () => {
    test('rings a bell that a correction passes, and the final bell on closing', () => {
        const listener = new Listener(shortMatch().startChukker().wait(55), 0);
        listener.tap({ type: 'correctClock', byMs: 10_000 }).wait(7).tap({ type: 'closeNow' }).wait(100);
        expect(listener.tones).toEqual(['firstBell 65', 'finalBell 72']);
    });

    test('rings once for a golden goal, and not for undoing it', () => {
        const driver = shortMatch({ chukkerCount: 1 }).playChukker().startChukker().wait(5);
        const draft = { ...stampAt(driver.match, driver.now), type: 'goal', side: 'B' } as const;
        expect(new Listener(driver, 10).tap({ type: 'addPlay', draft }).tap({ type: 'undo' }).tones).toEqual(['finalBell 5']);
    });

    test('is silent when it mends a chukker that is over, or ends one early', () => {
        const listener = new Listener(shortMatch().startChukker().wait(65).goal('A').wait(60), 10);
        for (const type of [
            'closeAtPlay',
            'startNextChukker',
            'takeBackStart',
            'reopenChukker',
            'start',
            'endChukkerEarly',
        ] as const) {
            listener.tap({ type });
        }
        expect(listener.tones).toEqual([]);
    });
});
