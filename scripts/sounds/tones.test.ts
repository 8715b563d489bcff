import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE } from './synthesis';
import { soundFiles, SOUNDS_FOLDER } from './tones';

const generated = soundFiles();
const MS = SAMPLE_RATE / 1000;

const peak = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const energy = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);
const frames = (samples, size) =>
    Array.from({ length: Math.floor(samples.length / size) }, (_, index) => samples.slice(index * size, (index + 1) * size));

/** The energy in one bin of a frame's Fourier transform, by Goertzel's method. */
function energyAt(frame, hertz) {
    const factor = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
    const [last, before] = frame.reduce(([one, two], sample) => [sample + factor * one - two, one], [0, 0]);
    return (2 * (last ** 2 + before ** 2 - factor * last * before)) / frame.length;
}

describe.each([
    { name: 'beep.wav', strokes: 1, longestMs: 200 },
    { name: 'first_bell.wav', strokes: 1, longestMs: 2000 },
    { name: 'final_bell.wav', strokes: 2, longestMs: 2500 },
])('$name', ({ name, strokes, longestMs }) => {
    const bytes = readFileSync(path.join(SOUNDS_FOLDER, name));
    const file = new WaveFile(bytes);
    const samples = Array.from(file.getSamples(), (sample) => sample / 0x8000);

    it('is what `npm run sounds` makes', () => {
        expect(bytes.equals(generated[name])).toBe(true);
    });

    it('is short and mono', () => {
        expect(file.fmt).toMatchObject({ numChannels: 1, sampleRate: SAMPLE_RATE, bitsPerSample: 16 });
        expect(samples.length / MS).toBeLessThan(longestMs);
    });

    it('peaks near full scale without clipping', () => {
        expect(peak(samples)).toBeGreaterThan(0.89);
        expect(peak(samples)).toBeLessThan(0.99);
    });

    it('is loud within 5 ms', () => {
        expect(peak(samples.slice(0, 5 * MS))).toBeGreaterThan(0.5);
    });

    it('starts and ends without a click', () => {
        expect(peak(samples.slice(0, 3))).toBeLessThan(0.01);
        expect(peak(samples.slice(-MS))).toBeLessThan(0.01);
    });

    it("has nine tenths of its energy from 1 to 4 kHz, where a phone's speaker is loud", () => {
        const bins = Array.from({ length: 31 }, (_, index) => 1000 + 100 * index);
        const inBand = frames(samples, 10 * MS).flatMap((frame) => bins.map((hertz) => energyAt(frame, hertz)));
        const share = inBand.reduce((sum, part) => sum + part) / energy(samples);
        expect(share).toBeGreaterThan(0.9);
        expect(share).toBeLessThanOrEqual(1);
    });

    it(`has ${strokes} clear onset(s)`, () => {
        const levels = frames(samples, 25 * MS).map(energy);
        expect(levels.filter((level, index) => level > 4 * (levels[index - 1] ?? 0))).toHaveLength(strokes);
    });
});
