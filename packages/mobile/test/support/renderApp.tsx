import type { Match } from '@campana/rules';
import { THROW_IN_AT } from '@campana/rules/test/matchDriver';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { ServicesContext, type Services } from '../../src/services/services';
import { MemoryStore } from './memoryStore';
import { CountingKeepAwake, RecordingSharing, RecordingSound, SettableClock } from './standIns';

/** Lets time pass on the fake timers, and whatever is waiting finish. */
export const wait = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function tap(...names: (string | RegExp)[]) {
    for (const name of names) {
        fireEvent.press(button(name));
        await wait();
    }
}

interface Options {
    matches?: Match[];
    store?: MemoryStore;
    services?: Partial<Services>;
}

/** The whole app, on its real routes, with stand-ins for the device. */
export async function renderApp(url = '/', { matches = [], store = new MemoryStore(), services }: Options = {}) {
    jest.useFakeTimers({ now: THROW_IN_AT });
    for (const match of matches) await store.save(match, null);
    const standIns = {
        clock: new SettableClock(),
        sound: new RecordingSound(),
        keepAwake: new CountingKeepAwake(),
        sharing: new RecordingSharing(),
    };
    const value: Services = { ...standIns, openStore: async () => store, DatePicker: () => null, ...services };
    renderRouter(path.join(__dirname, '../../app'), {
        initialUrl: url,
        wrapper: ({ children }) => <ServicesContext value={value}>{children}</ServicesContext>,
    });
    await wait();
    await wait();
    return { ...standIns, store };
}
