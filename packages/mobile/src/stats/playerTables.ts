import {
    bySide,
    formatConversionRate,
    formatGoals,
    teamHandicap,
    type BySide,
    type Match,
    type Player,
    type PlayStats,
    type TeamStats,
} from '@campana/rules';
import type { Words } from '../i18n/words';
import { formatSpokenStat, formatStat, STAT_KEYS, type StatKey } from './statValues';

export interface PlayerColumn {
    readonly key: StatKey;
    readonly label: string;
    readonly heading: string;
    readonly abbreviation: string;
}

export interface RowLabels {
    readonly position: string;
    readonly name: string;
    /** Secondary text after `name`, or instead of it. */
    readonly note: string;
    readonly handicap: string;
}

export interface PlayerTableRow extends RowLabels {
    readonly key: string;
    /** An `adjustment` holds goals that belong to no player, so that the goals column sums to the `total`. */
    readonly kind: 'player' | 'adjustment' | 'total';
    /** One value per column. */
    readonly values: readonly string[];
    /** "Penalty 2: 1/1 (100%) · Penalty 4: 1/2 (50%)". Empty with no attempts. */
    readonly penaltyDetail: string;
    readonly spoken: string;
}

export interface PlayerTables {
    readonly columns: readonly PlayerColumn[];
    readonly rows: BySide<readonly PlayerTableRow[]>;
}

export const EMPTY_LABELS: RowLabels = { position: '', name: '', note: '', handicap: '' };

const formatHandicap = (handicap: number | null): string => (handicap === null ? '—' : String(handicap).replace('-', '−'));

export const getPlayerLabels = ({ position, name, handicap }: Player, { t }: Words): RowLabels => ({
    position: String(position ?? ''),
    name,
    note: position === null ? t('polo.substitute') : '',
    handicap: formatHandicap(handicap),
});

export const getTotalLabels = (players: readonly Player[], { t }: Words): RowLabels => ({
    ...EMPTY_LABELS,
    name: t('record.team'),
    handicap: formatHandicap(teamHandicap(players).total),
});

/** True if the team scored but no goal names a player. A 0 beside each player would then be misleading. */
export const areScorersUnknown = ({ goals, unattributedGoals }: TeamStats): boolean => goals > 0 && goals === unattributedGoals;

const formatPenaltyDetail = ({ penaltiesByType }: PlayStats, { t }: Words): string =>
    penaltiesByType
        .map((type) => `${t(`polo.penalty.${type.penalty}`)}: ${type.converted}/${type.taken}\u00A0(${formatConversionRate(type)})`)
        .join(' · ');

function formatSpokenRow(name: string, stats: PlayStats, columns: readonly PlayerColumn[], words: Words): string {
    const figures = columns.map(({ key, label }) => `${label}: ${formatSpokenStat(stats[key], words)}`);
    const penaltyTypes = stats.penaltiesByType.map(
        (type) => `${words.t(`polo.penalty.${type.penalty}`)}: ${formatSpokenStat(type, words)}`
    );
    return [name, ...figures, ...penaltyTypes].join('. ');
}

/** Each team's players, for the screen, the picture and the PDF. Pass `chukkerNumber` if `stats` cover one chukker. */
export function buildPlayerTables(match: Match, stats: BySide<TeamStats>, words: Words, chukkerNumber?: number): PlayerTables {
    const { t } = words;
    const columns = STAT_KEYS[match.mode].map((key) => ({
        key,
        label: t(`stats.labels.${key}`),
        heading: t(`stats.headings.${key}`),
        abbreviation: t(`stats.abbreviations.${key}`),
    }));

    const buildAdjustmentRow = (note: string, goals: number): PlayerTableRow => ({
        ...EMPTY_LABELS,
        key: note,
        kind: 'adjustment',
        note,
        values: columns.map(({ key }) => (key === 'goals' ? formatGoals(goals) : '')),
        penaltyDetail: '',
        spoken: `${note}: ${formatGoals(goals)}`,
    });

    const rows = bySide((side) => {
        const team = match.teams[side];
        const { players, unattributedGoals, goals } = stats[side];
        const handicapStart = chukkerNumber === undefined ? match.handicapStart[side] : 0;
        const totals = { ...stats[side], goals: goals + handicapStart };
        const hasFigures = match.mode === 'pro' || !areScorersUnknown(stats[side]);

        const teamRows = players.map((playerStats): PlayerTableRow => ({
            ...getPlayerLabels(playerStats.player, words),
            key: playerStats.player.id,
            kind: 'player',
            values: columns.map(({ key }) => (hasFigures ? formatStat(playerStats[key]) : '—')),
            penaltyDetail: formatPenaltyDetail(playerStats, words),
            spoken: hasFigures ? formatSpokenRow(playerStats.player.name, playerStats, columns, words) : playerStats.player.name,
        }));
        if (unattributedGoals > 0) teamRows.push(buildAdjustmentRow(t('record.otherGoals'), unattributedGoals));
        if (handicapStart > 0) teamRows.push(buildAdjustmentRow(t('record.start'), handicapStart));
        teamRows.push({
            ...getTotalLabels(team.players, words),
            key: 'total',
            kind: 'total',
            values: columns.map(({ key }) => formatStat(totals[key])),
            penaltyDetail: '',
            spoken: formatSpokenRow(team.name, totals, columns, words),
        });
        return teamRows;
    });
    return { columns, rows };
}
