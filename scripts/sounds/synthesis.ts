/** Carries up to 8 kHz, well above the highest partial. */
export const SAMPLE_RATE = 16_000;

/** Leaves room for the peaks between samples, which appear when a phone resamples. */
const PEAK = 0.92;

/** Sound pressure at a time in seconds. */
export type Signal = (time: number) => number;

export interface Shape {
    readonly seconds: number;
    readonly fadeOutSeconds: number;
}

export function sine(hertz: number, time: number, phase = 0): number {
    return Math.sin(2 * Math.PI * hertz * time + phase);
}

/** Rises smoothly from 0 to 1 over `seconds`. An abrupt edge would be heard as a click. */
export function ramp(time: number, seconds: number): number {
    return Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, time / seconds))) ** 2;
}

/** 16-bit samples of a signal, faded to silence and brought near full scale. */
export function render(signal: Signal, { seconds, fadeOutSeconds }: Shape): Int16Array {
    const samples = Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
        const time = index / SAMPLE_RATE;
        return signal(time) * ramp(seconds - time, fadeOutSeconds);
    });
    const loudest = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
    return Int16Array.from(samples, (sample) => Math.round((sample / loudest) * PEAK * 0x7fff));
}
