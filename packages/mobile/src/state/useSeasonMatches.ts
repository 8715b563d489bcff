import { buildDigests, type Match, type MatchDigest } from '@campana/rules';
import { useCallback } from 'react';
import { forEachPage } from '../db/forEachPage';
import type { MatchStore } from '../db/store';
import type { SeasonKind } from './navigation';
import { useStoreQuery, type StoreQueryState } from './useStoreQuery';

export interface SeasonMatches {
    /** In any status. It has the current spelling and colour. */
    readonly latestMatch: Match | undefined;
    /** The matches that count, newest first. */
    readonly digests: readonly MatchDigest[];
    readonly unreadableCount: number;
}

/** Reduces each page to digests as it arrives, so that memory holds the plays of one page only. */
async function loadSeasonMatches(store: MatchStore, kind: SeasonKind, key: string, signal: AbortSignal): Promise<SeasonMatches> {
    let latestMatch: Match | undefined;
    let unreadableCount = 0;
    const digests: MatchDigest[] = [];
    // An empty `tournamentKey` would select every match that has no tournament.
    if (key === '') return { latestMatch, digests, unreadableCount };

    const filter = kind === 'team' ? { teamKey: key } : { tournamentKey: key };
    await forEachPage(store, { ...filter, plays: 'all' }, ({ matches, unreadableIds }) => {
        if (signal.aborted) throw new Error(`Query aborted for ${kind} key "${key}"`);
        latestMatch ??= matches[0];
        unreadableCount += unreadableIds.length;
        digests.push(...buildDigests(matches));
    });
    return { latestMatch, digests, unreadableCount };
}

/** The matches of the team or tournament whose `nameKey` is `key`. */
export const useSeasonMatches = (kind: SeasonKind, key: string): StoreQueryState<SeasonMatches> =>
    useStoreQuery(useCallback((store, signal) => loadSeasonMatches(store, kind, key, signal), [kind, key]));
