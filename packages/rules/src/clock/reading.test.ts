import { bellTimes, formatClock, minuteOf, readClock, readStoppage } from '..';
import { MatchDriver, shortMatch } from '../../test/matchDriver';

const reading = ({ match, chukker, now }: MatchDriver) => readClock(chukker, bellTimes(match, chukker), now);

test('a chukker that is ready reads its full length, however long it waits', () => {
    expect(reading(new MatchDriver().do({ type: 'beginMatch' }).wait(600))).toMatchObject({ text: '7:00', changesInMs: null });
});

test.each([
    [0, '7:00', 420, 1000],
    [0.999, '7:00', 420, 1],
    [1, '6:59', 419, 1000],
    [419.999, '0:01', 1, 1],
    [420, '+0:00', 30, 1000],
    [432.4, '+0:12', 18, 600],
    [9000, '+0:30', 0, null],
])('after %f s the clock reads %s', (seconds, text, secondsToBell, changesInMs) => {
    expect(reading(new MatchDriver().startChukker().wait(seconds))).toMatchObject({ text, secondsToBell, changesInMs });
});

test('a chukker without grace reads 0:00 at its bell', () => {
    expect(reading(shortMatch({ graceSeconds: 0 }).playChukker()).text).toBe('0:00');
});

test('an interval counts from the bell, not from when it was noticed', () => {
    const { chukker, now } = shortMatch().startChukker().wait(200.25);
    expect(readStoppage(chukker, now)).toEqual({ seconds: 110, changesInMs: 750 });
});

test('a play falls in a minute, and a bell completes one', () => {
    const driver = shortMatch().startChukker().goal('A').wait(59.999).goal('A').wait(0.001).goal('A').wait(30);
    expect(driver.timeline).toEqual(['goal 0', 'goal 59.999', 'bell1 60', 'goal 60', 'bellFinal 90']);
    expect(driver.match.plays.map(minuteOf)).toEqual([1, 1, 1, 2, 2]);
    expect(driver.match.plays.map((play) => formatClock(play.clockMs))).toEqual(['0:00', '0:59', '1:00', '1:00', '1:30']);
});
