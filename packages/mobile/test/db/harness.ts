import type { MatchSetup } from '@campana/rules';
import { MatchDriver } from '../../../rules/test/matchDriver';
import type { SqlValue, Statement } from '../../src/db/connection';
import { openSqliteStore } from '../../src/db/sqliteStore';
import type { MatchQuery } from '../../src/db/store';
import { NodeSqlite } from '../support/nodeSqlite';

export const TABLES = ['matches', 'teams', 'players', 'chukkers', 'events'];
export const EVERYTHING: MatchQuery = { plays: 'all', limit: 100 };

/** Notes each statement, and fails the writes that `failOn` matches. */
class WatchedSqlite extends NodeSqlite {
    statements: Statement[] = [];
    failOn: RegExp | null = null;

    override async runAsync(sql: string, params: SqlValue[]) {
        this.statements.push({ sql, params });
        if (this.failOn?.test(sql)) throw new Error('disk I/O error');
        return super.runAsync(sql, params);
    }

    override async getAllAsync<T>(sql: string, params: SqlValue[]) {
        this.statements.push({ sql, params });
        return super.getAllAsync<T>(sql, params);
    }

    async during(task: () => Promise<unknown>) {
        const changes = () => Number(this.database.get('SELECT total_changes() AS n')!.n);
        const before = changes();
        this.statements = [];
        await task();
        return { statements: this.statements, rowsWritten: changes() - before };
    }
}

export async function openWatchedStore() {
    const connection = new WatchedSqlite();
    return { connection, database: connection.database, store: await openSqliteStore(connection) };
}

/** A PRO match in its second chukker, with the clock running and rows in every table. */
export const liveMatch = (name = 'm', setup: Partial<MatchSetup> = {}) =>
    new MatchDriver({ mode: 'pro', ...setup }, name)
        .withLineups()
        .playChukker('AB')
        .startChukker()
        .wait(5)
        .log({ type: 'throwIn', side: 'B' })
        .wait(5);
