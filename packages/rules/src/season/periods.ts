import { groupItems } from './collections';

interface Dated {
    /** YYYY-MM-DD. */
    readonly date: string;
}

export interface Period<T> {
    /** "2026", or "2026–27" for an edition that crosses New Year. */
    readonly label: string;
    readonly matches: readonly T[];
}

/** Consecutive matches with no gap longer than `MAX_GAP_DAYS`. */
interface Sequence<T> {
    firstDate: string;
    readonly lastDate: string;
    readonly matches: T[];
}

const DAY_MS = 86_400_000;
const MAX_GAP_DAYS = 62;
const MAX_EDITION_DAYS = 365;

const getYear = (date: string): string => date.slice(0, 4);
const countDays = (fromDate: string, toDate: string): number => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** One period per calendar year, in the order of `matches`. */
export const splitIntoYears = <T extends Dated>(matches: readonly T[]): Period<T>[] =>
    [...groupItems(matches, ({ date }) => getYear(date))].map(([label, group]) => ({ label, matches: group }));

function findSequences<T extends Dated>(matches: readonly T[]): Sequence<T>[] {
    const sequences: Sequence<T>[] = [];
    for (const match of matches) {
        const sequence = sequences.at(-1);
        if (sequence && countDays(match.date, sequence.firstDate) <= MAX_GAP_DAYS) {
            sequence.matches.push(match);
            sequence.firstDate = match.date;
        } else {
            sequences.push({ firstDate: match.date, lastDate: match.date, matches: [match] });
        }
    }
    return sequences;
}

function getEditionLabel({ date }: Dated, { firstDate, lastDate }: Sequence<Dated>): string {
    const spansTwoYears = getYear(firstDate) !== getYear(lastDate) && countDays(firstDate, lastDate) < MAX_EDITION_DAYS;
    return spansTwoYears ? `${getYear(firstDate)}–${getYear(lastDate).slice(2)}` : getYear(date);
}

/**
 * A tournament's editions: calendar years, except that a sequence of matches across New Year stays together.
 * A competition that runs for a year or more without a break is split by calendar year. `matches` must be newest first.
 */
export function splitIntoEditions<T extends Dated>(matches: readonly T[]): Period<T>[] {
    const entries = findSequences(matches).flatMap((sequence) =>
        sequence.matches.map((match) => ({ match, label: getEditionLabel(match, sequence) }))
    );
    return [...groupItems(entries, ({ label }) => label)].map(([label, group]) => ({
        label,
        matches: group.map(({ match }) => match),
    }));
}
