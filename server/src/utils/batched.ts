import DataLoader from 'dataloader';
import type {Context} from './context';
import type {Database} from './database/tables';

export const MAX_BATCH = 16;

/**
 * Lets the requests of one turn of the event loop share one trip to the database. The trip starts after they have all
 * arrived, so unlike a cache it is never stale. `run` gives a result for each input.
 */
export function batched<In, Out>(
    run: (db: Database, inputs: readonly In[]) => Promise<Out[]>,
): (context: Context, input: In) => Promise<Out> {
    const loaders = new WeakMap<Database, DataLoader<In, Out>>();
    const options = {cache: false, maxBatchSize: MAX_BATCH, batchScheduleFn: setImmediate};
    return ({db}, input) => {
        if (!loaders.has(db)) {
            loaders.set(db, new DataLoader(inputs => run(db, inputs), options));
        }
        return loaders.get(db)!.load(input);
    };
}
