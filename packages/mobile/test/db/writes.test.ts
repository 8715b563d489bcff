import type { MatchDriver } from '../../../rules/test/matchDriver';
import { liveMatch, openWatchedStore, TABLES } from './harness';

async function withSavedMatch() {
    const opened = await openWatchedStore();
    const driver = liveMatch();
    await opened.store.save(driver.match, null);
    return { ...opened, driver, saved: driver.match };
}

it.each<[string, (driver: MatchDriver) => unknown, string[]]>([
    ['an equal copy', (driver) => (driver.match = JSON.parse(JSON.stringify(driver.match))), []],
    ['a goal', (driver) => driver.goal('A', 'A1'), ['events']],
    ['an undo', (driver) => driver.do({ type: 'undo' }), ['events']],
    ['a pause', (driver) => driver.do({ type: 'pause' }), ['matches', 'chukkers']],
    ['observations', (driver) => driver.do({ type: 'setObservations', text: 'Rain' }), ['matches']],
    ['a sending off', (driver) => driver.log({ type: 'sentOff', side: 'A', playerId: 'm-A2' }), ['players', 'events']],
])('writes only what changed for %s', async (_, change, tables) => {
    const { store, connection, driver, saved } = await withSavedMatch();
    change(driver);
    const { statements, rowsWritten } = await connection.during(() => store.save(driver.match, saved));
    expect(statements.map(({ sql }) => /(?:INTO|UPDATE|FROM) (\w+)/.exec(sql)?.[1])).toEqual(tables);
    expect(rowsWritten).toBe(tables.length);
});

it('adds a goal to 1,500 plays with one row, without looking into the others', async () => {
    const { store, connection, driver, saved } = await withSavedMatch();
    const get = jest.fn(Reflect.get);
    const filler = Array.from(
        { length: 1500 },
        (_, index) => new Proxy({ ...driver.lastPlay, id: `p${index}`, sequence: 10 + index }, { get })
    );
    const long = (driver.match = { ...saved, plays: [...saved.plays, ...filler] });
    await store.save(long, saved);
    driver.goal('B');
    get.mockClear();
    const { rowsWritten } = await connection.during(() => store.save(driver.match, long));
    expect(get.mock.calls.length).toBe(0);
    expect(rowsWritten).toBe(1);
    expect((await store.load(long.id))?.plays).toHaveLength(long.plays.length + 1);
});

it('fills the columns that follow from the plays', async () => {
    const { store, database, driver, saved } = await withSavedMatch();
    for (const outcome of ['scored', 'missed', 'open'] as const)
        driver.wait(30).log({ type: 'foul', side: 'B', penalty: 'p3', outcome });
    await store.save(driver.log({ type: 'sentOff', side: 'A', playerId: 'm-A2' }).match, saved);
    expect(database.all("SELECT converted, team_id FROM events WHERE type = 'foul' ORDER BY clock_ms")).toEqual(
        [1, 0, null].map((converted) => ({ converted, team_id: saved.teams.B.id }))
    );
    expect(database.all('SELECT id FROM players WHERE sent_off')).toEqual([{ id: 'm-A2' }]);
    expect(database.all('SELECT id FROM players WHERE is_starter')).toHaveLength(8);
    expect(database.all('SELECT current_chukker FROM matches')).toEqual([{ current_chukker: 2 }]);
});

it.each(['matches', 'chukkers', 'events'])('undoes a save that fails at %s, and takes it on a retry', async (table) => {
    const { store, connection, driver, saved } = await withSavedMatch();
    const { match } = driver.wait(500);
    connection.failOn = new RegExp(table);
    await expect(store.save(match, saved)).rejects.toThrow('disk I/O error');
    expect(await store.load(saved.id)).toEqual(saved);
    connection.failOn = null;
    await store.save(match, saved);
    expect(await store.load(saved.id)).toEqual(match);
});

it('runs overlapping calls in turn, so that one failing leaves the others whole', async () => {
    const { store, connection, driver, saved } = await withSavedMatch();
    const between = driver.wait(500).match;
    const next = driver.startChukker().goal('A').match;
    const doomed = liveMatch('doomed').match;
    connection.failOn = /INSERT INTO events/;
    const results = await Promise.allSettled([
        store.save(between, saved),
        store.save(doomed, null),
        store.load(saved.id),
        store.save(next, between),
    ]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }, { value: between }, { status: 'fulfilled' }]);
    expect(await store.load(saved.id)).toEqual(next);
    expect(await store.load(doomed.id)).toBeNull();
});

it.each(['ON', 'OFF'])('deletes every row of a match with foreign keys %s', async (setting) => {
    const { store, database, saved } = await withSavedMatch();
    const filledTables = () => TABLES.filter((table) => database.get(`SELECT 1 FROM ${table}`));
    database.exec(`PRAGMA foreign_keys = ${setting}`);
    expect(filledTables()).toEqual(TABLES);
    await store.delete(saved.id);
    expect(filledTables()).toEqual([]);
});

it('keeps the whole match when its deletion fails midway', async () => {
    const { store, connection, saved } = await withSavedMatch();
    connection.failOn = /DELETE FROM matches/;
    await expect(store.delete(saved.id)).rejects.toThrow('disk I/O error');
    expect(await store.load(saved.id)).toEqual(saved);
});
