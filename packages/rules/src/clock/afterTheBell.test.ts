import { shortMatch } from '../../test/matchDriver';

test.each([90, 120])('a goal tapped %i s after the start goes just before the final bell', (seconds) => {
    expect(shortMatch().startChukker().wait(seconds).goal('A').timeline).toEqual(['bell1 60', 'goal 89.999', 'bellFinal 90']);
});

test('a last chukker that turns out tied offers its unplayed grace', () => {
    const driver = shortMatch().playChukker('A').playChukker();
    expect(driver.offers.playGrace).toBe(false);
    expect(driver.goal('B').do({ type: 'playGrace' }).chukker.phase).toBe('paused');
    expect(driver.do({ type: 'start' }).wait(30).timeline).toEqual(['goal 59.999', 'bell1 60', 'bellFinal 90']);
    expect(driver.offers).toMatchObject({ playGrace: false, addExtraChukker: true });
});

test('a late goal that breaks the tie withdraws the extra chukker', () => {
    expect(shortMatch().playChukker().playChukker().goal('A').offers.addExtraChukker).toBe(false);
});

test('a finished match takes no more live goals', () => {
    const driver = shortMatch().playChukker().playChukker().do({ type: 'finishMatch' });
    expect(() => driver.goal('A')).toThrow('notNow');
});
