import { scoreOf, type Match } from '@campana/rules';
import { MatchDriver } from '../../../rules/test/matchDriver';
import { defaultSettings } from '../../src/db/settings';
import type { MatchFilter, MatchStore } from '../../src/db/store';
import { MemoryStore } from '../support/memoryStore';
import { EVERYTHING, liveMatch, openWatchedStore } from './harness';

const teams = (a: string, b: string) => ({ A: { name: a, colorHex: '#FFFFFF' }, B: { name: b, colorHex: '#000000' } });

describe.each([
    ['SQLite', async () => (await openWatchedStore()).store],
    ['memory', async () => new MemoryStore()],
])('the %s store', (_, open) => {
    let store: MatchStore;
    const add = (...matches: Match[]) => Promise.all(matches.map((match) => store.save(match, null)));
    const listed = async (filter: MatchFilter) => (await store.list({ ...EVERYTHING, ...filter })).matches.map(({ id }) => id);

    beforeEach(async () => {
        store = await open();
    });

    it('starts empty', async () => {
        expect(await store.list(EVERYTHING)).toEqual({ matches: [], unreadableIds: [], next: null });
        expect(await store.load('nothing')).toBeNull();
        expect(await store.loadSettings()).toBeNull();
    });

    it('counts its matches', async () => {
        await add(liveMatch('a').match, liveMatch('b').match);
        expect(await store.countMatches()).toBe(2);
    });

    it('adds and replaces matches in saveAll, and leaves the others alone', async () => {
        const untouched = liveMatch('a').match;
        const replacement = new MatchDriver({}, 'b').match;
        const addition = liveMatch('c').match;
        await add(untouched, liveMatch('b').match);
        await store.saveAll([replacement, addition]);
        expect((await store.list(EVERYTHING)).matches).toEqual([addition, replacement, untouched]);
    });

    it('reports the progress of saveAll after each match', async () => {
        const onProgress = jest.fn();
        await store.saveAll([liveMatch('a').match, liveMatch('b').match], onProgress);
        expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
    });

    it('keeps the settings last saved', async () => {
        const changed = { ...defaultSettings('es'), sound: false, beepSeconds: 0, mode: 'pro', appearance: 'dark' } as const;
        await store.saveSettings(defaultSettings('en'));
        await store.saveSettings(changed);
        expect(await store.loadSettings()).toEqual(changed);
    });

    it.each([`'); DROP TABLE matches; --`, '"Ñandú" ? $1 \\ 🐎', '007', '1e3'])('keeps %s as text', async (text) => {
        const { match } = liveMatch('m', { venue: text, tournament: text, officials: [text], teams: teams(text, 'B') })
            .log({ type: 'note', text })
            .do({ type: 'setObservations', text: `${text}\n${text}` });
        await add(match);
        expect(await store.load(match.id)).toEqual(match);
    });

    it('refuses to save a new match over a stored one', async () => {
        const { match } = liveMatch();
        await add(match);
        await expect(add({ ...match, plays: [] })).rejects.toThrow();
        expect(await store.load(match.id)).toEqual(match);
    });

    it('keeps apart two matches whose teams, players, chukkers and plays share ids', async () => {
        const driver = liveMatch();
        const original = driver.match;
        const copy = { ...original, id: 'copy' };
        await add(original, copy);
        await store.save(driver.do({ type: 'undo' }, { type: 'pause' }).match, original);
        await store.delete(original.id);
        expect((await store.list(EVERYTHING)).matches).toEqual([copy]);
    });

    it('does not bring a deleted match back with a late save', async () => {
        const driver = liveMatch();
        const before = driver.match;
        await add(before);
        await store.delete(before.id);
        await expect(store.save(driver.wait(500).match, before)).rejects.toThrow();
        expect(await store.list(EVERYTHING)).toEqual({ matches: [], unreadableIds: [], next: null });
    });

    it('lists only the plays asked for, and goals give the score', async () => {
        const { match } = liveMatch().goal('A');
        await add(match);
        const [withGoals] = (await store.list({ plays: 'goals', limit: 1 })).matches;
        expect(withGoals.plays.map(({ type }) => type)).toEqual(['goal', 'goal', 'goal']);
        expect(scoreOf(withGoals)).toEqual({ A: 2, B: 1 });
        expect((await store.list({ plays: 'none', limit: 1 })).matches).toEqual([{ ...match, plays: [] }]);
    });

    it('pages by date, creation and id, even when the match at the cursor is deleted', async () => {
        const on = (id: string, day: number, createdAt: number) => ({
            ...new MatchDriver().match,
            id,
            date: `2027-01-0${day}`,
            createdAt,
        });
        await add(on('c', 2, 5), on('f', 1, 9), on('a', 3, 1), on('e', 2, 5), on('b', 2, 6), on('d', 2, 5));
        const first = await store.list({ plays: 'none', limit: 3 });
        await store.delete('e');
        const second = await store.list({ plays: 'none', limit: 3, after: first.next });
        expect([first, second].map((page) => page.matches.map(({ id }) => id).join(''))).toEqual(['abe', 'dcf']);
        expect(second.next).toBeNull();
    });

    it('filters by status and by a running clock, as last saved', async () => {
        const paused = liveMatch('paused');
        const beforePause = paused.match;
        await add(
            new MatchDriver({}, 'setup').match,
            liveMatch('running').match,
            beforePause,
            liveMatch('between').wait(500).match
        );
        await store.save(paused.do({ type: 'pause' }).match, beforePause);
        expect(await listed({ isClockRunning: true })).toEqual(['running-1']);
        expect(await listed({ statuses: ['live', 'between'] })).toEqual(['running-1', 'paused-1', 'between-1']);
        expect(await listed({ statuses: ['live'], isClockRunning: false })).toEqual(['paused-1']);
        expect(await listed({ statuses: [] })).toEqual([]);
    });

    it.each([
        ['  NANDU ', ['x-1']],
        ['republica ñandú', ['x-1']],
        ["o'farrell", ['x-1']],
        ['pilar', ['y-1', 'x-1']],
        ['  ', ['y-1', 'x-1']],
        ['nandu sauces', []],
        ['%', ['y-1']],
        ['_', ['y-1']],
        ['p_lar', []],
        ["' OR 1=1 --", []],
    ])('searches for "%s"', async (search, ids) => {
        await add(
            new MatchDriver({ teams: teams('El Ñandú', 'O’Farrell'), tournament: 'Copa República', venue: 'Pilar' }, 'x').match,
            new MatchDriver({ teams: teams('Los Sauces', 'Pilará'), tournament: '100% Polo', venue: 'cancha_2' }, 'y').match
        );
        expect(await listed({ search })).toEqual(ids);
    });

    describe('with names spelled in two ways', () => {
        const olderSetup = { date: '2026-05-01', chukkerCount: 1, tournament: 'copa republica', officials: ['ana paz'] };
        const older = new MatchDriver({ ...olderSetup, teams: teams('EL  NANDU', 'Oakmere') }, 'older').withLineups();
        const newerSetup = { date: '2026-06-01', tournament: 'Copa República', venue: 'Pilar', officials: ['', 'Ana Paz'] };
        const newer = new MatchDriver({ ...newerSetup, teams: teams('Los Sauces', 'El Ñandú') }, 'newer');
        older.playChukker('A').do({ type: 'finishMatch' });
        newer.withLineups({ A: [9], B: [] });

        beforeEach(() => add(newer.match, older.match));

        it('filters by team, on either side', async () => {
            expect(await listed({ teamKey: 'elnandu' })).toEqual(['newer-1', 'older-1']);
            expect(await listed({ teamKey: 'oakmere' })).toEqual(['older-1']);
        });

        it('filters by the whole name of a tournament', async () => {
            expect(await listed({ tournamentKey: 'coparepublica' })).toEqual(['newer-1', 'older-1']);
            expect(await listed({ tournamentKey: 'copa' })).toEqual([]);
        });

        it('lists each team once, with its latest spelling and colour', async () => {
            expect(await store.listNames('team')).toMatchObject([
                { key: 'elnandu', name: 'El Ñandú', colorHex: '#000000', lastDate: '2026-06-01', playedCount: 1 },
                { name: 'Los Sauces', playedCount: 0 },
                { name: 'Oakmere', lastDate: '2026-05-01', playedCount: 1 },
            ]);
        });

        it('lists a player with their latest handicap', async () => {
            expect((await store.listNames('player'))[0]).toMatchObject({ name: 'Player A1', handicap: 9 });
        });

        it.each([
            ['tournament', 'Copa República'],
            ['venue', 'Pilar'],
            ['official', 'Ana Paz'],
        ] as const)('lists each %s once, and no blank', async (kind, name) => {
            expect(await store.listNames(kind)).toMatchObject([{ name }]);
        });
    });
});
