import { advanceSeconds, buildGoalCommand, createRunningEngine } from './createEngine';

describe('with slow writes', () => {
    test('both bells ring on time', async () => {
        const { store, getPlayedBells, getPhase } = await createRunningEngine();
        store.holdWrites();
        await advanceSeconds(90);
        expect(getPlayedBells()).toEqual(['firstBell 60', 'finalBell 90']);
        expect(getPhase()).toBe('ended');
    });

    test('both bells are stored at their due times', async () => {
        const { store, session, loadTimeline } = await createRunningEngine();
        const releaseWrites = store.holdWrites();
        await advanceSeconds(120);
        releaseWrites();
        await session.idle();
        expect(await loadTimeline()).toEqual(['bell1 60', 'bellFinal 90']);
    });
});

describe('with failing writes', () => {
    test('both bells ring on time', async () => {
        const { store, session, getPlayedBells } = await createRunningEngine();
        store.failWrites = true;
        await advanceSeconds(120);
        expect(getPlayedBells()).toEqual(['firstBell 60', 'finalBell 90']);
        expect(session.isBehind.get()).toBe(true);
    });

    test('the next command stores the unsaved bell', async () => {
        const { store, timekeeper, session, loadTimeline } = await createRunningEngine();
        store.failWrites = true;
        await advanceSeconds(65);
        store.failWrites = false;
        await timekeeper.run(session, [buildGoalCommand(65)]);
        expect(await loadTimeline()).toEqual(['bell1 60', 'goal 65']);
    });

    test('the final bell is stored after recovery without a command or a ticking screen', async () => {
        const { store, session, loadTimeline } = await createRunningEngine();
        await advanceSeconds(89);
        store.failWrites = true;
        await advanceSeconds(30);
        store.failWrites = false;
        await advanceSeconds(2);
        expect(await loadTimeline()).toEqual(['bell1 60', 'bellFinal 90']);
        expect(session.isBehind.get()).toBe(false);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('a rolled-back pause leaves the bells on time', async () => {
        const { store, timekeeper, session, getPlayedBells } = await createRunningEngine();
        await advanceSeconds(20);
        store.failWrites = true;
        expect(await timekeeper.run(session, [{ type: 'pause' }])).toEqual({ ok: false, unsaved: true });
        await advanceSeconds(70);
        expect(getPlayedBells()).toEqual(['firstBell 60', 'finalBell 90']);
    });
});

describe('when a slow goal write fails', () => {
    /** Logs a goal at 85 s whose write stays pending until `failGoalWrite` is called. */
    async function createEngineWithPendingGoal() {
        const engine = await createRunningEngine();
        await advanceSeconds(85);
        const releaseWrites = engine.store.holdWrites();
        const result = engine.timekeeper.run(engine.session, [buildGoalCommand(85)]);
        async function failGoalWrite() {
            engine.store.failWrites = true;
            releaseWrites();
            await result;
            engine.store.failWrites = false;
        }
        return { ...engine, failGoalWrite };
    }

    test('a chukker that ended meanwhile stays ended', async () => {
        const { failGoalWrite, getPhase } = await createEngineWithPendingGoal();
        await advanceSeconds(7);
        await failGoalWrite();
        expect(getPhase()).toBe('ended');
    });

    test('a bell that rang meanwhile is stored without the goal', async () => {
        const { failGoalWrite, loadTimeline } = await createEngineWithPendingGoal();
        await advanceSeconds(7);
        await failGoalWrite();
        await advanceSeconds(1);
        expect(await loadTimeline()).toEqual(['bell1 60', 'bellFinal 90']);
    });

    test('a bell that rang meanwhile is not reported as missed', async () => {
        const { failGoalWrite, timekeeper, session } = await createEngineWithPendingGoal();
        await advanceSeconds(7);
        await failGoalWrite();
        timekeeper.tick();
        expect(session.missedBell.get()).toBeNull();
    });

    test('a device time change made meanwhile does not move the final bell', async () => {
        const { failGoalWrite, clock, getPlayedBells } = await createEngineWithPendingGoal();
        clock.jump(3600);
        await advanceSeconds(2);
        await failGoalWrite();
        await advanceSeconds(3);
        expect(getPlayedBells()).toEqual(['firstBell 60', 'finalBell 90']);
    });
});
