import { bySide, formatGoals, formatScore, type ChukkerTotals, type Team, type TeamSeason } from '@campana/rules';
import type { Momentum, MomentumBar } from '../components/momentum/momentumBars';
import type { Words } from '../i18n/words';
import type { FigureColumn, FigureRow, FigureTableContent } from './figureTable';
import { formatGoalDifference } from './seasonText';
import { formatSpokenStat, type StatValue } from './statValues';
import { buildComparisonRow, getPenaltyTypeMetrics, type ComparisonRow, type Metric } from './teamComparison';

const PRO_COLUMN_KEYS = ['penalties', 'foulsCommitted', 'throwInsWon'] as const;
/** A larger total does not fit under a bar on a narrow phone. */
const MAX_PRINTED_GOALS = 99;

/** The team as side A, and all its opponents together as side B. */
export const buildSides = (team: Pick<Team, 'name' | 'colorHex'>, opponentColor: string, { t }: Words): Momentum['teams'] => ({
    A: team,
    B: { name: t('season.team.opponents'), colorHex: opponentColor },
});

export function buildChukkerBars(chukkers: readonly ChukkerTotals[], { t }: Words): MomentumBar[] {
    const showsScores = chukkers.every(({ goalsFor, goalsAgainst }) => Math.max(goalsFor, goalsAgainst) <= MAX_PRINTED_GOALS);
    return chukkers.map(({ chukkerNumber, matchCount, goalsFor, goalsAgainst }, index) => ({
        chukkerNumber: index + 1,
        heading: chukkerNumber === null ? t('season.team.extraHeading') : `C${chukkerNumber}`,
        difference: goalsFor - goalsAgainst,
        valueLabel: formatGoalDifference(goalsFor - goalsAgainst),
        score: showsScores ? formatScore({ A: goalsFor, B: goalsAgainst }) : '',
        isFinished: true,
        spoken: t('season.team.chukkerDetail', {
            chukker: chukkerNumber === null ? t('season.team.extraChukkers') : t('polo.chukker', { number: chukkerNumber }),
            goalsFor,
            goalsAgainst,
            matches: t('season.matchCount', { count: matchCount }),
        }),
    }));
}

export function buildProComparison(season: TeamSeason, sides: Momentum['teams'], words: Words): ComparisonRow[] {
    const stats = { A: season.proStats, B: season.opponentProStats };
    const getMetric = (key: Exclude<keyof TeamSeason['proStats'], 'penaltiesByType'>): Metric => ({
        key,
        label: words.t(`stats.labels.${key}`),
        values: bySide((side) => stats[side][key]),
    });
    const countMetrics = (['fieldGoals', 'penaltyGoals', 'foulsCommitted', 'throwInsWon', 'corners'] as const).map(getMetric);
    const metrics = [getMetric('penalties'), ...getPenaltyTypeMetrics(stats, words), ...countMetrics];
    return metrics.map((metric) => buildComparisonRow(metric, sides, words));
}

function formatCell(value: StatValue | null): string {
    if (typeof value === 'number') return String(value);
    return value?.taken ? `${value.converted}/${value.taken}` : '—';
}

/** The players' rows, then the goals that belong to no player, so that the goals column sums to `goalsFor`. */
export function buildSquadTable(season: TeamSeason, words: Words): FigureTableContent {
    const { t } = words;
    const proKeys = season.proMatchCount > 0 ? PRO_COLUMN_KEYS : [];
    const columns: FigureColumn[] = [
        { label: t('season.totals.played'), abbreviation: t('season.abbreviations.played') },
        { label: t('stats.labels.goals'), abbreviation: t('stats.abbreviations.goals'), isEmphasized: true },
        ...proKeys.map((key) => ({ label: t(`stats.labels.${key}`), abbreviation: t(`stats.abbreviations.${key}`) })),
    ];
    const playerRows = season.players.map(({ key, name, played, goals, proMatchCount, proStats }): FigureRow => {
        const values = [played, goals, ...proKeys.map((proKey) => (proMatchCount > 0 ? proStats[proKey] : null))];
        return {
            key,
            name,
            values: values.map(formatCell),
            spokenValues: values.map((value) => (value === null ? '' : formatSpokenStat(value, words))),
        };
    });
    const adjustmentRows = [
        { name: t('record.otherGoals'), goals: season.unattributedGoals },
        { name: t('record.start'), goals: season.handicapGoals },
    ]
        .filter(({ goals }) => goals > 0)
        .map(({ name, goals }) => ({
            key: name,
            name,
            isAdjustment: true,
            values: ['', formatGoals(goals), ...proKeys.map(() => '')],
        }));
    return { nameHeading: t('season.player'), columns, rows: [...playerRows, ...adjustmentRows] };
}
