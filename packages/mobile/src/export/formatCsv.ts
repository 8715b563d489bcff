import Papa from 'papaparse';

/** Null is an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

/** Papa Parse's default pattern does not match text that has a line break, such as a note. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** A spreadsheet expects semicolons between columns where `decimalSeparator` is a comma. */
export function formatCsv(rows: readonly CsvRow[], decimalSeparator: string | null): string {
    const hasDecimalComma = decimalSeparator === ',';
    // Integers stay numbers, so that a handicap of -1 is not escaped as a formula.
    const localizeCell = (cell: CsvCell): CsvCell =>
        hasDecimalComma && typeof cell === 'number' && !Number.isInteger(cell) ? String(cell).replace('.', ',') : cell;
    const localizedRows = rows.map((row) => row.map(localizeCell));
    const text = Papa.unparse(localizedRows, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PREFIX });
    // Without the byte-order mark, Excel does not read the file as UTF-8.
    return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
