import { Mutex } from 'async-mutex';
import { createContext, useCallback } from 'react';
import type { AppSettings } from '../db/settings';
import type { Words } from '../i18n/words';
import { useCore } from './core';
import { useSignal } from './signal';
import { useProvided } from './useProvided';

export const WordsContext = createContext<Words | null>(null);

export const useWords = (): Words => useProvided(WordsContext);

export const useSettings = (): AppSettings => useSignal(useCore().settings);

const changes = new Mutex();

/** Saves a change and then publishes it. Resolves to false, with nothing changed, if it could not be saved. */
export function useChangeSettings(): (change: Partial<AppSettings>) => Promise<boolean> {
    const { library, settings } = useCore();
    return useCallback(
        (change) =>
            changes.runExclusive(async () => {
                const changed = { ...settings.get(), ...change };
                try {
                    await library.store.saveSettings(changed);
                } catch {
                    return false;
                }
                settings.set(changed);
                return true;
            }),
        [library, settings]
    );
}
