import {
    bySide,
    computeMatchStats,
    findPlayer,
    formatGoals,
    scoreOf,
    SIDES,
    type BySide,
    type Match,
    type PlayerStats,
    type TeamStats,
} from '@campana/rules';
import type { ProgressionColumn } from '../components/score/progressionColumns';
import type { Words } from '../i18n/words';
import { formatGoalSummary } from '../stats/playerSummary';
import { areScorersUnknown, EMPTY_LABELS, getPlayerLabels, getTotalLabels, type RowLabels } from '../stats/playerTables';

export interface LineupRow extends RowLabels {
    /** One cell per entry of `chukkerHeadings`. */
    readonly goalsByChukker: readonly string[];
    readonly goals: string;
}

export interface LineupContent {
    /** The columns of the player-by-chukker grid. Empty where none of the team's scorers is known. */
    readonly chukkerHeadings: readonly string[];
    readonly rows: readonly LineupRow[];
    readonly total: LineupRow;
}

export interface AwardContent {
    readonly name: string;
    /** "Los Aromos · 5 goals, 2 from penalties" */
    readonly detail: string;
}

/** Undefined for a substitute who did not play. */
const findPlayerStats = ({ players }: TeamStats, playerId: string): PlayerStats | undefined =>
    players.find(({ player }) => player.id === playerId);

const getPlayerGoals = (teamStats: TeamStats, playerId: string): number => findPlayerStats(teamStats, playerId)?.goals ?? 0;

/** Null where neither team has a player. */
export function buildLineups(
    match: Match,
    stats: BySide<TeamStats>,
    progression: readonly ProgressionColumn[],
    words: Words
): BySide<LineupContent> | null {
    if (SIDES.every((side) => match.teams[side].players.length === 0)) return null;
    const { t } = words;
    const score = scoreOf(match);
    const chukkerColumns = progression
        .filter(({ chukkerNumber }) => chukkerNumber > 0)
        .map((column) => ({ ...column, stats: computeMatchStats(match, column.chukkerNumber) }));

    return bySide((side) => {
        const { players } = match.teams[side];
        const { goals, unattributedGoals } = stats[side];
        const handicapStart = match.handicapStart[side];
        const hasScorers = goals > unattributedGoals;
        const gridColumns = hasScorers ? chukkerColumns : [];
        const buildGridCells = (getCount: (teamStats: TeamStats) => number): string[] =>
            gridColumns.map((column) => String(getCount(column.stats[side]) || ''));

        const rows = players.map((player) => ({
            ...getPlayerLabels(player, words),
            goalsByChukker: buildGridCells((teamStats) => getPlayerGoals(teamStats, player.id)),
            goals: areScorersUnknown(stats[side]) ? '—' : String(getPlayerGoals(stats[side], player.id)),
        }));
        if (hasScorers && unattributedGoals > 0) {
            rows.push({
                ...EMPTY_LABELS,
                note: t('record.otherGoals'),
                goalsByChukker: buildGridCells((teamStats) => teamStats.unattributedGoals),
                goals: String(unattributedGoals),
            });
        }
        if (handicapStart > 0) {
            rows.push({
                ...EMPTY_LABELS,
                note: t('record.start'),
                goalsByChukker: buildGridCells(() => 0),
                goals: formatGoals(handicapStart),
            });
        }
        const total = {
            ...getTotalLabels(players, words),
            goalsByChukker: gridColumns.map((column) => column.goals[side]),
            goals: formatGoals(score[side]),
        };
        return { chukkerHeadings: gridColumns.map(({ heading }) => heading), rows, total };
    });
}

export function buildAward(match: Match, stats: BySide<TeamStats>, words: Words): AwardContent | null {
    const player = findPlayer(match, match.playerOfMatchId);
    if (!player) return null;
    const playerStats = findPlayerStats(stats[player.side], player.id);
    const details = [match.teams[player.side].name, playerStats && formatGoalSummary(playerStats, words)];
    return { name: player.name, detail: details.filter(Boolean).join(' · ') };
}
