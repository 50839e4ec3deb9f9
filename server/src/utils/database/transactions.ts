import type {Context} from '../context';

export function inTransaction<C extends Context, T>(context: C, work: (context: C) => Promise<T>): Promise<T> {
    return context.db.transaction().execute(db => work({...context, db}));
}

/** Several reads that see one state of the database, and hold up no writer. */
export function inSnapshot<C extends Context, T>(context: C, work: (context: C) => Promise<T>): Promise<T> {
    return context.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(db => work({...context, db}));
}
