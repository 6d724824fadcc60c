import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Functions that read a row's cells, by column header. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

// Papa Parse's own pattern misses text with a line break, leading spaces, or the full-width forms of the signs.
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** The byte order mark makes spreadsheets read UTF-8. Text is always quoted, since some locales split at semicolons. */
export function formatCsv<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
    const cellReaders = Object.values(columns);
    const table = [Object.keys(columns), ...rows.map(row => cellReaders.map(readCell => readCell(row)))];
    const body = Papa.unparse(table, {
        escapeFormulae: FORMULA_PATTERN,
        quotes: (cell: CsvCell) => typeof cell === 'string',
    });
    return `${Papa.BYTE_ORDER_MARK}${body}\r\n`;
}
