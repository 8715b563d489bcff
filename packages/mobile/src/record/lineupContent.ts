import { bySide, findPlayer, formatGoals, lineupRecord, scoreOf, SIDES, type BySide, type Match } from '@campana/rules';
import type { Words } from '../i18n/words';

export interface LineupRow {
    readonly position: string;
    readonly name: string;
    /** Quieter words after the name, or in its place. */
    readonly note: string;
    readonly handicap: string;
    readonly goals: string;
}

export interface LineupContent {
    readonly rows: readonly LineupRow[];
    readonly total: LineupRow;
}

export interface AwardContent {
    readonly name: string;
    /** "Los Aromos · 5 goals" */
    readonly detail: string;
}

const EMPTY_ROW: LineupRow = { position: '', name: '', note: '', handicap: '', goals: '' };

const handicapText = (handicap: number | null): string => (handicap === null ? '—' : String(handicap).replace('-', '−'));

/** Null where neither team has a player. */
export function lineupContent(match: Match, { t }: Words): BySide<LineupContent> | null {
    if (SIDES.every((side) => match.teams[side].players.length === 0)) return null;
    const score = scoreOf(match);
    return bySide((side) => {
        const { players, handicap, otherGoals, start } = lineupRecord(match, side);
        // Where no scorer was noted, a 0 beside each player would be untrue.
        const areScorersKnown = otherGoals === 0 || players.some(({ goals }) => goals.length > 0);
        const rows = players.map((player) => ({
            position: String(player.position ?? ''),
            name: player.name,
            note: player.position === null ? t('polo.substitute') : '',
            handicap: handicapText(player.handicap),
            goals: areScorersKnown ? String(player.goals.length) : '—',
        }));
        if (areScorersKnown && otherGoals > 0) rows.push({ ...EMPTY_ROW, note: t('record.otherGoals'), goals: String(otherGoals) });
        if (start > 0) rows.push({ ...EMPTY_ROW, note: t('record.start'), goals: formatGoals(start) });
        return {
            rows,
            total: {
                ...EMPTY_ROW,
                name: t('record.team'),
                handicap: handicapText(handicap.total),
                goals: formatGoals(score[side]),
            },
        };
    });
}

export function awardContent(match: Match, { t }: Words): AwardContent | null {
    const player = findPlayer(match, match.playerOfMatchId);
    if (!player) return null;
    const team = match.teams[player.side].name;
    const count = lineupRecord(match, player.side).players.find(({ id }) => id === player.id)?.goals.length;
    return { name: player.name, detail: count ? `${team} · ${t('record.goalCount', { count })}` : team };
}
