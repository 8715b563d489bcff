import { elapsedAt, readStoppage, shiftDeviceTime } from '..';
import { shortMatch, type MatchDriver } from '../../test/matchDriver';

function jump(driver: MatchDriver, byMs: number) {
    driver.now += Math.round(byMs);
    driver.match = shiftDeviceTime(driver.match, byMs);
    return driver;
}

describe.each([3_600_000, -3_600_000, 5000.4])("the device's time jumping by %f ms", (byMs) => {
    test('does not move a running clock', () => {
        const driver = jump(shortMatch().startChukker().wait(20), byMs);
        expect(driver.goal('A').wait(40).timeline).toEqual(['goal 20', 'bell1 60']);
    });

    test('does not move the interval that taking back a start returns to', () => {
        const driver = jump(shortMatch().playChukker().wait(20).startChukker(), byMs).do({ type: 'takeBackStart' });
        expect(readStoppage(driver.chukker, driver.now).seconds).toBe(20);
    });

    test('does not move an interval', () => {
        const { chukker, now } = jump(shortMatch().playChukker().wait(15), byMs);
        expect(readStoppage(chukker, now).seconds).toBe(15);
    });
});

test('a time set back while the app was closed leaves the clock running, and not before a bell that has rung', () => {
    const { chukker, now } = shortMatch().startChukker().wait(70).wait(-3600).wait(2);
    expect(elapsedAt(chukker, now)).toBe(62_000);
});
