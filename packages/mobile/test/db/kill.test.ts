import { Dice } from '@campana/rules/test/dice';
import { shortMatch } from '@campana/rules/test/matchDriver';
import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defaultSettings } from '../../src/db/settings';
import { openSqliteStore } from '../../src/db/sqliteStore';
import type { MatchStore } from '../../src/db/store';
import { MemoryStore } from '../support/memoryStore';
import { NodeSqlite } from '../support/nodeSqlite';
import { EVERYTHING, liveMatch } from './harness';
import { applyChange, type Change, type KillPoint } from './killedWriter';

const SEED = 20270107;

function buildChanges(): Change[] {
    const driver = shortMatch({ mode: 'pro' });
    const changes: Change[] = [{ type: 'save', match: driver.match, previous: null }];
    const steps = [
        () => driver.withLineups(),
        () => driver.startChukker(),
        () => driver.wait(5).goal('A', 'A1'),
        () => driver.wait(5).log({ type: 'foul', side: 'B', penalty: 'p2', outcome: 'scored' }),
        () => driver.do({ type: 'undo' }),
        () => driver.wait(5).log({ type: 'sentOff', side: 'B', playerId: driver.playerId('B2') }),
        () => driver.do({ type: 'pause' }),
        () => driver.do({ type: 'start' }),
        () => driver.wait(90),
        () => driver.playChukker('BAA'),
        () => driver.do({ type: 'finishMatch' }),
        () => driver.do({ type: 'setObservations', text: 'Soft ground. '.repeat(380) }),
    ];
    for (const applyStep of steps) {
        const previous = driver.match;
        changes.push({ type: 'save', match: applyStep().match, previous });
    }
    const restoredMatch = liveMatch('restored').match;
    return [
        ...changes,
        { type: 'saveSettings', settings: defaultSettings('es') },
        { type: 'saveAll', matches: [restoredMatch, { ...driver.match, venue: 'Field 2' }] },
        { type: 'delete', id: restoredMatch.id },
    ];
}

const readState = async (store: MatchStore) => ({ ...(await store.list(EVERYTHING)), settings: await store.loadSettings() });

const directory = mkdtempSync(join(tmpdir(), 'campana-kill-'));
const writerPath = join(directory, 'writer.js');
/** Entry N is the state after N changes. */
const expectedStates: unknown[] = [];

function runWriter(killPoint: KillPoint | null) {
    const databasePath = join(mkdtempSync(join(directory, 'run-')), 'campana.db');
    // V8's optimising WebAssembly compiler would take most of the child's CPU time.
    const args = ['--liftoff-only', writerPath, databasePath, JSON.stringify(killPoint)];
    const { stdout, stderr, signal } = spawnSync(process.execPath, args, { encoding: 'utf8', env: {} });
    expect({ stderr, signal }).toEqual({ stderr: '', signal: killPoint && 'SIGKILL' });
    // This SQLite build locks with a directory. A phone's file lock ends with its process.
    rmSync(`${databasePath}.lock`, { recursive: true, force: true });
    return { databasePath, countLines: (text: string) => stdout.split('\n').filter((line) => line === text).length };
}

beforeAll(async () => {
    const changes = buildChanges();
    const model = new MemoryStore();
    expectedStates.push(await readState(model));
    for (const change of changes) {
        await applyChange(model, change);
        expectedStates.push(await readState(model));
    }

    const sqlitePath = require.resolve('node-sqlite3-wasm');
    const contents = `require('./killedWriter').writeUntilKilled(process.argv[2], ${JSON.stringify(changes)}, JSON.parse(process.argv[3]))`;
    buildSync({
        stdin: { contents, resolveDir: __dirname },
        outfile: writerPath,
        bundle: true,
        platform: 'node',
        // It loads its .wasm file from its own directory.
        alias: { 'node-sqlite3-wasm': sqlitePath },
        external: [sqlitePath],
    });
});

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
    [60, 'sql'],
    [140, 'file'],
] as const)('holds every acknowledged change, whole, after kills at %i distinct %s points', async (killCount, kind) => {
    const dice = new Dice(SEED);
    const unusedIndexes = [...Array(runWriter(null).countLines(kind)).keys()];
    for (let runIndex = 0; runIndex < killCount; runIndex++) {
        const [index] = unusedIndexes.splice(dice.between(0, unusedIndexes.length - 1), 1);
        const { databasePath, countLines } = runWriter({ kind, index, writtenFraction: dice.between(0, 8) / 8 });
        const connection = new NodeSqlite(databasePath);
        const store = await openSqliteStore(connection);
        expect(connection.database.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
        expect(connection.database.all('PRAGMA foreign_key_check')).toEqual([]);
        // The change in progress may have committed before it was acknowledged.
        const acknowledgedCount = countLines('ack');
        expect(expectedStates.slice(acknowledgedCount, acknowledgedCount + 2)).toContainEqual(await readState(store));
        await connection.closeAsync();
    }
});
