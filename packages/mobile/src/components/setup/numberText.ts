import { formatClock, isInRange, parseTypedNumber, RANGES } from '@campana/rules';
import type { Words } from '../../i18n/words';

export const CLOCK_NUMBERS = ['chukkerCount', 'chukkerSeconds', 'graceSeconds', 'intervalSeconds'] as const;

export type ClockNumber = (typeof CLOCK_NUMBERS)[number];
export type NumberName = ClockNumber | 'beepSeconds';

interface NumberKind {
    /** What it is typed in. Minutes are stored as seconds. */
    readonly unit: 'count' | 'minutes' | 'seconds';
    /** How far a tap moves it, where the range's own step would take too many taps. */
    readonly stride?: number;
    readonly testID: string;
}

export const NUMBERS: Record<NumberName, NumberKind> = {
    chukkerCount: { unit: 'count', testID: 'chukker-count' },
    chukkerSeconds: { unit: 'minutes', testID: 'chukker-length' },
    graceSeconds: { unit: 'seconds', stride: 5, testID: 'grace-length' },
    intervalSeconds: { unit: 'minutes', testID: 'interval-length' },
    beepSeconds: { unit: 'seconds', testID: 'beep-seconds' },
};

function secondsInMinutes(text: string): number | null {
    const onClock = /^\s*(\d+)\s*:\s*([0-5]\d)\s*$/.exec(text);
    if (onClock) return Number(onClock[1]) * 60 + Number(onClock[2]);
    const minutes = parseTypedNumber(text);
    return minutes === null ? null : minutes * 60;
}

function parse(name: NumberName, text: string): number | null {
    const { unit } = NUMBERS[name];
    if (unit === 'minutes') return secondsInMinutes(text.trim().replace(/(m|mins?|minut[eo]s?|['’])$/i, ''));
    return parseTypedNumber(unit === 'seconds' ? text.trim().replace(/(s|se[cg]s?|seconds?|segundos?)$/i, '') : text);
}

/** The value to store, or null where the text is not one that the rules allow. */
export function readNumber(name: NumberName, text: string): number | null {
    const value = parse(name, text);
    return value !== null && isInRange(value, RANGES[name]) ? value : null;
}

export function writeNumber(name: NumberName, value: number): string {
    if (NUMBERS[name].unit !== 'minutes') return String(value);
    return value % 60 === 0 ? String(value / 60) : formatClock(value * 1000);
}

/** The text one tap down or up, which is always valid. Null at that end of the range. */
export function stepNumber(name: NumberName, text: string, direction: -1 | 1): string | null {
    const { min, max, step } = RANGES[name];
    const { stride = step } = NUMBERS[name];
    const value = parse(name, text);
    if (value === null) return writeNumber(name, min);
    if (direction > 0 ? value >= max : value <= min) return null;
    const strides = (direction > 0 ? Math.floor : Math.ceil)(value / stride) + direction;
    return writeNumber(name, Math.min(Math.max(strides * stride, min), max));
}

export function numberError(name: NumberName, text: string, { t }: Words): string | undefined {
    if (readNumber(name, text) !== null) return undefined;
    const { min, max } = RANGES[name];
    return t(`setup.outOfRange.${NUMBERS[name].unit}`, { min: writeNumber(name, min), max: writeNumber(name, max) });
}
