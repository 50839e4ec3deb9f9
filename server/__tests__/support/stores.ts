import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** The `DATABASE_URL` of a new, empty database of the store under test. */
export async function emptyDatabase() {
    return path.join(mkdtempSync(path.join(tmpdir(), 'click-collect-')), 'test.sqlite');
}
