import { SIDES, type Match } from '@campana/rules';
import { dequal } from 'dequal';
import type { Statement } from './connection';
import { insertRows, placeholders } from './statements';
import { chukkerRow, eventRow, matchRow, playerRows, teamRows, type ChildRow } from './toRows';

const CHILD_TABLES = ['teams', 'players', 'chukkers', 'events'] as const;

/** Each list without the objects that both hold. */
function withoutShared<T>(before: readonly T[], after: readonly T[]): [T[], T[]] {
    // Nearly every change is at the end of a match, so its start is passed over without building sets.
    let start = 0;
    while (start < before.length && before[start] === after[start]) start++;
    const [olds, news] = [new Set(before.slice(start)), new Set(after.slice(start))];
    return [[...olds].filter((item) => !news.has(item)), [...news].filter((item) => !olds.has(item))];
}

function childChanges(table: (typeof CHILD_TABLES)[number], before: readonly ChildRow[], after: readonly ChildRow[]): Statement[] {
    const oldRows = new Map(before.map((row) => [row.id, row]));
    const changed = after.filter((row) => !dequal(row, oldRows.get(row.id)));
    const statements = insertRows('INSERT OR REPLACE', table, changed);
    const keptIds = new Set(after.map((row) => row.id));
    const removed = before.filter((row) => !keptIds.has(row.id));
    if (removed[0]) {
        statements.push({
            sql: `DELETE FROM ${table} WHERE match_id = ? AND id IN ${placeholders(removed)}`,
            params: [removed[0].match_id, ...removed.map((row) => row.id)],
        });
    }
    return statements;
}

function matchRowChanges(previous: Match, match: Match): Statement[] {
    const before = matchRow(previous);
    const changed = Object.entries(matchRow(match)).filter(([column, value]) => value !== before[column]);
    if (changed.length === 0) return [];
    const assignments = changed.map(([column]) => `${column} = ?`).join(', ');
    return [{ sql: `UPDATE matches SET ${assignments} WHERE id = ?`, params: [...changed.map(([, value]) => value), match.id] }];
}

const chukkerRows = (match: Match): ChildRow[] => match.chukkers.map((chukker) => chukkerRow(match, chukker));

const eventRows = (match: Match, plays: Match['plays']): ChildRow[] => plays.map((play) => eventRow(match, play));

export const insertMatch = (match: Match): Statement[] => [
    ...insertRows('INSERT', 'matches', [matchRow(match)]),
    ...insertRows('INSERT', 'teams', teamRows(match)),
    ...insertRows('INSERT', 'players', playerRows(match)),
    ...insertRows('INSERT', 'chukkers', chukkerRows(match)),
    ...insertRows('INSERT', 'events', eventRows(match, match.plays)),
];

/** Writes only the rows that differ. */
export function updateMatch(match: Match, previous: Match): Statement[] {
    // An event's row names its team, so the same play is the same row only while the teams keep their ids.
    const hasSameTeamIds = SIDES.every((side) => match.teams[side].id === previous.teams[side].id);
    const [oldPlays, newPlays] = hasSameTeamIds ? withoutShared(previous.plays, match.plays) : [previous.plays, match.plays];
    const mayPlayersDiffer = match.teams !== previous.teams || [...oldPlays, ...newPlays].some((play) => play.type === 'sentOff');
    return [
        ...matchRowChanges(previous, match),
        ...childChanges('teams', teamRows(previous), teamRows(match)),
        ...(mayPlayersDiffer ? childChanges('players', playerRows(previous), playerRows(match)) : []),
        ...childChanges('chukkers', chukkerRows(previous), chukkerRows(match)),
        ...childChanges('events', eventRows(previous, oldPlays), eventRows(match, newPlays)),
    ];
}

export const deleteMatch = (id: string): Statement[] => [
    ...CHILD_TABLES.map((table) => ({ sql: `DELETE FROM ${table} WHERE match_id = ?`, params: [id] })),
    { sql: 'DELETE FROM matches WHERE id = ?', params: [id] },
];
