import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteStore } from './sqliteStore';
import type { MatchStore } from './store';

const DATABASE_NAME = 'campana.db';

export async function openDeviceStore(): Promise<MatchStore> {
    return openSqliteStore(await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }));
}
