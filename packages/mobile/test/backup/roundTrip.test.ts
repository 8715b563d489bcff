import { isClockRunning, type Match } from '@campana/rules';
import { brokenInvariants } from '@campana/rules/test/invariants';
import { MatchDriver, shortMatch, THROW_IN_AT } from '@campana/rules/test/matchDriver';
import { RandomDriver, randomMatch, randomScript } from '@campana/rules/test/randomMatch';
import fc from 'fast-check';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createFullBackup, createMatchBackup } from '../../src/backup/createBackup';
import { listDifferences } from '../../src/backup/listDifferences';
import { planRestore } from '../../src/backup/planRestore';
import type { MatchStore } from '../../src/db/store';
import { MatchLibrary } from '../../src/state/MatchLibrary';
import { EVERYTHING, openWatchedStore } from '../db/harness';
import { buildBackupText } from '../support/backupText';
import { MemoryStore } from '../support/memoryStore';
import { playProMatch } from '../support/proMatch';
import { createPickedFile } from '../support/standIns';

const planText = (text: string, store: MatchStore = new MemoryStore()) => planRestore(store, createPickedFile(text));
const playMatch = (name: string, goals: string) => new MatchDriver({}, name).playChukker(goals).match;

async function openStoreWith(...matches: Match[]) {
    const watched = await openWatchedStore();
    for (const match of matches) await watched.store.save(match, null);
    return watched;
}

const randomStoppedMatch = randomScript.map((script) => {
    const driver = new RandomDriver(script);
    for (const roll of script.rolls) driver.take(driver.choose(roll));
    return isClockRunning(driver.match) ? driver.do({ type: 'pause' }).match : driver.match;
});

describe('a round trip', () => {
    it('restores identical matches into an empty database', async () => {
        const property = fc.asyncProperty(fc.array(randomStoppedMatch, { minLength: 1, maxLength: 8 }), async (matches) => {
            const { store: source } = await openStoreWith(...matches);
            const { store: target } = await openStoreWith();
            const { text } = await createFullBackup(source, THROW_IN_AT);
            await target.saveAll((await planText(text, target)).additions);
            expect(await Promise.all(matches.map(({ id }) => target.load(id)))).toEqual(matches);
        });
        await fc.assert(property, { seed: 2027, numRuns: 40 });
    });

    it('adds nothing the second time', async () => {
        const { store } = await openStoreWith();
        const text = buildBackupText([playProMatch(), playMatch('a', 'AB')]);
        await store.saveAll((await planText(text, store)).additions);
        expect(await planText(text, store)).toEqual({ additions: [], conflicts: [], identicalCount: 2 });
    });

    const reverseKeys = (_key: string, value: unknown) =>
        value && typeof value === 'object' && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;

    it.each([
        ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
        ['indentation', (text: string) => JSON.stringify(JSON.parse(text), null, '\t')],
        ['another key order', (text: string) => JSON.stringify(JSON.parse(text, reverseKeys))],
        ['a byte-order mark', (text: string) => `\uFEFF${text}`],
    ])('restores the same from a file saved with %s', async (_, resave) => {
        const match = playProMatch();
        expect((await planText(resave(buildBackupText([match])))).additions).toEqual([match]);
    });

    it('keeps any character in the observations', async () => {
        const { match } = shortMatch().do({ type: 'setObservations', text: '"Ñandú" \\ 🐎\r\n\uFFFD' });
        expect((await planText(buildBackupText([match]))).additions).toEqual([match]);
    });
});

describe('a backup', () => {
    it('of one match holds only that match', async () => {
        const match = playMatch('a', 'AB');
        const { store } = await openStoreWith(match, playMatch('b', 'B'));
        const { text } = await createMatchBackup(store, match.id, THROW_IN_AT);
        expect((await planText(text)).additions).toEqual([match]);
    });

    it.each([
        ['is unreadable', "UPDATE matches SET status = 'lost' WHERE id = 'b-1'"],
        ['a restore would reject', "UPDATE events SET player_id = 'missing' WHERE match_id = 'b-1'"],
    ])('skips and counts a match that %s', async (_, corruptingSql) => {
        const intact = playMatch('a', 'AB');
        const { store, database } = await openStoreWith(intact, playMatch('b', 'B'));
        database.exec(corruptingSql);
        const { text, skippedCount } = await createFullBackup(store, THROW_IN_AT);
        expect(skippedCount).toBe(1);
        expect((await planText(text)).additions).toEqual([intact]);
    });
});

describe('a running clock in the file', () => {
    it('is restored paused at its reading at the time of the backup', async () => {
        const { match, now } = shortMatch().startChukker().wait(25);
        const [restored] = (await planText(buildBackupText([match], now))).additions;
        expect(restored?.chukkers[0]).toMatchObject({ phase: 'paused', elapsedMs: 25_000, runStartedAt: null });
    });

    it('is restored stopped and valid for any match and backup time', async () => {
        const property = fc.asyncProperty(randomMatch, fc.integer({ min: -60_000, max: 600_000 }), async (match, offsetMs) => {
            fc.pre(isClockRunning(match));
            const exportedAt = match.chukkers.at(-1)!.runStartedAt! + offsetMs;
            const [restored] = (await planText(buildBackupText([match], exportedAt))).additions;
            expect(isClockRunning(restored!)).toBe(false);
            expect(brokenInvariants(restored!)).toEqual([]);
        });
        await fc.assert(property, { seed: 2027, numRuns: 40 });
    });
});

describe('a match that differs from the stored one', () => {
    const stored = playMatch('a', 'AB');
    const incoming = playMatch('a', 'B');

    it('is a conflict that holds both versions', async () => {
        const { store } = await openStoreWith(stored);
        expect((await planText(buildBackupText([incoming]), store)).conflicts).toEqual([{ stored, incoming }]);
    });

    it('is a conflict if the stored one is unreadable', async () => {
        const { store, database } = await openStoreWith(stored);
        database.exec('DELETE FROM teams');
        expect((await planText(buildBackupText([incoming]), store)).conflicts).toEqual([{ stored: null, incoming }]);
    });

    it('lists the sections that differ', () => {
        expect(listDifferences(stored, { ...incoming, venue: 'Field 2' })).toEqual(['plays', 'details']);
    });

    it('replaces the version in an open session', async () => {
        const library = new MatchLibrary((await openStoreWith(stored)).store);
        await library.open(stored.id);
        await library.restore([incoming]);
        expect((await library.open(stored.id))?.saved.get()).toEqual(incoming);
    });

    it('replaces the version in a session that was still opening', async () => {
        const library = new MatchLibrary((await openStoreWith(stored)).store);
        await Promise.all([library.open(stored.id), library.restore([incoming])]);
        expect((await library.open(stored.id))?.saved.get()).toEqual(incoming);
    });

    it('stays as it was if a later write of the restore fails', async () => {
        const { store, connection } = await openStoreWith(stored);
        connection.failOn = /INSERT INTO players/;
        await expect(new MatchLibrary(store).restore([incoming, playProMatch()])).rejects.toThrow('disk I/O error');
        expect(await store.list(EVERYTHING)).toEqual({ matches: [stored], unreadableIds: [], next: null });
    });
});

it('accepts the example in the documentation', async () => {
    const markdown = await readFile(path.join(__dirname, '../../../../docs/data-formats.md'), 'utf8');
    const [, example] = /```json(.*?)```/s.exec(markdown)!;
    expect((await planText(example!)).additions).toHaveLength(1);
});
