import {existsSync, mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {invalid} from '../refusal';
import {requireDatabase} from './open';
import {isPostgresUrl} from './postgres';

/** The copy is one file. Nothing is overwritten. */
export function backUpDatabase(url: string, file: string): void {
    if (isPostgresUrl(url)) {
        throw invalid('backup is for a SQLite file. Back up PostgreSQL with pg_dump');
    }
    requireDatabase(url);
    if (existsSync(file)) {
        throw invalid(`${file} already exists. Choose a new name`);
    }
    mkdirSync(path.dirname(file), {recursive: true});
    const source = new Sqlite(url, {readonly: true});
    try {
        source.prepare('vacuum into ?').run(path.resolve(file));
    } catch (error) {
        rmSync(file, {force: true});
        throw error;
    } finally {
        source.close();
    }
}
