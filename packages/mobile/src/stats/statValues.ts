import { formatConversionRate, formatGoals, type Conversion, type Mode } from '@campana/rules';
import type { Words } from '../i18n/words';

const PRO_STAT_KEYS = [
    'goals',
    'fieldGoals',
    'penaltyGoals',
    'penalties',
    'foulsCommitted',
    'throwInsWon',
    'corners',
    'longestStreak',
] as const;

export type StatKey = (typeof PRO_STAT_KEYS)[number];

/** Referee Mode logs only goals, so its other counts would always be 0. */
export const STAT_KEYS: Readonly<Record<Mode, readonly StatKey[]>> = { pro: PRO_STAT_KEYS, referee: ['goals', 'longestStreak'] };

export type StatValue = number | Conversion;

/** "9", "9½", "2/3 · 67%", or "—" for a conversion with no attempts. */
export function formatStat(value: StatValue): string {
    if (typeof value === 'number') return formatGoals(value);
    const rate = formatConversionRate(value);
    return value.taken === 0 ? rate : `${value.converted}/${value.taken} · ${rate}`;
}

/** For a screen reader, which would read "2/3" as a fraction or a date. */
export function formatSpokenStat(value: StatValue, { t }: Words): string {
    if (typeof value === 'number') return formatGoals(value);
    const { converted, taken } = value;
    return taken === 0
        ? t('stats.noAttempts')
        : t('stats.conversionSpoken', { converted, taken, rate: formatConversionRate(value) });
}

/** The number that sizes a comparison bar: a count, or a conversion's rate. */
export function getMagnitude(value: StatValue): number {
    if (typeof value === 'number') return value;
    return value.taken === 0 ? 0 : value.converted / value.taken;
}
