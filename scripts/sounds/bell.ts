import { ramp, sine } from './synthesis';

/** A small brass bell, pitched so that its strong partials fall where a phone's speaker is loud. */
const NOMINAL_HERTZ = 1480;

/** `ratio` is to the nominal, `decay` the seconds to fall to 1/e, and `beat` the warble in hertz. */
const PARTIALS = [
    { ratio: 0.252, level: 0.05, decay: 1.4, beat: 0.7 }, // hum
    { ratio: 0.498, level: 0.14, decay: 1.1, beat: 1.1 }, // prime
    { ratio: 0.602, level: 0.22, decay: 0.9, beat: 1.6 }, // tierce
    { ratio: 0.761, level: 0.3, decay: 0.7, beat: 2.1 }, // quint
    { ratio: 1, level: 1, decay: 0.8, beat: 3.1 }, // nominal
    { ratio: 1.262, level: 0.28, decay: 0.3, beat: 4.3 },
    { ratio: 1.337, level: 0.2, decay: 0.18, beat: 5.9 },
    { ratio: 1.492, level: 0.62, decay: 0.52, beat: 3.8 }, // superquint
    { ratio: 1.814, level: 0.18, decay: 0.09, beat: 7.3 },
    { ratio: 2.061, level: 0.46, decay: 0.33, beat: 5.1 }, // octave nominal
    { ratio: 2.389, level: 0.16, decay: 0.04, beat: 8.9 },
    { ratio: 2.668, level: 0.26, decay: 0.17, beat: 6.7 },
    { ratio: 3.342, level: 0.14, decay: 0.07, beat: 9.7 },
    { ratio: 4.013, level: 0.08, decay: 0.03, beat: 11.3 },
] as const;

/** No bell is perfectly round, so each partial has a weaker twin, slightly off pitch, that beats against it. */
const TWIN_LEVEL = 0.22;
const ATTACK_SECONDS = 0.002;

/** Holds the strike down, as a compressor would, so that the ring after it can be louder. */
const compression = (time: number): number => 1 - 0.45 * Math.exp(-time / 0.2);

/** One stroke, at time 0. */
export function bellStroke(time: number): number {
    if (time < 0) return 0;
    const ringing = PARTIALS.reduce((sum, { ratio, level, decay, beat }, index) => {
        const hertz = NOMINAL_HERTZ * ratio;
        // Scattered phases keep the partials from peaking together, which would cost loudness.
        const phase = index ** 2;
        const pair = sine(hertz, time, phase) + TWIN_LEVEL * sine(hertz + beat, time, phase);
        return sum + level * Math.exp(-time / decay) * pair;
    }, 0);
    return ramp(time, ATTACK_SECONDS) * compression(time) * ringing;
}
