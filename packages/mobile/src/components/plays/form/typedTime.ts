import { parseTypedNumber, SECOND_MS, type Stamp } from '@campana/rules';

export const TIME_FIELDS = ['chukker', 'minutes', 'seconds'] as const;
export type TypedTime = Readonly<Record<(typeof TIME_FIELDS)[number], string>>;

export function typedTimeOf({ chukkerNumber, clockMs }: Stamp): TypedTime {
    const seconds = Math.floor(clockMs / SECOND_MS);
    return {
        chukker: String(chukkerNumber),
        minutes: String(Math.floor(seconds / 60)),
        seconds: String(seconds % 60).padStart(2, '0'),
    };
}

function wholeNumber(text: string): number | null {
    const value = text.trim() === '' ? 0 : parseTypedNumber(text);
    return value !== null && Number.isInteger(value) && value >= 0 ? value : null;
}

/** Null unless the fields hold a time. Left in the same second, `original` keeps its milliseconds, and so its place in the order. */
export function typedStamp(time: TypedTime, original?: Stamp): Stamp | null {
    const chukkerNumber = wholeNumber(time.chukker);
    const minutes = wholeNumber(time.minutes);
    const seconds = wholeNumber(time.seconds);
    const isBlank = (time.minutes + time.seconds).trim() === '';
    if (isBlank || chukkerNumber === null || minutes === null || seconds === null || seconds > 59) return null;
    const second = minutes * 60 + seconds;
    return {
        chukkerNumber,
        clockMs: original && Math.floor(original.clockMs / SECOND_MS) === second ? original.clockMs : second * SECOND_MS,
    };
}
