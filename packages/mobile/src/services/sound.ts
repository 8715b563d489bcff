import type { Tone } from '@campana/rules';

/** No call throws: a sound that fails must never disturb the clock. */
export interface Sound {
    /** Loads the tones, silently, so that the first cue is not late. Safe to repeat. */
    prepare(): void;
    play(tone: Tone): void;
    /** Called on leaving the foreground, so that no half-played bell resumes later. */
    release(): void;
}
