import { advanceSeconds, buildGoalCommand, createEngine, createRunningEngine } from './createEngine';

describe('timers', () => {
    test('none is set before the start', async () => {
        await createEngine();
        expect(jest.getTimerCount()).toBe(0);
    });

    test('a running clock sets one, for the due time of its next cue', async () => {
        const { getPlayedTones } = await createRunningEngine();
        expect(jest.getTimerCount()).toBe(1);
        jest.advanceTimersToNextTimer();
        expect(getPlayedTones()).toEqual(['beep 50']);
    });

    test('none is set while paused', async () => {
        const { timekeeper, session } = await createRunningEngine();
        await timekeeper.run(session, [{ type: 'pause' }]);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('none is set after the final bell', async () => {
        await createRunningEngine();
        await advanceSeconds(90);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('none is set in the background', async () => {
        const { timekeeper } = await createRunningEngine();
        timekeeper.setAwake(false);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('none is set after the running match is deleted', async () => {
        const { library, session } = await createRunningEngine();
        await library.delete(session.id);
        expect(jest.getTimerCount()).toBe(0);
    });
});

test('ticks and beeps write nothing', async () => {
    const { store, timekeeper } = await createRunningEngine();
    const save = jest.spyOn(store, 'save');
    for (let second = 1; second < 60; second += 1) {
        await advanceSeconds(1);
        timekeeper.tick();
    }
    expect(save).not.toHaveBeenCalled();
});

test('a change of beepSeconds applies to the running chukker', async () => {
    const { settings, getPlayedTones } = await createRunningEngine();
    settings.set({ ...settings.get(), beepSeconds: 2 });
    await advanceSeconds(60);
    expect(getPlayedTones()).toEqual(['beep 58', 'beep 59', 'firstBell 60']);
});

describe.each([3600, -3600])('a device time change of %i s', (jumpSeconds) => {
    test('makes one write', async () => {
        const { store, clock } = await createRunningEngine();
        const save = jest.spyOn(store, 'save');
        await advanceSeconds(20);
        clock.jump(jumpSeconds);
        await advanceSeconds(39);
        expect(save).toHaveBeenCalledTimes(1);
    });

    test('during the countdown neither drops, repeats nor moves a cue', async () => {
        const { clock, getPlayedTones, getPlayedBells } = await createRunningEngine();
        await advanceSeconds(55.5);
        clock.jump(jumpSeconds);
        await advanceSeconds(40);
        expect(getPlayedTones()).toHaveLength(22);
        expect(getPlayedBells()).toEqual(['firstBell 60', 'finalBell 90']);
    });
});

describe('a return from the background', () => {
    /** Uptime stops while a phone sleeps, so only the device time advances. */
    async function createEngineAfterSleep(seconds: number) {
        const engine = await createRunningEngine();
        engine.timekeeper.setAwake(false);
        engine.clock.jump(seconds);
        engine.timekeeper.setAwake(true);
        await engine.session.idle();
        return engine;
    }

    test.each([90.2, 3600])('after %f s logs both bells silently', async (seconds) => {
        const { getPlayedTones, loadTimeline } = await createEngineAfterSleep(seconds);
        await advanceSeconds(5);
        expect(getPlayedTones()).toEqual([]);
        expect(await loadTimeline()).toEqual(['bell1 60', 'bellFinal 90']);
    });

    test('reports the latest missed bell', async () => {
        const { session } = await createEngineAfterSleep(3600);
        expect(session.missedBell.get()).toMatchObject({ type: 'bellFinal', clockMs: 90_000 });
    });

    test('resumes with the cues that are still ahead', async () => {
        const { getPlayedTones } = await createEngineAfterSleep(87.5);
        await advanceSeconds(5);
        expect(getPlayedTones()).toEqual(['beep 0.5', 'beep 1.5', 'finalBell 2.5']);
    });
});

describe('a second match', () => {
    test('cannot start while the first clock runs', async () => {
        const { timekeeper, session, addSession } = await createRunningEngine();
        expect(await timekeeper.run(await addSession('second'), [{ type: 'start' }])).toEqual({ ok: false, rival: session });
    });

    test('cannot start when a pending pause of the first is rolled back', async () => {
        const { store, timekeeper, session, addSession } = await createRunningEngine();
        const secondSession = await addSession('second');
        jest.spyOn(store, 'save').mockRejectedValueOnce(new Error('disk I/O error'));
        void timekeeper.run(session, [{ type: 'pause' }]);
        expect(await timekeeper.run(secondSession, [{ type: 'start' }])).toEqual({ ok: false, rival: session });
    });

    test('accepts a command that starts no clock', async () => {
        const { timekeeper, session, addSession } = await createRunningEngine();
        expect(await timekeeper.run(await addSession('second'), [buildGoalCommand(0)])).toMatchObject({ ok: true });
        expect(timekeeper.active.get()).toBe(session);
    });

    test('starts and becomes active once the first is paused', async () => {
        const { timekeeper, session, addSession } = await createRunningEngine();
        const secondSession = await addSession('second');
        await timekeeper.run(session, [{ type: 'pause' }]);
        await timekeeper.run(secondSession, [{ type: 'start' }]);
        expect(timekeeper.running()).toBe(secondSession);
        expect(timekeeper.active.get()).toBe(secondSession);
    });
});
