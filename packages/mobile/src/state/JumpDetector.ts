import type { Clock } from '../services/clock';

/** Less than this is the two clocks' rounding and drift, not someone setting the time. */
const SMALLEST_JUMP_MS = 250;

export interface TimeReading {
    readonly now: number;
    /** How far the device's time has been moved since the last reading that was taken. */
    readonly jumpMs: number;
}

/** Notices the device's time being changed, by comparing it with a clock that cannot be. */
export class JumpDetector {
    private readonly clock: Clock;
    private offset: number | null = null;

    constructor(clock: Clock) {
        this.clock = clock;
    }

    peek(): TimeReading & { readonly offset: number } {
        const now = this.clock.now();
        const offset = now - this.clock.uptime();
        const jumpMs = Math.round(offset - (this.offset ?? offset));
        return { now, offset, jumpMs: Math.abs(jumpMs) < SMALLEST_JUMP_MS ? 0 : jumpMs };
    }

    take(): TimeReading {
        const reading = this.peek();
        this.offset = reading.offset;
        return reading;
    }

    /** Uptime stops during sleep, so the two clocks say nothing about time spent in the background. */
    forget(): void {
        this.offset = null;
    }
}
