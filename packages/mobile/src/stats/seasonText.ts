import { formatGoals, type MatchDigest, type TeamTotals } from '@campana/rules';
import { formatDay } from '../i18n/dates';
import type { Words } from '../i18n/words';

/** "+3", "0" or "−1½". */
export function formatGoalDifference(difference: number): string {
    if (difference === 0) return '0';
    return `${difference > 0 ? '+' : '−'}${formatGoals(Math.abs(difference))}`;
}

export const formatTotal = (totals: TeamTotals, key: keyof TeamTotals): string =>
    key === 'goalDifference' ? formatGoalDifference(totals[key]) : formatGoals(totals[key]);

/** "27 Dec 2026 – 4 Jan 2027". `matches` must be newest first. */
export function formatDateRange(matches: readonly MatchDigest[], { language }: Words): string {
    const dates = [matches.at(-1), matches[0]].flatMap((match) => match?.date ?? []);
    return [...new Set(dates)].map((date) => formatDay(date, language, 'medium')).join(' – ');
}
