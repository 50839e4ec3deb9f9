import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabase} from './cluster';

/** Set by the `server (PostgreSQL)` project. */
export const ON_POSTGRES = Boolean((globalThis as {ON_POSTGRES?: true}).ON_POSTGRES);

const folders: string[] = [];

afterAll(() => folders.forEach(folder => rmSync(folder, {recursive: true, force: true})));

/** Removed after the file's tests. */
export function scratchFolder() {
    folders.push(mkdtempSync(path.join(tmpdir(), 'click-collect-')));
    return folders.at(-1)!;
}

/** The `DATABASE_URL` of a new, empty database of the store under test. */
export async function emptyDatabase() {
    return ON_POSTGRES ? createDatabase(process.env.TEST_CLUSTER_URL!) : path.join(scratchFolder(), 'test.sqlite');
}
