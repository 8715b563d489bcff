import type { MatchPage, MatchQuery, MatchStore } from './store';

/** Small enough that decoding one page of full matches does not delay a cue. */
const PAGE_SIZE = 5;

/** Calls `visitPage` for every page that `query` selects, newest first. Other work can run between pages. */
export async function forEachPage(
    store: MatchStore,
    query: Omit<MatchQuery, 'limit' | 'after'>,
    visitPage: (page: MatchPage) => void
): Promise<void> {
    let after: MatchPage['next'] = null;
    do {
        const page: MatchPage = await store.list({ ...query, limit: PAGE_SIZE, after });
        visitPage(page);
        after = page.next;
    } while (after);
}
