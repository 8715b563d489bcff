import type { Match } from '@campana/rules';
import { MatchDriver, shortMatch } from '@campana/rules/test/matchDriver';
import { screen } from 'expo-router/testing-library';
import { buildBackupText } from '../support/backupText';
import { MemoryStore } from '../support/memoryStore';
import { playProMatch } from '../support/proMatch';
import { renderApp, tap, wait } from '../support/renderApp';
import { createPickedFile } from '../support/standIns';

const playMatch = (name: string, goals: string) => new MatchDriver({}, name).playChukker(goals).match;

async function openRestoreReview(fileMatches: Match[], storedMatches: Match[] = []) {
    const app = await renderApp('/settings', { matches: storedMatches });
    app.sharing.pickedFile = createPickedFile(buildBackupText(fileMatches));
    await tap('Restore from a file');
    return app;
}

describe('backup', () => {
    it('shares all matches as one dated file', async () => {
        const matches = [playMatch('b', 'B'), playMatch('a', 'A')];
        const { sharing } = await renderApp('/settings', { matches });
        await tap('Back up all matches');
        expect(sharing.shared).toMatchObject([{ kind: 'json', name: expect.stringMatching(/^Campana-backup-2027-01-0[78]$/) }]);
        expect(sharing.fileTexts).toEqual([buildBackupText(matches)]);
    });

    it('says so when there are no matches', async () => {
        await renderApp('/settings');
        await tap('Back up all matches');
        expect(screen.getByText('There are no matches to back up yet.')).toBeOnTheScreen();
    });

    it('reports the matches that it skipped', async () => {
        const store = new MemoryStore();
        await renderApp('/settings', { store });
        jest.spyOn(store, 'list').mockResolvedValue({ matches: [playProMatch()], unreadableIds: ['broken'], next: null });
        await tap('Back up all matches');
        expect(screen.getByText('1 match on this phone could not be read, and is not in the backup.')).toBeOnTheScreen();
    });
});

describe('while a clock is running', () => {
    const matches = [shortMatch().startChukker().match];

    it('a backup is made after the user agrees to pause it', async () => {
        const { sharing } = await renderApp('/settings', { matches });
        await tap('Back up all matches');
        expect(sharing.shared).toEqual([]);
        await tap('Pause it and continue');
        expect(JSON.parse(sharing.fileTexts[0]!).matches[0].chukkers[0].phase).toBe('paused');
    });

    it('a restore opens no picker if the user declines', async () => {
        const { sharing } = await renderApp('/settings', { matches });
        const pickFile = jest.spyOn(sharing, 'pickFile');
        await tap('Restore from a file', 'Cancel');
        expect(pickFile).not.toHaveBeenCalled();
    });
});

describe('restore', () => {
    const stored = [playMatch('a', 'A'), playMatch('b', 'B')];
    const incoming = [playMatch('a', 'AA'), playMatch('b', 'BB')];
    const addition = playMatch('c', 'AB');
    const loadMatches = (store: MemoryStore) => Promise.all([...stored, addition].map(({ id }) => store.load(id)));

    it('says what it will add before it writes', async () => {
        const { store } = await openRestoreReview([addition, ...stored], stored);
        expect(screen.getByText('1 match will be added')).toBeOnTheScreen();
        expect(screen.getByText('2 matches are already on this phone')).toBeOnTheScreen();
        expect(await store.load(addition.id)).toBeNull();
    });

    it('keeps the stored versions by default', async () => {
        const { store } = await openRestoreReview([addition, ...incoming], stored);
        await tap('Restore 1 match');
        expect(await loadMatches(store)).toEqual([...stored, addition]);
    });

    it('replaces only the selected match', async () => {
        const { store } = await openRestoreReview(incoming, stored);
        await tap(/^In the file, 0–2/, /^Restore 1 match/);
        expect(await loadMatches(store)).toEqual([stored[0], incoming[1], null]);
    });

    it('replaces all the differing matches at once', async () => {
        const { store } = await openRestoreReview(incoming, stored);
        await tap('All from the file', /^Restore 2 matches/);
        expect(await loadMatches(store)).toEqual([...incoming, null]);
    });

    it('shows progress until the write finishes', async () => {
        const { store } = await openRestoreReview([addition]);
        const releaseWrites = store.holdWrites();
        await tap('Restore 1 match');
        expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
        releaseWrites();
        await wait();
        expect(screen.getByText('1 match restored')).toBeOnTheScreen();
    });

    it('can be retried after a failed write', async () => {
        const { store } = await openRestoreReview([addition]);
        store.failWrites = true;
        await tap('Restore 1 match');
        expect(screen.getByText(/Could not save, so nothing has changed/)).toBeOnTheScreen();
        store.failWrites = false;
        await tap('Restore 1 match');
        expect(await store.load(addition.id)).toEqual(addition);
    });

    it('names the cause when it rejects a file', async () => {
        const { sharing } = await renderApp('/settings');
        sharing.pickedFile = createPickedFile('Date,Team');
        await tap('Restore from a file');
        expect(screen.getByText('That file is not a Campana backup. Nothing has changed.')).toBeOnTheScreen();
    });
});

describe("Summary's menu", () => {
    const match = playProMatch();
    const openSummary = () => renderApp(`/match/${match.id}/summary`, { matches: [match] });

    it.each([
        ['Send to another phone', 'json', ''],
        ['Export plays (CSV)', 'csv', '_plays'],
        ['Export player statistics (CSV)', 'csv', '_players'],
    ])('"%s" shares a %s file named after the match', async (label, kind, suffix) => {
        const { sharing } = await openSummary();
        await tap('More options', label);
        expect(sharing.shared).toMatchObject([{ kind, name: `2027-01-07_Los-Aromos_Tres-Lagunas${suffix}` }]);
    });

    it('opens a rematch of the match', async () => {
        await openSummary();
        await tap('More options', 'Rematch');
        expect(screen).toHavePathnameWithParams(`/match/new?rematchOf=${match.id}`);
    });
});
