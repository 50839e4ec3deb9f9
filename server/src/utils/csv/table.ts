import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;

export interface TableRow {
    /** Where the row starts in the file, from 1. */
    line: number;
    cells: string[];
    /** Why the cells cannot be trusted. */
    fault?: string;
}

export interface Table {
    /** Names in the form `lead_time_min`. */
    header: string[];
    rows: TableRow[];
}

function columnName(cell: string): string {
    return (cell.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join('_');
}

/** The header is the row, under whichever delimiter, that names most of the known columns. */
function findHeader(text: string, columns: string[]): {delimiter: string; index: number; header: string[]} {
    let best = {delimiter: ',', index: 0, header: [] as string[], known: 0};
    for (const delimiter of DELIMITERS) {
        Papa.parse<string[]>(text, {delimiter, newline: '\n', preview: MAX_TITLE_ROWS}).data.forEach((cells, index) => {
            const header = cells.map(columnName);
            const known = columns.filter(column => header.includes(column)).length;
            if (known > best.known) {
                best = {delimiter, index, header, known};
            }
        });
    }
    return best;
}

/** Empty cells may be missing from a row's end, or trail after it; otherwise a wrong width means shifted cells. */
function widthFault(cells: string[], width: number, delimiter: string): string | undefined {
    const splitsNumber = delimiter === ',' && /(^|,)-?\d+,\d+ ?€?(,|$)/.test(cells.join());
    return cells.slice(width).some(Boolean) || (cells.length !== width && splitsNumber)
        ? `${cells.length} cells under ${width} columns; put quotes around any value that holds "${delimiter}"`
        : undefined;
}

/** Leaves out title rows, empty rows and repeats of the header. */
export function parseTable(raw: string, columns: string[]): Table {
    const text = raw.normalize().replace(/\r\n?/g, '\n');
    const {delimiter, index, header} = findHeader(text, columns);
    const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
    const badlyQuoted = new Set(errors.map(({row}) => row));
    const rows: TableRow[] = [];
    let line = 1;
    data.forEach((rawCells, row) => {
        const cells = rawCells.map(cell => cell.trim());
        if (row > index && cells.some(Boolean) && !header.every((name, at) => name === columnName(cells[at] ?? ''))) {
            const fault = badlyQuoted.has(row) ? 'a quote is not closed' : widthFault(cells, header.length, delimiter);
            rows.push({line, cells, fault});
        }
        line += rawCells.join().split('\n').length;
    });
    return {header, rows};
}
