import path from 'node:path';
import { WaveFile } from 'wavefile';
import { bellStroke } from './bell';
import { ramp, render, SAMPLE_RATE, sine, type Shape, type Signal } from './synthesis';

export const SOUNDS_FOLDER = path.join(__dirname, '../../packages/mobile/assets/sounds');

const BEEP_HERTZ = 2093;
const SECOND_STROKE_SECONDS = 0.45;

const beep: Signal = (time) => ramp(time, 0.004) * sine(BEEP_HERTZ, time);

/** The clapper damps the first stroke as it lands again, so that the second stands out. */
const twoStrokes: Signal = (time) =>
    bellStroke(time) * (1 - 0.75 * ramp(time - SECOND_STROKE_SECONDS + 0.06, 0.06)) + bellStroke(time - SECOND_STROKE_SECONDS);

function wav(signal: Signal, shape: Shape): Uint8Array {
    const file = new WaveFile();
    file.fromScratch(1, SAMPLE_RATE, '16', render(signal, shape));
    return file.toBuffer();
}

/** The contents of each sound file, by name. Uncompressed, since MP3 and AAC begin with silence. */
export function soundFiles(): Record<string, Uint8Array> {
    return {
        'beep.wav': wav(beep, { seconds: 0.13, fadeOutSeconds: 0.03 }),
        'first_bell.wav': wav(bellStroke, { seconds: 1.7, fadeOutSeconds: 0.7 }),
        'final_bell.wav': wav(twoStrokes, { seconds: SECOND_STROKE_SECONDS + 1.7, fadeOutSeconds: 0.7 }),
    };
}
