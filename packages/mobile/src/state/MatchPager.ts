import { Mutex } from 'async-mutex';
import type { MatchFilter, MatchPage } from '../db/store';
import type { MatchLibrary } from './MatchLibrary';
import { Signal } from './signal';

export const PAGE_SIZE = 20;

export interface MatchPages {
    /** Empty until the first has been read. Their matches hold goals only. */
    readonly pages: readonly MatchPage[];
    /** The latest read failed, so the pages are those from before it. */
    readonly hasFailed: boolean;
}

/** The pages of a list of matches, as far as it has been scrolled. */
export class MatchPager {
    readonly state = new Signal<MatchPages>({ pages: [], hasFailed: false });

    private readonly library: MatchLibrary;
    private readonly filter: MatchFilter | undefined;
    private readonly reads = new Mutex();
    private pagesWanted = 1;
    private revisionRead: number | null = null;

    constructor(library: MatchLibrary, filter?: MatchFilter) {
        this.library = library;
        this.filter = filter;
    }

    /** Reads whatever is missing or out of date, which may be nothing. */
    readonly update = (): Promise<void> =>
        this.reads.runExclusive(() => this.read().catch(() => this.state.set({ ...this.state.get(), hasFailed: true })));

    readonly loadMore = (): Promise<void> => {
        this.pagesWanted = this.state.get().pages.length + 1;
        return this.update();
    };

    private async read(): Promise<void> {
        const shown = this.state.get();
        const revision = this.library.revision.get();
        let pages = revision === this.revisionRead ? shown.pages : [];
        while (pages.length < this.pagesWanted && pages.at(-1)?.next !== null) {
            const after = pages.at(-1)?.next;
            pages = [...pages, await this.library.store.list({ ...this.filter, plays: 'goals', limit: PAGE_SIZE, after })];
        }
        this.revisionRead = revision;
        if (pages !== shown.pages || shown.hasFailed) this.state.set({ pages, hasFailed: false });
    }
}
