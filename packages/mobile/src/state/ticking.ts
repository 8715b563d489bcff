import { readClock, readStoppage, type Chukker, type ClockReading } from '@campana/rules';
import { useCallback, useEffect, useReducer } from 'react';
import type { ClockState } from './clockState';
import { useCore } from './core';

interface Passing {
    /** Null for a reading that time will not change, which then needs no timer. */
    readonly changesInMs: number | null;
}

/** Redraws the calling component, and only it, each time its reading changes. `read` must be memoised. */
export function useTicking<T extends Passing>(read: (now: number) => T): T {
    const { timekeeper } = useCore();
    const [, redraw] = useReducer((draws: number) => draws + 1, 0);
    const drawnAt = timekeeper.now();
    const reading = read(drawnAt);
    const changesAt = reading.changesInMs === null ? null : drawnAt + reading.changesInMs;

    useEffect(() => {
        if (changesAt === null) return undefined;
        let timer = setTimeout(function onChange() {
            const { changesInMs } = read(timekeeper.tick());
            // A timer can fire a moment early, and then the redraw alone would not set the next one.
            if (changesInMs !== null) timer = setTimeout(onChange, changesInMs);
            redraw();
        }, changesAt - timekeeper.now());
        return () => clearTimeout(timer);
    }, [timekeeper, read, changesAt]);

    return reading;
}

export const useClockReading = ({ chukker, bells }: ClockState): ClockReading =>
    useTicking(useCallback((now) => readClock(chukker, bells, now), [chukker, bells]));

/** Whole seconds since the chukker was paused or ended. */
export const useStoppedSeconds = (chukker: Chukker): number =>
    useTicking(useCallback((now) => readStoppage(chukker, now), [chukker])).seconds;

/** True from `since` until `durationMs` later. */
export function useIsWithin(since: number | null, durationMs: number): boolean {
    const read = useCallback(
        (now: number): Passing => ({
            changesInMs: since !== null && now >= since && now < since + durationMs ? since + durationMs - now : null,
        }),
        [since, durationMs]
    );
    return useTicking(read).changesInMs !== null;
}
