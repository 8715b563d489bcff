export interface Clock {
    /** The device's time in epoch milliseconds. It passes during sleep, and can be changed. */
    now(): number;
    /** Milliseconds that nobody can change, but that stop during sleep. */
    uptime(): number;
}

export const deviceClock: Clock = {
    now: () => Date.now(),
    uptime: () => performance.now(),
};
