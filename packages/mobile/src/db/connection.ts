export type SqlValue = string | number | null;
export type Row = Readonly<Record<string, SqlValue>>;

export interface Statement {
    readonly sql: string;
    readonly params: SqlValue[];
}

/** The part of expo-sqlite's `SQLiteDatabase` that the store uses. */
export interface SqlConnection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
    getAllAsync<T>(sql: string, params: SqlValue[]): Promise<T[]>;
    withTransactionAsync(task: () => Promise<void>): Promise<void>;
    closeAsync(): Promise<void>;
}
