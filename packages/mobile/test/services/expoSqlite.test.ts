import { shortMatch } from '@campana/rules/test/matchDriver';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDeviceStore } from '../../src/db/expoSqlite';
import { NodeSqlite } from '../support/nodeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('stores a match through one unshared connection to campana.db', async () => {
    jest.mocked(openDatabaseAsync).mockResolvedValue(new NodeSqlite() as never);
    const { match } = shortMatch().playChukker('AB');
    const store = await openDeviceStore();
    await store.save(match, null);
    expect(await store.load(match.id)).toEqual(match);
    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['campana.db', { useNewConnection: true }]]);
});
