import { nameKey } from '@campana/rules';
import { THROW_IN_AT } from '@campana/rules/test/matchDriver';
import { createFullBackup } from '../../src/backup/createBackup';
import { MatchLibrary } from '../../src/state/MatchLibrary';
import { EVERYTHING, liveMatch, openWatchedStore } from './harness';

const corruptMatch = liveMatch('corrupt', { date: '2027-02-01', tournament: 'Spring Cup' }).match;
const intactMatch = liveMatch('intact', { tournament: 'Spring Cup', venue: 'Field 1', officials: ['Inés Paz', '', ''] }).match;

describe.each([
    "UPDATE matches SET mode = 'arena'",
    "UPDATE matches SET date = '2027-13-45'",
    "UPDATE matches SET date = '2027-02-30'",
    "UPDATE matches SET officials = '['",
    "UPDATE teams SET color_hex = 'reddish'",
    "UPDATE players SET handicap = 'high'",
])('with a newer running match corrupted by %s', (corruptingSql) => {
    let store;

    beforeAll(async () => {
        const opened = await openWatchedStore();
        store = opened.store;
        await store.save(corruptMatch, null);
        opened.database.exec(corruptingSql);
        await store.save(intactMatch, null);
    });

    it('start-up resumes the intact clock', async () => {
        const library = new MatchLibrary(store);
        await library.openRunning();
        expect(library.sessions.get().map(({ id }) => id)).toEqual([intactMatch.id]);
    });

    it.each([{}, { teamKey: nameKey('Los Aromos') }, { tournamentKey: nameKey('Spring Cup') }])(
        'the list for %j holds the intact match',
        async (filter) => {
            expect(await store.list({ ...EVERYTHING, ...filter })).toEqual({
                matches: [intactMatch],
                unreadableIds: [corruptMatch.id],
                next: null,
            });
        }
    );

    it.each([
        ['team', 'Los Aromos'],
        ['player', 'Player A1'],
        ['tournament', 'Spring Cup'],
        ['venue', 'Field 1'],
        ['official', 'Inés Paz'],
    ])('the %s names include %s, with no corrupt value', async (kind, expectedName) => {
        const { colorHex, handicap, lastDate } = (await store.listNames(kind)).find(({ name }) => name === expectedName);
        expect([null, '#C8102E']).toContain(colorHex);
        expect([null, 2]).toContain(handicap);
        expect(['2027-01-07', '2027-02-01']).toContain(lastDate);
    });

    it('a backup holds the intact match and counts the other', async () => {
        const { text, skippedCount } = await createFullBackup(store, THROW_IN_AT);
        expect(JSON.parse(text).matches).toMatchObject([{ id: intactMatch.id }]);
        expect(skippedCount).toBe(1);
    });
});
