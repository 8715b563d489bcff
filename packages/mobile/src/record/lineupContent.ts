import { bySide, findPlayer, formatGoals, lineupRecord, scoreOf, SIDES, type BySide, type Match, type Play } from '@campana/rules';
import type { ProgressionColumn } from '../components/score/progressionColumns';
import type { Words } from '../i18n/words';

export interface LineupRow {
    readonly position: string;
    readonly name: string;
    /** Quieter words after the name, or in its place. */
    readonly note: string;
    readonly handicap: string;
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
    /** "Los Aromos · 5 goals" */
    readonly detail: string;
}

const EMPTY_LABELS = { position: '', name: '', note: '', handicap: '' };

const handicapText = (handicap: number | null): string => (handicap === null ? '—' : String(handicap).replace('-', '−'));

/** Null where neither team has a player. */
export function buildLineups(match: Match, progression: readonly ProgressionColumn[], { t }: Words): BySide<LineupContent> | null {
    if (SIDES.every((side) => match.teams[side].players.length === 0)) return null;
    const score = scoreOf(match);
    return bySide((side) => {
        const { players, handicap, otherGoals, start } = lineupRecord(match, side);
        const hasScorers = players.some(({ goals }) => goals.length > 0);
        const gridColumns = hasScorers ? progression.filter(({ chukkerNumber }) => chukkerNumber > 0) : [];
        const countByChukker = (goals: readonly Play[]): string[] =>
            gridColumns.map(({ chukkerNumber }) =>
                String(goals.filter((goal) => goal.chukkerNumber === chukkerNumber).length || '')
            );

        const rows = players.map((player) => ({
            position: String(player.position ?? ''),
            name: player.name,
            note: player.position === null ? t('polo.substitute') : '',
            handicap: handicapText(player.handicap),
            goalsByChukker: countByChukker(player.goals),
            // If the team scored but no scorer was noted, a 0 beside each player would be untrue.
            goals: hasScorers || otherGoals.length === 0 ? String(player.goals.length) : '—',
        }));
        if (hasScorers && otherGoals.length > 0) {
            rows.push({
                ...EMPTY_LABELS,
                note: t('record.otherGoals'),
                goalsByChukker: countByChukker(otherGoals),
                goals: String(otherGoals.length),
            });
        }
        if (start > 0) {
            rows.push({ ...EMPTY_LABELS, note: t('record.start'), goalsByChukker: countByChukker([]), goals: formatGoals(start) });
        }
        const total = {
            ...EMPTY_LABELS,
            name: t('record.team'),
            handicap: handicapText(handicap.total),
            goalsByChukker: gridColumns.map(({ goals }) => goals[side]),
            goals: formatGoals(score[side]),
        };
        return { chukkerHeadings: gridColumns.map(({ heading }) => heading), rows, total };
    });
}

export function awardContent(match: Match, { t }: Words): AwardContent | null {
    const player = findPlayer(match, match.playerOfMatchId);
    if (!player) return null;
    const team = match.teams[player.side].name;
    const count = lineupRecord(match, player.side).players.find(({ id }) => id === player.id)?.goals.length;
    return { name: player.name, detail: count ? `${team} · ${t('record.goalCount', { count })}` : team };
}
