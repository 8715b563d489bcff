import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { MatchFilter } from '../db/store';
import { useCore } from './core';
import { MatchPager, type MatchPages } from './MatchPager';
import { useSignal } from './signal';

export interface PagedMatches extends MatchPages {
    /** Read, and found to hold nothing. */
    readonly isEmpty: boolean;
    readonly loadMore: () => void;
    readonly retry: () => void;
}

/** Follows the stored matches while its screen is on top, and catches up on return. `filter` must be memoised. */
export function useMatchList(filter?: MatchFilter): PagedMatches {
    const { library } = useCore();
    const pager = useMemo(() => new MatchPager(library, filter), [library, filter]);
    const { pages, hasFailed } = useSignal(pager.state);

    useFocusEffect(
        useCallback(() => {
            void pager.update();
            return library.revision.subscribe(pager.update);
        }, [library, pager])
    );

    const hasRows = pages.some(({ matches, unreadableIds }) => matches.length + unreadableIds.length > 0);
    const isEmpty = pages.length > 0 && !hasRows && !hasFailed;
    return { pages, hasFailed, isEmpty, loadMore: pager.loadMore, retry: pager.update };
}
