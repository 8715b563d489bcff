import { computeMatchStats, SIDES, type Match } from '@campana/rules';
import { areScorersUnknown } from '../stats/playerTables';
import type { CsvTable } from './csvTable';
import type { CsvRow } from './formatCsv';

/** A figure that was not recorded is an empty cell, so that it does not lower an average. */
function buildPlayerRows(match: Match): CsvRow[] {
    const teamStats = computeMatchStats(match);
    const isPro = match.mode === 'pro';
    return SIDES.flatMap((side) => {
        const hasGoalFigures = isPro || !areScorersUnknown(teamStats[side]);
        return teamStats[side].players.map(({ player, ...stats }) => {
            const goalFigures = [stats.goals, stats.longestStreak];
            const proFigures = [
                stats.fieldGoals,
                stats.penaltyGoals,
                stats.penalties.taken,
                stats.penalties.converted,
                stats.foulsCommitted,
                stats.throwInsWon,
                stats.corners,
            ];
            return [
                match.teams[side].name,
                player.name,
                player.position,
                player.handicap,
                ...goalFigures.map((figure) => (hasGoalFigures ? figure : null)),
                ...proFigures.map((figure) => (isPro ? figure : null)),
            ];
        });
    });
}

export const playersTable: CsvTable = {
    headings: [
        'csv.headings.team',
        'csv.headings.player',
        'csv.headings.position',
        'csv.headings.handicap',
        'stats.labels.goals',
        'stats.labels.longestStreak',
        'stats.labels.fieldGoals',
        'stats.labels.penaltyGoals',
        'csv.headings.penaltiesTaken',
        'stats.labels.penalties',
        'stats.labels.foulsCommitted',
        'stats.labels.throwInsWon',
        'stats.labels.corners',
    ],
    buildRows: buildPlayerRows,
};
