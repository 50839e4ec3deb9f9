import {type Dialect, PostgresDialect} from 'kysely';
import pg from 'pg';

export function isPostgresUrl(url: string): boolean {
    return /^postgres(ql)?:\/\//.test(url);
}

export function postgresDialect(url: string): Dialect {
    // Instants, counts and cents all fit a double, and SQLite gives them as numbers.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({connectionString: url, max: 16});
    // The pool replaces an idle connection that breaks; with no listener, the event would end the process.
    pool.on('error', () => undefined);
    return new PostgresDialect({pool});
}
