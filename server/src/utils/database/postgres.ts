import {type Dialect, PostgresDialect} from 'kysely';
import pg from 'pg';
import {statementNames} from './precompile';

export function isPostgresUrl(url: string): boolean {
    return /^postgres(ql)?:\/\//.test(url);
}

/** Kysely sends bare SQL, and `pg` prepares only a statement that has a name. */
function prepareNamedStatements(client: pg.PoolClient): void {
    const query = client.query.bind(client);
    Object.assign(client, {
        query(text: string, values: unknown[]) {
            const name = statementNames.get(text);
            return name ? query({name, text, values}) : query(text, values);
        },
    });
}

export function postgresDialect(url: string): Dialect {
    // Instants, counts and cents all fit a double, and SQLite gives them as numbers.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({connectionString: url, max: 16});
    // A connection that breaks fails its query and is replaced; with no listener, the event would end the process.
    pool.on('error', () => undefined);
    pool.on('connect', client => {
        client.on('error', () => undefined);
        prepareNamedStatements(client);
    });
    return new PostgresDialect({pool});
}
