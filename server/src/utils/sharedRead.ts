import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Context} from './context';

type Read<T, Key> = (context: Context, key: Key) => Promise<T>;

/**
 * Lets the requests of one turn of the event loop share one read of each key. The read starts after they have all
 * arrived, so unlike a cache it is never stale.
 */
export function sharedRead<T, Key>(read: Read<T, Key>): Read<T, Key> {
    const waiting = new WeakMap<Context, Map<Key, Promise<T>>>();
    return (context, key) => {
        const reads = waiting.get(context) ?? new Map<Key, Promise<T>>();
        let result = reads.get(key);
        if (!result) {
            result = nextTurn().then(() => {
                reads.delete(key);
                return read(context, key);
            });
            waiting.set(context, reads.set(key, result));
        }
        return result;
    };
}
