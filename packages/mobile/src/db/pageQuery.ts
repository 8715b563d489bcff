import type { SqlValue, Statement } from './connection';
import { searchKeys } from './search';
import { placeholders } from './statements';
import type { MatchQuery } from './store';

// Unlike LIKE, instr has no wildcards to escape.
const HAS_WORD = `(instr(tournament_key, ?) OR instr(venue_key, ?)
    OR EXISTS (SELECT 1 FROM teams WHERE match_id = matches.id AND instr(name_key, ?)))`;

/** Selects one row more than the limit, which tells whether another page follows. */
export function buildPageQuery({ search, teamKey, tournamentKey, statuses, isClockRunning, after, limit }: MatchQuery): Statement {
    const conditions: string[] = [];
    const params: SqlValue[] = [];
    const where = (condition: string, ...values: SqlValue[]): void => {
        conditions.push(condition);
        params.push(...values);
    };
    if (teamKey !== undefined) where('EXISTS (SELECT 1 FROM teams WHERE match_id = matches.id AND name_key = ?)', teamKey);
    if (tournamentKey !== undefined) where('tournament_key = ?', tournamentKey);
    if (statuses) where(`status IN ${placeholders(statuses)}`, ...statuses);
    if (isClockRunning !== undefined) where('is_clock_running = ?', Number(isClockRunning));
    if (after) where('(date, created_at, id) < (?, ?, ?)', after.date, after.createdAt, after.id);
    for (const key of searchKeys(search)) where(HAS_WORD, key, key, key);
    const filter = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
    return {
        sql: `SELECT * FROM matches ${filter} ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
        params: [...params, limit + 1],
    };
}
