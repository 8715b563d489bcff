import { applyCommands, catchUp, isClockRunning, type Match } from '@campana/rules';
import { dequal } from 'dequal';
import { v4 as createId } from 'uuid';
import type { MatchStore, ProgressListener } from '../db/store';
import type { PickedFile } from '../services/sharing';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './backupFormat';
import { parseEnvelope } from './parseEnvelope';
import { getMatchReference, parseMatch } from './parseMatch';

/** Two different versions of the match with one id. */
export interface Conflict {
    /** Null if the stored version is unreadable. */
    readonly stored: Match | null;
    readonly incoming: Match;
}

export interface RestorePlan {
    readonly additions: readonly Match[];
    readonly conflicts: readonly Conflict[];
    readonly identicalCount: number;
}

/** Stops a running clock at its reading at `exportedAt`, so that every restore of a file gives the same match. */
function stopClock(match: Match, exportedAt: number): Match {
    if (!isClockRunning(match)) return match;
    const verdict = applyCommands(match, [{ type: 'pause' }], { now: exportedAt, newId: createId });
    // The pause is refused if the final bell was already due, and then that bell stops the clock.
    return verdict.ok ? verdict.match : catchUp(match, exportedAt);
}

/** Validates the whole file and compares it with the store, without writing. Throws a `BackupError` if it is invalid. */
export async function planRestore(store: MatchStore, file: PickedFile, onProgress?: ProgressListener): Promise<RestorePlan> {
    if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('fileTooLarge', { limit: MAX_BACKUP_MEGABYTES });
    const { matches: entries, exportedAt } = parseEnvelope(await file.readText());

    const additions: Match[] = [];
    const conflicts: Conflict[] = [];
    const matchIds = new Set<string>();
    for (const [index, entry] of entries.entries()) {
        const incoming = stopClock(parseMatch(entry, index), exportedAt);
        if (isClockRunning(incoming)) throw new BackupError('invalidClock', { match: getMatchReference(entry, index) });
        if (matchIds.has(incoming.id)) throw new BackupError('duplicateMatch', { match: getMatchReference(entry, index) });
        matchIds.add(incoming.id);

        const stored = await store.load(incoming.id).catch(() => 'unreadable' as const);
        if (stored === null) additions.push(incoming);
        else if (stored === 'unreadable') conflicts.push({ stored: null, incoming });
        else if (!dequal(stored, incoming)) conflicts.push({ stored, incoming });
        onProgress?.((index + 1) / entries.length);
    }
    return { additions, conflicts, identicalCount: entries.length - additions.length - conflicts.length };
}
