import {
    bySide,
    hasHandicapStart,
    leaderOf,
    PENALTIES,
    progressionOf,
    scoreOf,
    SIDES,
    type BySide,
    type Conversion,
    type Match,
    type Team,
    type TeamStats,
} from '@campana/rules';
import type { Words } from '../i18n/words';
import { formatSpokenStat, formatStat, getMagnitude, type StatKey, type StatValue } from './statValues';

export interface ComparisonRow {
    readonly key: string;
    readonly label: string;
    readonly values: BySide<string>;
    /** Each side's fraction of the bar; both are 0 when neither side has a count. */
    readonly shares: BySide<number>;
    /** True for a breakdown of the preceding main row. It has no bar. */
    readonly isDetail: boolean;
    readonly spoken: string;
}

/** The record prints the two groups as columns; the screen lists one after the other. */
export interface TeamComparison {
    readonly scoring: readonly ComparisonRow[];
    readonly play: readonly ComparisonRow[];
}

export interface Metric {
    readonly key: string;
    readonly label: string;
    readonly values: BySide<StatValue>;
    readonly isDetail?: boolean;
}

const NO_ATTEMPTS: Conversion = { taken: 0, converted: 0 };

export function buildComparisonRow(
    { key, label, values, isDetail = false }: Metric,
    teams: BySide<Pick<Team, 'name'>>,
    words: Words
): ComparisonRow {
    const totalMagnitude = getMagnitude(values.A) + getMagnitude(values.B);
    const spokenValues = SIDES.map((side) => `${teams[side].name} ${formatSpokenStat(values[side], words)}`);
    return {
        key,
        label,
        values: bySide((side) => formatStat(values[side])),
        shares: bySide((side) => (totalMagnitude === 0 ? 0 : getMagnitude(values[side]) / totalMagnitude)),
        isDetail,
        spoken: `${label}: ${spokenValues.join('; ')}`,
    };
}

/** One metric per penalty type that either team attempted. */
export const getPenaltyTypeMetrics = (stats: BySide<Pick<TeamStats, 'penaltiesByType'>>, { t }: Words): Metric[] =>
    PENALTIES.map((penalty) => ({
        key: penalty,
        label: t(`polo.penalty.${penalty}`),
        values: bySide((side) => stats[side].penaltiesByType.find((type) => type.penalty === penalty) ?? NO_ATTEMPTS),
        isDetail: true,
    })).filter(({ values }) => values.A.taken + values.B.taken > 0);

const getHandicapMetrics = (match: Match, { t }: Words): Metric[] => [
    { key: 'handicapStart', label: t('record.start'), values: match.handicapStart },
    { key: 'score', label: t('polo.progression.score'), values: scoreOf(match) },
];

function getChukkersWonMetric(match: Match, { t }: Words): Metric {
    const finishedSteps = progressionOf(match).filter(({ isFinished }) => isFinished);
    const values = bySide((side) => finishedSteps.filter(({ goals }) => leaderOf(goals) === side).length);
    return { key: 'chukkersWon', label: t('stats.chukkersWon'), values };
}

/** The teams side by side, for the screen, the picture and the PDF. Pass `chukkerNumber` if `stats` cover one chukker. */
export function buildTeamComparison(match: Match, stats: BySide<TeamStats>, words: Words, chukkerNumber?: number): TeamComparison {
    const { t } = words;
    const getMetric = (key: StatKey): Metric => ({
        key,
        label: t(`stats.labels.${key}`),
        values: bySide((side) => stats[side][key]),
    });
    const getDetailMetric = (key: StatKey): Metric => ({ ...getMetric(key), isDetail: true });
    const buildRows = (metrics: readonly Metric[]): ComparisonRow[] =>
        metrics.map((metric) => buildComparisonRow(metric, match.teams, words));

    const isWholeMatch = chukkerNumber === undefined;
    const handicapMetrics = isWholeMatch && hasHandicapStart(match) ? getHandicapMetrics(match, words) : [];
    const momentumMetrics = [getMetric('longestStreak'), ...(isWholeMatch ? [getChukkersWonMetric(match, words)] : [])];
    if (match.mode === 'referee') {
        return { scoring: buildRows([getMetric('goals'), ...handicapMetrics]), play: buildRows(momentumMetrics) };
    }

    const goalMetrics = [getMetric('goals'), getDetailMetric('fieldGoals'), getDetailMetric('penaltyGoals')];
    const penaltyMetrics = [getMetric('penalties'), ...getPenaltyTypeMetrics(stats, words)];
    return {
        scoring: buildRows([...goalMetrics, ...handicapMetrics, ...penaltyMetrics]),
        play: buildRows([getMetric('foulsCommitted'), getMetric('throwInsWon'), getMetric('corners'), ...momentumMetrics]),
    };
}
