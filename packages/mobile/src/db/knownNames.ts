import { nameKey } from '@campana/rules';
import type { SqlConnection } from './connection';
import type { KnownName, NameKind } from './store';

/** For each kind: the name, colour and handicap columns, and the tables that hold them. */
const SOURCES: Record<NameKind, { name: string; colorHex?: string; handicap?: string; join?: string }> = {
    team: { name: 'teams.name', colorHex: 'color_hex', join: 'JOIN teams ON match_id = matches.id' },
    player: { name: 'players.name', handicap: 'handicap', join: 'JOIN players ON match_id = matches.id' },
    tournament: { name: 'tournament' },
    venue: { name: 'venue' },
    official: { name: 'value', join: "JOIN json_each(iif(json_valid(officials), officials, '[]'))" },
};

const HEX_COLOR_PATTERN = `#${'[0-9A-Fa-f]'.repeat(6)}`;

/** Merges the spellings that share a `nameKey`. `spellings` must be newest first; the newest one is kept. */
export function mergeSpellings(spellings: readonly Omit<KnownName, 'key'>[]): KnownName[] {
    const namesByKey = new Map<string, KnownName>();
    for (const spelling of spellings) {
        const key = nameKey(spelling.name);
        const newer = namesByKey.get(key);
        namesByKey.set(key, newer ? { ...newer, playedCount: newer.playedCount + spelling.playedCount } : { ...spelling, key });
    }
    return [...namesByKey.values()];
}

export async function readKnownNames(connection: SqlConnection, kind: NameKind): Promise<KnownName[]> {
    const { name, colorHex = 'NULL', handicap = 'NULL', join = '' } = SOURCES[kind];
    // With a single max(), SQLite takes the other columns from the row that holds the maximum.
    const sql = `
        SELECT name, colorHex, handicap, lastDate, playedCount FROM (
            SELECT ${name} AS name,
                iif(${colorHex} GLOB '${HEX_COLOR_PATTERN}', ${colorHex}, NULL) AS colorHex,
                iif(typeof(${handicap}) IN ('integer', 'real'), ${handicap}, NULL) AS handicap,
                date AS lastDate,
                sum(status = 'finished' AND NOT is_abandoned) AS playedCount,
                max(date || printf('%016d', created_at)) AS recency
            FROM matches ${join}
            WHERE typeof(${name}) = 'text' AND ${name} != '' AND date = date(date)
            GROUP BY ${name}
        ) ORDER BY recency DESC, name`;
    return mergeSpellings(await connection.getAllAsync<Omit<KnownName, 'key'>>(sql, []));
}
