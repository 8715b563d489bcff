import { catchUp, doesScoreDecideGrace } from '..';
import { shortMatch } from '../../test/matchDriver';

describe('bells and grace', () => {
    test('the first bell begins grace, and the final bell ends the chukker', () => {
        const driver = shortMatch().startChukker();
        expect(driver.wait(59.999).chukker.phase).toBe('running');
        expect(driver.wait(0.001).chukker.phase).toBe('grace');
        expect(driver.wait(30).chukker).toMatchObject({ phase: 'ended', endedAtMs: 90_000, endReason: 'finalBell' });
        expect(driver.match.status).toBe('between');
    });

    test('an hour later both bells are logged at their times, and no chukker has started by itself', () => {
        const driver = shortMatch().startChukker().wait(3600);
        expect(driver.timeline).toEqual(['bell1 60', 'bellFinal 90']);
        expect(driver.match.chukkers).toHaveLength(1);
    });

    test.each([10, 70, 100])('a tick at %i s, with no bell due, leaves nothing to save', (seconds) => {
        const { match, now } = shortMatch().startChukker().wait(seconds);
        expect(catchUp(match, now + 1000)).toBe(match);
    });

    test('grace can be paused, and a goal then takes the stopped time', () => {
        const driver = shortMatch().startChukker().wait(70).do({ type: 'pause' }).wait(500).goal('A').do({ type: 'start' });
        expect(driver.wait(19).chukker.phase).toBe('grace');
        expect(driver.wait(1).timeline).toEqual(['bell1 60', 'goal 70', 'bellFinal 90']);
    });

    test('with no grace there is one final bell', () => {
        expect(shortMatch({ graceSeconds: 0 }).playChukker().timeline).toEqual(['bellFinal 60']);
    });
});

describe('the last chukker', () => {
    test.each([
        ['ifTied', 'A', ['bellFinal 60']],
        ['ifTied', 'AB', ['bell1 60', 'bellFinal 90']],
        ['always', 'A', ['bell1 60', 'bellFinal 90']],
        ['always', 'AB', ['bell1 60', 'bellFinal 90']],
    ] as const)('with grace %s and goals %s rings %j', (lastChukkerGrace, goals, bells) => {
        expect(shortMatch({ lastChukkerGrace }).playChukker().playChukker(goals).timeline.slice(goals.length)).toEqual(bells);
    });

    test('keeps a grace that has begun, whatever the score does', () => {
        const driver = shortMatch().playChukker().startChukker();
        expect(doesScoreDecideGrace(driver.match, driver.chukker)).toBe(true);
        expect(driver.wait(65).goal('A').wait(1).chukker.phase).toBe('grace');
        expect(doesScoreDecideGrace(driver.match, driver.chukker)).toBe(false);
    });

    test('waits to be finished, and offers an extra chukker only on a tie', () => {
        expect(shortMatch().playChukker('A').playChukker().offers).toMatchObject({ finishMatch: true, addExtraChukker: false });
        expect(shortMatch().playChukker('A').playChukker('B').offers).toMatchObject({ finishMatch: true, addExtraChukker: true });
    });
});
