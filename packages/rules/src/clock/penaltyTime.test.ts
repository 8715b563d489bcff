import { proMatchUnderWay, shortMatch } from '../../test/matchDriver';

const lastChukker = () => shortMatch().playChukker('A').startChukker();

const closedAtFoul = () =>
    proMatchUnderWay({ chukkerCount: 1 }).wait(62).log({ type: 'foul', side: 'A' }).do({ type: 'closeAtPlay' });

test('5 more seconds are offered in a last chukker that is paused with less than that left, or over', () => {
    expect(lastChukker().wait(55).do({ type: 'pause' }).offers.addPenaltyTime).toBe(false);
    expect(lastChukker().wait(56).offers.addPenaltyTime).toBe(false);
    expect(lastChukker().wait(56).do({ type: 'pause' }).offers.addPenaltyTime).toBe(true);
    expect(lastChukker().wait(60).offers.addPenaltyTime).toBe(true);
    expect(shortMatch().playChukker().offers.addPenaltyTime).toBe(false);
});

test('they wait for Start, move the final bell, and can be repeated', () => {
    const driver = lastChukker().wait(58).do({ type: 'pause' }, { type: 'addPenaltyTime' }).wait(100);
    expect(driver.chukker.phase).toBe('paused');
    expect(driver.do({ type: 'start' }).wait(100).timeline).toEqual(['bellFinal 63']);
    expect(driver.do({ type: 'addPenaltyTime' }).timeline).toEqual([]);
    expect(driver.do({ type: 'start' }).wait(100).timeline).toEqual(['bellFinal 68']);
});

test('in an extra chukker they leave the first bell where it rang', () => {
    const driver = shortMatch({ chukkerCount: 1 }).playChukker().playChukker().do({ type: 'addPenaltyTime' }, { type: 'start' });
    expect(driver.wait(100).timeline).toEqual(['bell1 60', 'bellFinal 95']);
});

test('the chukker can no longer be closed at the foul that earned them, only at a play within them', () => {
    const driver = closedAtFoul().do({ type: 'addPenaltyTime' }, { type: 'start' });
    expect(driver.offers.closeAtPlay).toBe(false);
    expect(driver.wait(2).goal('A').wait(10).do({ type: 'closeAtPlay' }).chukker.endedAtMs).toBe(74_000);
});

test('a final bell corrected to after them stays there when the chukker is reopened', () => {
    const driver = closedAtFoul().do({ type: 'addPenaltyTime' }, { type: 'start' }).wait(10);
    driver.do({ type: 'moveFinalBell', to: { chukkerNumber: 1, clockMs: 85_000 } }, { type: 'reopenChukker' }, { type: 'start' });
    expect(driver.chukker.endedAtMs).toBe(85_000);
});

test('the chukker cannot be closed at a play edited to after them', () => {
    const driver = closedAtFoul().do({ type: 'addPenaltyTime' });
    expect(driver.edit(driver.lastPlay, { clockMs: 85_000 }).offers.closeAtPlay).toBe(false);
});

test('an equaliser within them leads to the tie prompt, with no grace', () => {
    const driver = lastChukker().wait(60).do({ type: 'addPenaltyTime' }, { type: 'start' }).wait(2).goal('B').wait(100);
    expect(driver.timeline).toEqual(['goal 62', 'bellFinal 65']);
    expect(driver.offers).toMatchObject({ addExtraChukker: true, playGrace: false });
});
