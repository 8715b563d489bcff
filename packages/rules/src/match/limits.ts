import type { ClockSettings } from './types';

export interface Range {
    readonly min: number;
    readonly max: number;
    readonly step: number;
}

export const RANGES = {
    chukkerCount: { min: 1, max: 8, step: 1 },
    chukkerSeconds: { min: 60, max: 900, step: 30 },
    graceSeconds: { min: 0, max: 60, step: 1 },
    intervalSeconds: { min: 0, max: 900, step: 30 },
    beepSeconds: { min: 0, max: 30, step: 1 },
    handicap: { min: -2, max: 10, step: 1 },
    // The widest gap there can be: 48 goals of handicap over 8 chukkers.
    handicapStart: { min: 0, max: 64, step: 0.5 },
} as const satisfies Record<string, Range>;

export const LIMITS = {
    nameLength: 60,
    noteLength: 500,
    observationsLength: 5000,
    substitutes: 8,
    plays: 2000,
} as const;

export const DEFAULT_CLOCK: ClockSettings = {
    chukkerCount: 6,
    chukkerSeconds: 420,
    graceSeconds: 30,
    intervalSeconds: 180,
    lastChukkerGrace: 'ifTied',
};

export const isInRange = (value: number, { min, max, step }: Range): boolean =>
    value >= min && value <= max && Number.isInteger(value / step);
