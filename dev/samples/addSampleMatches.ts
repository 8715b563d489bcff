import type { MatchStore } from '@campana/mobile/src/db/store';
import type { Match } from '@campana/rules';
import { sampleMatches } from './sampleMatches';

declare global {
    interface Window {
        /** Set by a browser test before the page loads. */
        matchesToSeed?: Match[];
    }
}

// Read before the router tidies the address.
const isDemo = new URLSearchParams(window.location.search).has('demo');

/** Adds those that are not there yet, so opening the demo twice changes nothing. */
export async function addSampleMatches(store: MatchStore): Promise<void> {
    for (const match of [...(isDemo ? sampleMatches(Date.now()) : []), ...(window.matchesToSeed ?? [])]) {
        if (!(await store.load(match.id))) await store.save(match, null);
    }
}
