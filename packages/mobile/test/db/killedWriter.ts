// The child process of kill.test.ts. It applies changes through the real store, and sends itself SIGKILL at one point.
import type { Match } from '@campana/rules';
import fs from 'node:fs';
import type { SqlValue } from '../../src/db/connection';
import type { AppSettings } from '../../src/db/settings';
import { openSqliteStore } from '../../src/db/sqliteStore';
import type { MatchStore } from '../../src/db/store';
import { NodeSqlite } from '../support/nodeSqlite';

export type Change =
    | { type: 'save'; match: Match; previous: Match | null }
    | { type: 'saveAll'; matches: Match[] }
    | { type: 'delete'; id: string }
    | { type: 'saveSettings'; settings: AppSettings };

export interface KillPoint {
    /** `sql` is just after a statement, and `file` is partway through a write to the database or its log. */
    kind: 'sql' | 'file';
    index: number;
    writtenFraction: number;
}

const STDOUT = 1;
const { writeSync } = fs;

export function applyChange(store: MatchStore, change: Change) {
    if (change.type === 'save') return store.save(change.match, change.previous);
    if (change.type === 'saveAll') return store.saveAll(change.matches);
    if (change.type === 'delete') return store.delete(change.id);
    return store.saveSettings(change.settings);
}

/** Prints a line for each point passed (`sql` or `file`) and for each acknowledged change (`ack`). */
export async function writeUntilKilled(databasePath: string, changes: Change[], killPoint: KillPoint | null) {
    const pointCounts = { sql: 0, file: 0 };
    const isKillPoint = (kind: KillPoint['kind']) => killPoint?.kind === kind && killPoint.index === pointCounts[kind];
    const passPoint = (kind: KillPoint['kind']) => {
        if (isKillPoint(kind)) process.kill(process.pid, 'SIGKILL');
        pointCounts[kind] += 1;
        writeSync(STDOUT, `${kind}\n`);
    };

    // node-sqlite3-wasm makes every file write through this function.
    fs.writeSync = ((descriptor: number, buffer: Uint8Array, offset: number, length: number, position: number) => {
        const byteCount = isKillPoint('file') ? Math.floor(length * killPoint!.writtenFraction) : length;
        const writtenCount = writeSync(descriptor, buffer, offset, byteCount, position);
        passPoint('file');
        return writtenCount;
    }) as typeof fs.writeSync;

    class KillableSqlite extends NodeSqlite {
        override async execAsync(sql: string) {
            await super.execAsync(sql);
            passPoint('sql');
        }

        override async runAsync(sql: string, params: SqlValue[]) {
            const result = await super.runAsync(sql, params);
            passPoint('sql');
            return result;
        }
    }

    const connection = new KillableSqlite(databasePath);
    const store = await openSqliteStore(connection);
    for (const change of changes) {
        await applyChange(store, change);
        writeSync(STDOUT, 'ack\n');
    }
    // Closing checkpoints the log into the database file.
    await connection.closeAsync();
}
