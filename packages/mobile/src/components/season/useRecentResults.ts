import { buildDigests, type MatchDigest } from '@campana/rules';
import { useCallback } from 'react';
import type { MatchStore } from '../../db/store';
import type { SeasonKind } from '../../state/navigation';
import { useStoreQuery } from '../../state/useStoreQuery';

const RECENT_MATCH_COUNT = 5;

async function loadRecentResults(store: MatchStore, kind: SeasonKind, key: string): Promise<MatchDigest[]> {
    const filter = kind === 'team' ? { teamKey: key } : { tournamentKey: key };
    const { matches } = await store.list({ ...filter, statuses: ['finished'], plays: 'goals', limit: RECENT_MATCH_COUNT });
    return buildDigests(matches);
}

/** The latest results of a team or tournament, newest first. Only goals are read, so the other statistics are incomplete. */
export function useRecentResults(kind: SeasonKind, key: string): readonly MatchDigest[] {
    const query = useCallback((store: MatchStore) => loadRecentResults(store, kind, key), [kind, key]);
    return useStoreQuery(query).data ?? [];
}
