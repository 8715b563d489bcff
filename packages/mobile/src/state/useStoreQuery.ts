import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { MatchStore } from '../db/store';
import { useCore } from './core';

/** `signal` aborts when the result is no longer needed. */
type Query<T> = (store: MatchStore, signal: AbortSignal) => Promise<T>;

export interface StoreQueryState<T> {
    /** Undefined until `query` first resolves. */
    readonly data: T | undefined;
    readonly hasFailed: boolean;
    readonly retry: () => void;
}

interface QueryResult<T> {
    readonly query: Query<T>;
    readonly revision: number;
    readonly data?: T;
    readonly hasFailed: boolean;
}

/** Runs `query` when its screen gains focus, unless no match has changed since the last run. `query` must be memoised. */
export function useStoreQuery<T>(query: Query<T>): StoreQueryState<T> {
    const { library } = useCore();
    const [lastResult, setLastResult] = useState<QueryResult<T> | null>(null);
    const result = lastResult?.query === query ? lastResult : null;
    const resultRevision = result?.revision;

    useFocusEffect(
        useCallback(() => {
            const revision = library.revision.get();
            if (revision === resultRevision) return undefined;
            const controller = new AbortController();
            const { signal } = controller;
            query(library.store, signal).then(
                (data) => !signal.aborted && setLastResult({ query, revision, data, hasFailed: false }),
                () => !signal.aborted && setLastResult({ query, revision, hasFailed: true })
            );
            return () => controller.abort();
        }, [library, query, resultRevision])
    );

    return { data: result?.data, hasFailed: result?.hasFailed ?? false, retry: () => setLastResult(null) };
}
