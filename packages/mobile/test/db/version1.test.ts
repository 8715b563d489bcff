import { formatScore, scoreOf } from '@campana/rules';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { planRestore } from '../../src/backup/planRestore';
import { openSqliteStore } from '../../src/db/sqliteStore';
import { NodeSqlite } from '../support/nodeSqlite';
import { createPickedFile } from '../support/standIns';
import { EVERYTHING } from './harness';

const FIXTURES_SHA256 = '12ec72b780692f7d9903b72c107e13731370397eb3eb74a2a282b8ab85cdcc41';
const EXPECTED_SCORES = {
    'abandoned-1': '0-1',
    'all-plays-1': '8-4',
    'draw-1': '1-1',
    'extended-1': '1-0',
    'golden-goal-1': '1-2',
    'grace-1': '0-1',
    'handicap-1': '2½-2',
    'interval-1': '1-0',
    'pro-1': '4-2',
    'ready-1': '0-0',
    'running-1': '1-0',
    'setup-1': '0-0',
    'typed-start-1': '1-2½',
};
const RUNNING_MATCH_IDS = ['running-1', 'grace-1'];

const readFixture = (fileName: string) => readFileSync(join(__dirname, '../fixtures/v1', fileName));
const getScores = (matches) => Object.fromEntries(matches.map((match) => [match.id, formatScore(scoreOf(match), '-')]));

// Compared with `toMatchObject`, so a later version may add fields but not lose or change one.
const expected = JSON.parse(readFixture('expected.json').toString());

it('the version 1 fixtures are unchanged', () => {
    const content = Buffer.concat(['backup.json', 'campana.db', 'expected.json'].map(readFixture));
    expect(createHash('sha256').update(content).digest('hex')).toBe(FIXTURES_SHA256);
});

describe('the version 1 database', () => {
    let matches;
    let settings;

    beforeAll(async () => {
        // Opening a database migrates it, so this opens a copy.
        const directory = mkdtempSync(join(tmpdir(), 'campana-v1-'));
        const databasePath = join(directory, 'campana.db');
        writeFileSync(databasePath, readFixture('campana.db'));
        const connection = new NodeSqlite(databasePath);
        const store = await openSqliteStore(connection);
        ({ matches } = await store.list(EVERYTHING));
        settings = await store.loadSettings();
        await connection.closeAsync();
        rmSync(directory, { recursive: true });
    });

    it('holds every field of every match', () => expect(matches).toMatchObject(expected.matches));

    it('gives the same scores', () => expect(getScores(matches)).toEqual(EXPECTED_SCORES));

    it('holds the settings', () => expect(settings).toMatchObject(expected.settings));
});

describe('the version 1 backup', () => {
    let matches;

    beforeAll(async () => {
        const store = await openSqliteStore(new NodeSqlite());
        const { additions } = await planRestore(store, createPickedFile(readFixture('backup.json').toString()));
        await store.saveAll(additions);
        ({ matches } = await store.list(EVERYTHING));
    });

    it('restores every field of every match, with running clocks paused', () => {
        const pausedClock = { chukkers: [{ phase: 'paused', elapsedMs: 65_000, runStartedAt: null }] };
        expect(matches).toMatchObject(
            expected.matches.map((match) => (RUNNING_MATCH_IDS.includes(match.id) ? { ...match, ...pausedClock } : match))
        );
    });

    it('gives the same scores', () => expect(getScores(matches)).toEqual(EXPECTED_SCORES));
});
