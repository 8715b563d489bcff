import type { Row } from './connection';

/** Reads a row's columns as the types they should hold, and throws at one that does not. */
export class RowReader {
    constructor(private readonly row: Row) {}

    private nullable<T>(column: string, read: () => T): T | null {
        return this.row[column] === null ? null : read();
    }

    private unreadable(column: string): never {
        throw new Error(`Unreadable value in ${column}`);
    }

    text(column: string): string {
        const value = this.row[column];
        return typeof value === 'string' ? value : this.unreadable(column);
    }

    number(column: string): number {
        const value = this.row[column];
        return typeof value === 'number' && Number.isFinite(value) ? value : this.unreadable(column);
    }

    oneOf<T extends string | number>(column: string, options: readonly T[]): T {
        return options.find((option) => option === this.row[column]) ?? this.unreadable(column);
    }

    flag(column: string): boolean {
        return this.oneOf(column, [0, 1]) === 1;
    }

    day(column: string): string {
        const value = this.text(column);
        // `toJSON` returns null for an invalid date, and a day past the end of its month rolls over.
        const isCalendarDate = new Date(`${value}T00:00:00Z`).toJSON() === `${value}T00:00:00.000Z`;
        return isCalendarDate ? value : this.unreadable(column);
    }

    color(column: string): string {
        const value = this.text(column);
        return /^#[0-9a-f]{6}$/i.test(value) ? value : this.unreadable(column);
    }

    textList(column: string): string[] {
        const list: unknown = JSON.parse(this.text(column));
        return Array.isArray(list) && list.every((item) => typeof item === 'string') ? list : this.unreadable(column);
    }

    textOrNull(column: string): string | null {
        return this.nullable(column, () => this.text(column));
    }

    numberOrNull(column: string): number | null {
        return this.nullable(column, () => this.number(column));
    }

    oneOfOrNull<T extends string | number>(column: string, options: readonly T[]): T | null {
        return this.nullable(column, () => this.oneOf(column, options));
    }
}
