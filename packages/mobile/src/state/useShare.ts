import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/services';
import type { SharedItem } from '../services/sharing';
import { useWords } from './settings';

/** The time that the system's share sheet may need to cover the buttons. */
const SHEET_OPEN_DELAY_MS = 1000;

interface ShareState {
    /** Creates the item and opens the share sheet on it. Does nothing while another call is in progress. */
    readonly share: (kind: SharedItem['kind'], createItem: () => Promise<SharedItem>) => Promise<void>;
    /** The kind of the item that is being created. */
    readonly pendingKind: SharedItem['kind'] | null;
    readonly hasFailed: boolean;
    /** What the last call threw, if `hasFailed`. */
    readonly error: unknown;
}

export function useShare(): ShareState {
    const { sharing, clock } = useServices();
    const words = useWords();
    const [pendingKind, setPendingKind] = useState<ShareState['pendingKind']>(null);
    const [failure, setFailure] = useState<{ error: unknown } | null>(null);
    const busyUntil = useRef(-Infinity);
    const isMounted = useRef(false);

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    const share: ShareState['share'] = async (kind, createItem) => {
        if (clock.uptime() < busyUntil.current) return;
        busyUntil.current = Infinity;
        setFailure(null);
        setPendingKind(kind);
        try {
            const item = await createItem().finally(() => setPendingKind(null));
            // `sharing.share` may never settle, so the lock expires on its own.
            busyUntil.current = clock.uptime() + SHEET_OPEN_DELAY_MS;
            if (isMounted.current) await sharing.share(item, words);
        } catch (error) {
            setFailure({ error });
        }
        busyUntil.current = -Infinity;
    };

    return { share, pendingKind, hasFailed: failure !== null, error: failure?.error };
}
