import { openDeviceStore } from '@campana/mobile/src/db/expoSqlite';
import type { MatchStore } from '@campana/mobile/src/db/store';
import { deviceLanguage } from '@campana/mobile/src/i18n/words';
import { addSampleMatches } from '../samples/addSampleMatches';

const OTHER_TAB = {
    en: 'Campana is open in another tab. Close that one, then retry.',
    es: 'Campana está abierta en otra pestaña. Ciérrala y reintenta.',
};

let isOnlyTab = false;

/** A browser lets one tab have the database. The wait covers a reload, whose old page is still letting go. */
const claimTab = (): Promise<boolean> =>
    new Promise((resolve) => {
        const holdUntilClosed = (): Promise<never> => new Promise(() => resolve(true));
        navigator.locks.request('campana', { signal: AbortSignal.timeout(3000) }, holdUntilClosed).catch(() => resolve(false));
    });

/** The phone's own store, with any sample matches that were asked for. */
export async function openBrowserStore(): Promise<MatchStore> {
    isOnlyTab ||= await claimTab();
    if (!isOnlyTab) throw new Error(OTHER_TAB[deviceLanguage()]);
    const store = await openDeviceStore();
    await addSampleMatches(store);
    return store;
}
