import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/db/connection';

/** Real SQLite, in memory or on a file, behind the calls that expo-sqlite offers. */
export class NodeSqlite implements SqlConnection {
    readonly database: Database;

    constructor(path = ':memory:') {
        this.database = new Database(path);
        // Foreign keys start off, as on a phone. This build has no shared memory, so WAL needs the exclusive lock.
        this.database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');
    }

    async execAsync(sql: string) {
        this.database.exec(sql);
    }

    async runAsync(sql: string, params: SqlValue[]) {
        return this.database.run(sql, params);
    }

    async getAllAsync<T>(sql: string, params: SqlValue[]) {
        return this.database.all(sql, params) as T[];
    }

    async withTransactionAsync(task: () => Promise<void>) {
        await this.execAsync('BEGIN');
        try {
            await task();
            await this.execAsync('COMMIT');
        } finally {
            if (this.database.inTransaction) await this.execAsync('ROLLBACK');
        }
    }

    async closeAsync() {
        this.database.close();
    }
}
