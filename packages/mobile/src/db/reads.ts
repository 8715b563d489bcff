import type { Match } from '@campana/rules';
import type { Row, SqlConnection } from './connection';
import { matchFrom, settingsFrom, type MatchRows } from './fromRows';
import { buildPageQuery } from './pageQuery';
import { RowReader } from './rowReader';
import type { AppSettings } from './settings';
import { placeholders } from './statements';
import type { MatchPage, MatchQuery } from './store';
import type { ChildRow } from './toRows';

type MatchRow = Row & { readonly id: string; readonly date: string; readonly created_at: number };

/** Reads what belongs to these matches with one query a table, however many they are. Keyed by id, in their order. */
async function withChildren(
    connection: SqlConnection,
    matches: readonly MatchRow[],
    plays: MatchQuery['plays']
): Promise<ReadonlyMap<string, MatchRows>> {
    const byId = new Map<string, MatchRows>(
        matches.map((row) => [row.id, { match: new RowReader(row), teams: [], players: [], chukkers: [], events: [] }])
    );
    if (byId.size === 0) return byId;
    const ids = [...byId.keys()];
    const read = async (table: Exclude<keyof MatchRows, 'match'>, rest = ''): Promise<void> => {
        const sql = `SELECT * FROM ${table} WHERE match_id IN ${placeholders(ids)} ${rest}`;
        for (const row of await connection.getAllAsync<ChildRow>(sql, ids))
            byId.get(row.match_id)?.[table].push(new RowReader(row));
    };
    await read('teams');
    await read('players', 'ORDER BY match_id, sort_order');
    await read('chukkers', 'ORDER BY match_id, number');
    // Plays that compare equal keep the order that they were written in.
    if (plays !== 'none') await read('events', `${plays === 'goals' ? "AND type = 'goal'" : ''} ORDER BY match_id, rowid`);
    return byId;
}

export async function readMatch(connection: SqlConnection, id: string): Promise<Match | null> {
    const found = await connection.getAllAsync<MatchRow>('SELECT * FROM matches WHERE id = ?', [id]);
    const rows = (await withChildren(connection, found, 'all')).get(id);
    return rows ? matchFrom(rows) : null;
}

export async function readPage(connection: SqlConnection, query: MatchQuery): Promise<MatchPage> {
    const { sql, params } = buildPageQuery(query);
    const found = await connection.getAllAsync<MatchRow>(sql, params);
    const last = found.length > query.limit ? found[query.limit - 1] : undefined;
    const next = last ? { date: last.date, createdAt: last.created_at, id: last.id } : null;
    const page: MatchPage = { matches: [], unreadableIds: [], next };
    for (const [id, rows] of await withChildren(connection, found.slice(0, query.limit), query.plays)) {
        try {
            page.matches.push(matchFrom(rows));
        } catch {
            page.unreadableIds.push(id);
        }
    }
    return page;
}

export async function readMatchCount(connection: SqlConnection): Promise<number> {
    const [row] = await connection.getAllAsync<{ match_count: number }>('SELECT count(*) AS match_count FROM matches', []);
    return row?.match_count ?? 0;
}

export async function readSettings(connection: SqlConnection): Promise<AppSettings | null> {
    const [row] = await connection.getAllAsync<Row>('SELECT * FROM settings', []);
    try {
        return row ? settingsFrom(new RowReader(row)) : null;
    } catch {
        // Unreadable settings give way to the defaults, so that they never keep anyone from their matches.
        return null;
    }
}
