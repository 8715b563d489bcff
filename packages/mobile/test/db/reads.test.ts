import { defaultSettings } from '../../src/db/settings';
import type { MatchQuery } from '../../src/db/store';
import { EVERYTHING, liveMatch, openWatchedStore } from './harness';

describe('rows that make no sense', () => {
    it.each([
        "DELETE FROM teams WHERE side = 'B'",
        'DELETE FROM chukkers WHERE number = 1',
        'DELETE FROM chukkers WHERE number = 2',
        "UPDATE matches SET status = 'postponed'",
        "UPDATE matches SET officials = '['",
        "UPDATE matches SET officials = '[1]'",
        "UPDATE matches SET date = 'soon'",
        "UPDATE teams SET color_hex = 'reddish'",
        "UPDATE players SET team_id = 'nobody'",
        'UPDATE players SET position = 5',
        "UPDATE chukkers SET elapsed_ms = 'long'",
        "UPDATE events SET type = 'try'",
        "UPDATE events SET team_id = 'nobody'",
        'UPDATE events SET chukker_number = 9',
    ])('after %s, the match is reported, hides no other and can be deleted', async (damage) => {
        const { store, database } = await openWatchedStore();
        const [bad, good] = [liveMatch('bad').match, liveMatch('good').match];
        await store.save(bad, null);
        database.exec(damage);
        await store.save(good, null);
        expect(await store.list(EVERYTHING)).toEqual({ matches: [good], unreadableIds: [bad.id], next: null });
        await expect(store.load(bad.id)).rejects.toThrow();
        await store.delete(bad.id);
        expect(await store.list(EVERYTHING)).toEqual({ matches: [good], unreadableIds: [], next: null });
    });

    it('pages on past an unreadable match', async () => {
        const { store, database } = await openWatchedStore();
        const older = liveMatch('older', { date: '2026-12-01' }).match;
        await store.save(liveMatch('bad').match, null);
        database.exec('DELETE FROM teams');
        await store.save(older, null);
        const first = await store.list({ plays: 'all', limit: 1 });
        expect(first).toMatchObject({ matches: [], unreadableIds: ['bad-1'] });
        expect((await store.list({ plays: 'all', limit: 1, after: first.next })).matches).toEqual([older]);
    });

    it('treats unreadable settings as none', async () => {
        const { store, database } = await openWatchedStore();
        await store.saveSettings(defaultSettings('es'));
        database.exec("UPDATE settings SET language = 'xx'");
        expect(await store.loadSettings()).toBeNull();
    });
});

describe('the cost of a page', () => {
    let opened: Awaited<ReturnType<typeof openWatchedStore>>;
    const after = { date: '2027-01-08', createdAt: 0, id: '' };

    beforeAll(async () => {
        opened = await openWatchedStore();
        for (let index = 0; index < 30; index++) await opened.store.save(liveMatch(`m${index}`).match, null);
    });

    async function plansOf(query: Partial<MatchQuery>) {
        const { statements } = await opened.connection.during(() => opened.store.list({ plays: 'goals', limit: 20, ...query }));
        return statements.map(({ sql, params }) =>
            opened.database
                .all(`EXPLAIN QUERY PLAN ${sql}`, params)
                .map(({ detail }) => detail)
                .join('\n')
        );
    }

    it.each([1, 30])('is five queries for %i matches', async (limit) => {
        expect(await plansOf({ limit })).toHaveLength(5);
    });

    it.each<[Partial<MatchQuery>, string]>([
        [{}, 'SCAN matches USING INDEX matches_by_date'],
        [{ search: 'aromos' }, 'SCAN matches USING INDEX matches_by_date'],
        [{ after }, 'SEARCH matches USING INDEX matches_by_date'],
        [{ isClockRunning: true }, 'SEARCH matches USING INDEX matches_by_clock'],
        [{ statuses: ['live'], after }, 'SEARCH matches USING INDEX matches_by_status'],
    ])('walks an index in order for %j', async (query, step) => {
        const [plan] = await plansOf(query);
        expect(plan).toContain(step);
        expect(plan).not.toMatch(/TEMP B-TREE|SCAN teams/);
    });

    it('finds several statuses by index', async () => {
        expect((await plansOf({ statuses: ['live', 'between'] }))[0]).toContain('SEARCH matches USING INDEX matches_by_status');
    });

    it('reads no rows of other matches, and no plays but goals', async () => {
        const [, ...children] = await plansOf({});
        for (const plan of children) expect(plan).toMatch(/^SEARCH \w+ USING INDEX \w+ \(match_id=\?/);
        expect(children.at(-1)).toContain('goals_by_match');
    });
});
