import type { Match } from '@campana/rules';
import type { TextKey, Words } from '../i18n/words';
import type { CsvRow } from './formatCsv';

/** The columns of one kind of CSV file, after those that identify the match. */
export interface CsvTable {
    readonly headings: readonly TextKey[];
    /** Each row has one cell per entry of `headings`. */
    readonly buildRows: (match: Match, words: Words) => CsvRow[];
}
