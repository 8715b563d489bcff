import { createContext } from 'react';
import { defaultSettings, type AppSettings } from '../db/settings';
import { deviceLanguage } from '../i18n/words';
import type { Services } from '../services/services';
import { MatchLibrary } from './MatchLibrary';
import { MatchPager } from './MatchPager';
import { resumeRecentMatch } from './resumeRecentMatch';
import { Signal } from './signal';
import { Timekeeper } from './Timekeeper';
import { useProvided } from './useProvided';

/** What lives for as long as the app does, whichever screen is open. */
export interface Core {
    readonly library: MatchLibrary;
    readonly pager: MatchPager;
    readonly timekeeper: Timekeeper;
    readonly settings: Signal<AppSettings>;
}

export async function openCore(services: Services): Promise<Core> {
    const library = new MatchLibrary(await services.openStore());
    const [stored] = await Promise.all([library.store.loadSettings(), library.openRunning()]);
    const settings = new Signal(stored ?? defaultSettings(deviceLanguage()));
    const timekeeper = new Timekeeper(library, settings, services);
    const pager = new MatchPager(library);
    // Read behind the splash screen, so that Matches renders once. If a read fails, that screen reports it.
    await Promise.allSettled([pager.update(), resumeRecentMatch(library, timekeeper)]);
    return { library, pager, settings, timekeeper };
}

export const CoreContext = createContext<Core | null>(null);

export const useCore = (): Core => useProvided(CoreContext);
