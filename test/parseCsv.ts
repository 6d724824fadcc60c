import Papa from 'papaparse';

/** One object for each row, by column header. Every cell stays a string. */
export function parseCsv(csv: string): Record<string, string>[] {
    return Papa.parse<Record<string, string>>(csv, {header: true, skipEmptyLines: true}).data;
}
