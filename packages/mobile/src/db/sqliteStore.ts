import { Mutex } from 'async-mutex';
import type { SqlConnection, Statement } from './connection';
import { readKnownNames } from './knownNames';
import { prepareDatabase } from './prepareDatabase';
import { readMatch, readMatchCount, readPage, readSettings } from './reads';
import { replaceMatches } from './replaceMatches';
import { insertRows, runAtomically } from './statements';
import type { MatchStore } from './store';
import { settingsRow } from './toRows';
import { deleteMatch, insertMatch, updateMatch } from './writes';

/** Takes the connection over. If the database will not open, it is closed again, so that another try can have the file. */
export async function openSqliteStore(connection: SqlConnection): Promise<MatchStore> {
    try {
        await prepareDatabase(connection);
    } catch (error) {
        // A failure to close must not hide why it would not open.
        await connection.closeAsync().catch(() => undefined);
        throw error;
    }

    // A transaction takes in whatever runs on its connection meanwhile, so reads wait their turn too.
    const queue = new Mutex();
    const write = (build: () => Statement[]): Promise<void> => queue.runExclusive(() => runAtomically(connection, build()));
    return {
        load: (id) => queue.runExclusive(() => readMatch(connection, id)),
        save: (match, previous) => write(() => (previous ? updateMatch(match, previous) : insertMatch(match))),
        saveAll: (matches, onProgress) => queue.runExclusive(() => replaceMatches(connection, matches, onProgress)),
        delete: (id) => write(() => deleteMatch(id)),
        list: (query) => queue.runExclusive(() => readPage(connection, query)),
        countMatches: () => queue.runExclusive(() => readMatchCount(connection)),
        listNames: (kind) => queue.runExclusive(() => readKnownNames(connection, kind)),
        loadSettings: () => queue.runExclusive(() => readSettings(connection)),
        saveSettings: (settings) => write(() => insertRows('INSERT OR REPLACE', 'settings', [settingsRow(settings)])),
    };
}
