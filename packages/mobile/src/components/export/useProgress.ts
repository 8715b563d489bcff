import { useState } from 'react';
import type { ProgressListener } from '../../db/store';

interface ProgressState {
    /** An integer, so that a task causes at most 100 renders. Null while no task runs. */
    readonly percent: number | null;
    readonly trackProgress: <T>(task: (onProgress: ProgressListener) => Promise<T>) => Promise<T>;
}

export function useProgress(): ProgressState {
    const [percent, setPercent] = useState<number | null>(null);
    const trackProgress: ProgressState['trackProgress'] = (task) => {
        setPercent(0);
        return task((fraction) => setPercent(Math.floor(100 * fraction))).finally(() => setPercent(null));
    };
    return { percent, trackProgress };
}
