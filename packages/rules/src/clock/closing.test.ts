import { stampAt } from '..';
import { proMatchUnderWay, shortMatch } from '../../test/matchDriver';

test('Close now ends the chukker at the tap, and only in grace', () => {
    const driver = shortMatch().startChukker().wait(59);
    expect(driver.refusalOf({ type: 'closeNow' })?.code).toBe('notNow');
    expect(driver.wait(13).do({ type: 'closeNow' }).chukker).toMatchObject({ endedAtMs: 72_000, endReason: 'closedAtPlay' });
    expect(driver.timeline).toEqual(['bell1 60', 'bellFinal 72']);
});

test('Close now uses the stopped time of a paused clock', () => {
    const driver = shortMatch().startChukker().wait(65).do({ type: 'pause' }).wait(40).do({ type: 'closeNow' });
    expect(driver.chukker.endedAtMs).toBe(65_000);
});

test.each(['foul', 'corner', 'goal'] as const)('a chukker closes at a %s in grace, also once grace has run out', (type) => {
    for (const seconds of [3, 300]) {
        const driver = proMatchUnderWay().wait(55).log({ type, side: 'A' }).wait(seconds).do({ type: 'closeAtPlay' });
        expect(driver.timeline).toEqual(['bell1 60', `${type} 65`, 'bellFinal 65']);
        expect(driver.offers.closeAtPlay).toBe(false);
    }
});

test('a goal before the first bell, a throw-in and a goal tapped after the final bell close nothing', () => {
    const driver = proMatchUnderWay().goal('A').wait(55).log({ type: 'throwIn', side: 'A' }).wait(60).goal('B');
    expect(driver.offers.closeAtPlay).toBe(false);
});

test('a play begun after the time at which the chukker was then closed stays before the bell', () => {
    const driver = proMatchUnderWay().wait(55).goal('A').wait(4);
    const draft = { ...stampAt(driver.match, driver.now), type: 'accident' } as const;
    driver.do({ type: 'closeAtPlay' }).do({ type: 'addPlay', draft });
    expect(driver.timeline).toEqual(['bell1 60', 'goal 65', 'accident 65', 'bellFinal 65']);
});
