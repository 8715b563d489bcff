import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import { useWords } from '../../state/settings';

/** How long the share sheet may take to cover the buttons. */
const SHEET_OPENS_IN_MS = 1000;

interface Share {
    /** Makes a file and opens the share sheet on it, unless that is already under way. */
    readonly share: (kind: SharedFile['kind'], makeFile: () => Promise<SharedFile>) => Promise<void>;
    readonly making: SharedFile['kind'] | null;
    readonly hasFailed: boolean;
}

export function useShare(): Share {
    const { sharing, clock } = useServices();
    const words = useWords();
    const [making, setMaking] = useState<Share['making']>(null);
    const [hasFailed, setHasFailed] = useState(false);
    const busyUntil = useRef(-Infinity);
    const isMounted = useRef(false);

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    const share: Share['share'] = async (kind, makeFile) => {
        if (clock.uptime() < busyUntil.current) return;
        busyUntil.current = Infinity;
        setHasFailed(false);
        setMaking(kind);
        try {
            const file = await makeFile().finally(() => setMaking(null));
            // A share may never settle, so the next tap cannot wait for that.
            busyUntil.current = clock.uptime() + SHEET_OPENS_IN_MS;
            if (isMounted.current) await sharing.share(file, words);
        } catch {
            setHasFailed(true);
        }
        busyUntil.current = -Infinity;
    };

    return { share, making, hasFailed };
}
