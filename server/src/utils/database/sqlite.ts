import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
    CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    SqliteAdapter,
    SqliteDialect,
    SqliteDriver,
    type TransactionSettings,
} from 'kysely';
import {LRUCache} from 'lru-cache';

/** A deferred transaction fails with SQLITE_BUSY_SNAPSHOT when another process writes first. */
class ImmediateDriver extends SqliteDriver {
    override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
        await connection.executeQuery(
            CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
        );
    }
}

/** Makes Kysely migrate in a transaction, so that a failed migration is not left half applied. */
class TransactionalAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

export function sqliteDialect(file: string): Dialect {
    mkdirSync(path.dirname(file), {recursive: true, mode: 0o700});
    const connection = new Sqlite(file);
    connection.pragma('journal_mode = WAL');
    // In WAL mode the default does not flush commits.
    connection.pragma('synchronous = FULL');
    const statements = new LRUCache<string, Sqlite.Statement>({max: 200, memoMethod: sql => connection.prepare(sql)});
    const database = {prepare: (sql: string) => statements.memo(sql), close: () => connection.close()};
    const dialect = new SqliteDialect({database});
    dialect.createDriver = () => new ImmediateDriver({database});
    dialect.createAdapter = () => new TransactionalAdapter();
    return dialect;
}
