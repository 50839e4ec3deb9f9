import {batched} from '../../utils/batched';
import type {Context} from '../../utils/context';
import {precompile} from '../../utils/database/precompile';
import type {Database} from '../../utils/database/tables';
import {restaurantFromRow, type StoredRestaurant} from './reading';

interface Directory {
    revisionSum: number;
    /** Of every restaurant, by id. */
    revisions: Map<string, number>;
    active: StoredRestaurant[];
}

const selectRevisionSum = precompile(db =>
    db.selectFrom('restaurants').select(db.fn.sum<number>('revision').as('revisionSum')),
);

const directories = new WeakMap<Database, Directory>();

/** Revisions only rise and restaurants are never deleted, so the sum of the revisions tells whether any has changed. */
async function readDirectory(db: Database): Promise<Directory> {
    const {revisionSum} = (await selectRevisionSum(db, {}))[0]!;
    let directory = directories.get(db);
    if (directory?.revisionSum !== revisionSum) {
        const rows = await db.selectFrom('restaurants').selectAll().orderBy('ref').execute();
        directory = {
            revisionSum,
            revisions: new Map(rows.map(({id, revision}) => [id, revision])),
            active: rows.filter(({active}) => active).map(restaurantFromRow),
        };
        directories.set(db, directory);
    }
    return directory;
}

const readForAll = batched(async (db, askers: readonly Context[]) =>
    Array<Directory>(askers.length).fill(await readDirectory(db)),
);

/** The restaurants as they now stand, whichever process last changed one. */
export function currentDirectory(context: Context): Promise<Directory> {
    return readForAll(context, context);
}
