import type { Language } from '../db/settings';

const STYLES = {
    short: { day: 'numeric', month: 'short' },
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    long: { day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es' };

// Making a formatter is slow on Hermes, and a list formats a date a row.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** The local calendar day of an instant, as YYYY-MM-DD. */
export const dayOf = (date: Date): string =>
    [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0')).join('-');

/** Local noon, which is on that day in every time zone and whatever the clocks do that night. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

export function formatDay(day: string, language: Language, style: keyof typeof STYLES): string {
    const formatter = (formatters[language + style] ??= new Intl.DateTimeFormat(LOCALES[language], {
        ...STYLES[style],
        timeZone: 'UTC',
    }));
    return formatter.format(new Date(`${day}T12:00:00Z`));
}
