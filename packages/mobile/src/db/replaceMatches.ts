import type { Match } from '@campana/rules';
import type { SqlConnection } from './connection';
import type { ProgressListener } from './store';
import { deleteMatch, insertMatch } from './writes';

/** Runs as one transaction. Statements are built one match at a time, which bounds the memory that they use. */
export function replaceMatches(connection: SqlConnection, matches: readonly Match[], onProgress?: ProgressListener): Promise<void> {
    return connection.withTransactionAsync(async () => {
        for (const [index, match] of matches.entries()) {
            for (const { sql, params } of [...deleteMatch(match.id), ...insertMatch(match)]) await connection.runAsync(sql, params);
            onProgress?.((index + 1) / matches.length);
        }
    });
}
