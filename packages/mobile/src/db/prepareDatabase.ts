import type { SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './store';

/** Sets the connection up and brings the tables to this release's version. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
    // The version is read first, because setting the journal mode already writes to the file.
    const [header] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = header?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
        throw new NewerDatabaseError(`The database is version ${version}; this release reads up to ${MIGRATIONS.length}`);
    }
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
    for (const [from, migration] of MIGRATIONS.entries()) {
        if (from < version) continue;
        await connection.withTransactionAsync(() => connection.execAsync(`PRAGMA user_version = ${from + 1}; ${migration}`));
    }
}
