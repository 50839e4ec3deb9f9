import type {z} from 'zod';
import {invalid} from '../refusal';
import {readTextFile} from '../textFile';
import {parseTable} from './table';

const MAX_ROWS = 200_000;
const MAX_LISTED_PROBLEMS = 1000;
const MAX_QUOTED_LENGTH = 60;

export interface RowProblem {
    column: string;
    message: string;
}

/** For what a schema cannot see, such as repeats. Called in the file's order, on each row that fits the schema. */
export type RowCheck<Row> = (row: Row, line: number) => RowProblem | undefined;

function checkHeader(file: string, header: string[], columns: string[], required: string[]): void {
    const missing = required.filter(column => !header.includes(column));
    if (missing.length > 0) {
        throw invalid(
            `${file}: expected a sheet saved as CSV, with a header row; missing columns: ${missing.join(', ')}`,
        );
    }
    const repeated = columns.filter(column => header.indexOf(column) !== header.lastIndexOf(column));
    if (repeated.length > 0) {
        throw invalid(`${file}: the header repeats columns: ${repeated.join(', ')}`);
    }
}

function refusalFor(file: string, problems: string[]): Error {
    const unlisted = problems.length - MAX_LISTED_PROBLEMS;
    const lines = [...problems.slice(0, MAX_LISTED_PROBLEMS), ...(unlisted > 0 ? [`and ${unlisted} more`] : [])];
    return invalid([`${file}: nothing was imported`, ...lines].join('\n  '));
}

/**
 * Reads a spreadsheet's CSV into rows of `schema`, or refuses with every bad row's line and column.
 *
 * The schema's keys are the columns, and its fields get trimmed text. An `.optional()` column may be left out of the
 * file, and its key is then absent from the rows; an empty cell in it is `undefined`.
 */
export async function readCsv<Schema extends z.ZodObject>(
    file: string,
    schema: Schema,
    check?: RowCheck<z.output<Schema>>,
): Promise<z.output<Schema>[]> {
    const columns = Object.keys(schema.shape);
    const required = columns.filter(column => !schema.shape[column].safeParse(undefined).success);
    const {header, rows} = parseTable(await readTextFile(file), columns);
    checkHeader(file, header, columns, required);
    if (rows.length === 0 || rows.length > MAX_ROWS) {
        throw invalid(`${file}: expected 1 to ${MAX_ROWS} rows under the header, found ${rows.length}`);
    }

    const present = columns.map(column => ({column, at: header.indexOf(column)})).filter(({at}) => at >= 0);
    const values: z.output<Schema>[] = [];
    const problems: string[] = [];
    for (const {line, cells, fault} of rows) {
        if (fault) {
            problems.push(`line ${line}: ${fault}`);
            continue;
        }
        const record = Object.fromEntries(
            present.map(({column, at}) => [column, cells[at] || (required.includes(column) ? '' : undefined)]),
        );
        const {data, error} = schema.safeParse(record);
        const found = error?.issues.map(({path, message}) => ({column: String(path[0] ?? columns[0]), message}));
        for (const {column, message} of found ?? [check?.(data!, line) ?? []].flat()) {
            const cell = JSON.stringify((record[column] ?? '').slice(0, MAX_QUOTED_LENGTH));
            problems.push(`line ${line}, column ${column} (${cell}): ${message}`);
        }
        values.push(data!);
    }
    if (problems.length > 0) {
        throw refusalFor(file, problems);
    }
    return values;
}
