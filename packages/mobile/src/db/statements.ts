import type { Row, SqlConnection, Statement } from './connection';

/** Keeps the widest table well under SQLite's 32,766 parameters a statement. */
const ROWS_PER_INSERT = 200;

export const placeholders = (values: readonly unknown[]): string => `(${values.map(() => '?').join(', ')})`;

/** The rows must all have the same columns, in the same order. */
export function insertRows(verb: 'INSERT' | 'INSERT OR REPLACE', table: string, rows: readonly Row[]): Statement[] {
    const columns = Object.keys(rows[0] ?? {});
    const statements: Statement[] = [];
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const batch = rows.slice(start, start + ROWS_PER_INSERT);
        statements.push({
            sql: `${verb} INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders(columns)).join(', ')}`,
            params: batch.flatMap((row) => Object.values(row)),
        });
    }
    return statements;
}

/** All or none. A lone statement is a transaction already, which spares a goal two calls to the database. */
export function runAtomically(connection: SqlConnection, statements: readonly Statement[]): Promise<void> {
    const runAll = async (): Promise<void> => {
        for (const { sql, params } of statements) await connection.runAsync(sql, params);
    };
    return statements.length > 1 ? connection.withTransactionAsync(runAll) : runAll();
}
