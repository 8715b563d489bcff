import { Mutex } from 'async-mutex';
import type { MatchPage } from '../db/store';
import type { MatchLibrary } from './MatchLibrary';
import { Signal } from './signal';

export const PAGE_SIZE = 20;

export interface MatchPages {
    /** Empty until the first has been read. Their matches hold goals only. */
    readonly pages: readonly MatchPage[];
    /** The search text that `pages` were read with. */
    readonly search: string;
    /** The latest read failed, so the pages are those from before it. */
    readonly hasFailed: boolean;
}

/** The pages of a list of matches, as far as it has been scrolled. */
export class MatchPager {
    readonly state = new Signal<MatchPages>({ pages: [], search: '', hasFailed: false });

    private readonly library: MatchLibrary;
    private readonly reads = new Mutex();
    private requestedSearch = '';
    private requestedPageCount = 1;
    private loadedRevision: number | null = null;

    constructor(library: MatchLibrary) {
        this.library = library;
    }

    /** Reads whatever is missing or out of date, which may be nothing. */
    readonly update = (): Promise<void> =>
        this.reads.runExclusive(() => this.readPages().catch(() => this.state.set({ ...this.state.get(), hasFailed: true })));

    readonly loadMore = (): Promise<void> => {
        this.requestedPageCount = this.state.get().pages.length + 1;
        return this.update();
    };

    /** The current pages stay in `state` until the results for `search` replace them. */
    setSearch(search: string): Promise<void> {
        if (search !== this.requestedSearch) this.requestedPageCount = 1;
        this.requestedSearch = search;
        return this.update();
    }

    private async readPages(): Promise<void> {
        const current = this.state.get();
        const search = this.requestedSearch;
        const revision = this.library.revision.get();
        let pages = revision === this.loadedRevision && search === current.search ? current.pages : [];
        while (pages.length < this.requestedPageCount && pages.at(-1)?.next !== null) {
            const after = pages.at(-1)?.next;
            pages = [...pages, await this.library.store.list({ search, plays: 'goals', limit: PAGE_SIZE, after })];
        }
        this.loadedRevision = revision;
        if (pages !== current.pages || current.hasFailed) this.state.set({ pages, search, hasFailed: false });
    }
}
