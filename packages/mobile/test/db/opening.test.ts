import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS } from '../../src/db/migrations';
import { openSqliteStore } from '../../src/db/sqliteStore';
import { NewerDatabaseError } from '../../src/db/store';
import { NodeSqlite } from '../support/nodeSqlite';
import { liveMatch } from './harness';

let folder: string;
let path: string;

beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'campana-'));
    path = join(folder, 'campana.db');
});

afterEach(() => rmSync(folder, { recursive: true }));

function createFile(sql: string) {
    const { database } = new NodeSqlite(path);
    database.exec(sql);
    database.close();
}

async function expectRefusedUntouched(error: string | typeof NewerDatabaseError) {
    const before = readFileSync(path);
    const connection = new NodeSqlite(path);
    await expect(openSqliteStore(connection)).rejects.toThrow(error);
    expect(connection.database.isOpen).toBe(false);
    expect(readFileSync(path).equals(before)).toBe(true);
}

it('keeps its matches when opened again, and writes durably', async () => {
    const { match } = liveMatch();
    const first = new NodeSqlite(path);
    await (await openSqliteStore(first)).save(match, null);
    await first.closeAsync();

    const second = new NodeSqlite(path);
    expect(await (await openSqliteStore(second)).load(match.id)).toEqual(match);
    const pragmas = { user_version: MIGRATIONS.length, journal_mode: 'wal', synchronous: 2, foreign_keys: 1 };
    for (const [name, value] of Object.entries(pragmas)) expect(second.database.get(`PRAGMA ${name}`)).toEqual({ [name]: value });
    await second.closeAsync();
});

it.each(['DELETE', 'WAL'])('leaves a newer database in %s mode untouched', async (mode) => {
    createFile(`PRAGMA journal_mode = ${mode}; CREATE TABLE ponies (name); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expectRefusedUntouched(NewerDatabaseError);
});

it('leaves a file that is no database untouched', async () => {
    writeFileSync(path, 'Not a database. '.repeat(100));
    await expectRefusedUntouched('not a database');
});

it('undoes a migration that fails midway, its version too', async () => {
    createFile('CREATE TABLE settings (name)');
    await expect(openSqliteStore(new NodeSqlite(path))).rejects.toThrow('already exists');
    const { database } = new NodeSqlite(path);
    expect(database.get('PRAGMA user_version')).toEqual({ user_version: 0 });
    expect(database.all('SELECT name FROM sqlite_schema')).toEqual([{ name: 'settings' }]);
    database.close();
});
