import {existsSync} from 'node:fs';
import {Kysely, type Migration, Migrator, sql} from 'kysely';
import {migrations} from '../../migrations';
import type {StoreTypes} from '../../migrations/statements';
import {invalid} from '../refusal';
import {isPostgresUrl, postgresDialect} from './postgres';
import {sqliteDialect} from './sqlite';
import type {Database} from './tables';

function migrationsFor(types: StoreTypes): Record<string, Migration> {
    return Object.fromEntries(
        Object.entries(migrations).map(([name, statements]): [string, Migration] => [
            name,
            {
                async up(db) {
                    for (const statement of statements(types)) {
                        await sql.raw(statement).execute(db);
                    }
                },
            },
        ]),
    );
}

/** Opens a SQLite file, `:memory:` or `postgres://…`, and brings it up to date. */
export async function openDatabase(url: string): Promise<Database> {
    const [dialect, serialKey] = isPostgresUrl(url)
        ? [postgresDialect(url), 'bigint generated always as identity primary key']
        : [sqliteDialect(url), 'integer primary key autoincrement'];
    const db: Database = new Kysely({dialect});
    const provider = {getMigrations: async () => migrationsFor({serialKey})};
    const {error} = await new Migrator({db, provider}).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    return db;
}

/** For commands that a mistyped path must not send to a new, empty file. */
export function requireDatabase(url: string): void {
    if (!isPostgresUrl(url) && !existsSync(url)) {
        throw invalid(`There is no database at ${url} (DATABASE_URL)`);
    }
}
