import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useCore } from './core';
import type { MatchPages } from './MatchPager';
import { useSignal } from './signal';

export interface PagedMatches extends MatchPages {
    /** Read, and found to hold nothing. */
    readonly isEmpty: boolean;
    readonly loadMore: () => void;
    readonly retry: () => void;
}

/** Follows the stored matches while its screen is on top, and catches up on return. */
export function useMatchList(search: string): PagedMatches {
    const { library, pager } = useCore();
    const state = useSignal(pager.state);
    const { pages, hasFailed } = state;

    useFocusEffect(
        useCallback(() => {
            void pager.setSearch(search);
            return library.revision.subscribe(pager.update);
        }, [library, pager, search])
    );

    const hasRows = pages.some(({ matches, unreadableIds }) => matches.length + unreadableIds.length > 0);
    const isEmpty = pages.length > 0 && !hasRows && !hasFailed;
    return { ...state, isEmpty, loadMore: pager.loadMore, retry: pager.update };
}
