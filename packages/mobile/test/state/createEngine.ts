import type { Command } from '@campana/rules';
import { MatchDriver, THROW_IN_AT } from '@campana/rules/test/matchDriver';
import { defaultSettings } from '../../src/db/settings';
import type { Services } from '../../src/services/services';
import { MatchLibrary } from '../../src/state/MatchLibrary';
import { Signal } from '../../src/state/signal';
import { Timekeeper } from '../../src/state/Timekeeper';
import { MemoryStore } from '../support/memoryStore';
import { RecordingSound, SettableClock } from '../support/standIns';

export const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

export const buildGoalCommand = (seconds: number): Command => ({
    type: 'addPlay',
    draft: { type: 'goal', side: 'A', chukkerNumber: 1, clockMs: seconds * 1000 },
});

/** A foreground Timekeeper on fake timers, with one match in the Ready phase. Its bells are due at 60 s and 90 s. */
export async function createEngine(services?: Pick<Services, 'sound'>) {
    jest.useFakeTimers({ now: THROW_IN_AT });
    const store = new MemoryStore();
    const clock = new SettableClock();
    const sound = new RecordingSound();
    const library = new MatchLibrary(store);
    const settings = new Signal(defaultSettings('en'));
    const timekeeper = new Timekeeper(library, settings, { clock, sound, ...services });
    timekeeper.setAwake(true);

    async function addSession(name: string) {
        const { match } = new MatchDriver({ chukkerSeconds: 60 }, name).do({ type: 'beginMatch' });
        await library.add(match);
        return library.opened(match.id)!;
    }
    const session = await addSession('first');

    /** The stored plays with their clock seconds, such as "bell1 60". */
    const loadTimeline = async () => (await store.load(session.id))!.plays.map(({ type, clockMs }) => `${type} ${clockMs / 1000}`);
    /** The played tones with their seconds since the engine was created, such as "firstBell 60". */
    const getPlayedTones = () => sound.played.map(({ tone, at }) => `${tone} ${(at - THROW_IN_AT) / 1000}`);
    const getPlayedBells = () => getPlayedTones().filter((tone) => tone.includes('Bell'));
    const getPhase = () => session.accepted.get().chukkers.at(-1)!.phase;

    return {
        store,
        clock,
        library,
        settings,
        timekeeper,
        session,
        addSession,
        loadTimeline,
        getPlayedTones,
        getPlayedBells,
        getPhase,
    };
}

export async function createRunningEngine(services?: Pick<Services, 'sound'>) {
    const engine = await createEngine(services);
    await engine.timekeeper.run(engine.session, [{ type: 'start' }]);
    return engine;
}
