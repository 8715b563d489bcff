import { forEachPage } from '../db/forEachPage';
import type { MatchStore, ProgressListener } from '../db/store';
import { BackupWriter, type Backup } from './BackupWriter';

export async function createFullBackup(store: MatchStore, exportedAt: number, onProgress?: ProgressListener): Promise<Backup> {
    const writer = new BackupWriter(exportedAt);
    const matchCount = await store.countMatches();
    await forEachPage(store, { plays: 'all' }, ({ matches, unreadableIds }) => {
        for (const match of matches) writer.addMatch(match);
        writer.skipMatches(unreadableIds.length);
        if (matchCount > 0) onProgress?.(Math.min(1, writer.processedCount / matchCount));
    });
    return writer.buildBackup();
}

export async function createMatchBackup(store: MatchStore, matchId: string, exportedAt: number): Promise<Backup> {
    const writer = new BackupWriter(exportedAt);
    const match = await store.load(matchId).catch(() => null);
    if (match) writer.addMatch(match);
    else writer.skipMatches(1);
    return writer.buildBackup();
}
