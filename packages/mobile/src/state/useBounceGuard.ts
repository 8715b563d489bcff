import { useCallback, useState } from 'react';
import { useCore } from './core';
import { useIsWithin } from './ticking';

const BOUNCE_MS = 300;

interface BounceGuard {
    /** True for `BOUNCE_MS` after `startGuard`. A tap in that time is treated as accidental. */
    readonly isGuarded: boolean;
    readonly startGuard: () => void;
}

export function useBounceGuard(): BounceGuard {
    const { timekeeper } = useCore();
    const [startedAt, setStartedAt] = useState<number | null>(null);
    const startGuard = useCallback(() => setStartedAt(timekeeper.now()), [timekeeper]);
    return { isGuarded: useIsWithin(startedAt, BOUNCE_MS), startGuard };
}
