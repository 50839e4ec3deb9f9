import {DAY, SECOND} from '@click-collect/core/rules/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {focusManager, type Query, QueryClient} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {AppState} from 'react-native';
import {accountKey} from './accountStore';

/** The queries that are kept on the device, by the first part of their key. */
const PERSISTED = ['config', 'towns', 'nearby', 'favourites', 'menu', 'orders', 'order'];
const KEPT_FOR_MS = 30 * DAY;
/** Raise it when a persisted reply changes shape: the cache is then dropped and fetched again. */
const CACHE_FORMAT = '1';

export const queryClient = new QueryClient({
    defaultOptions: {
        // A failure shows Retry at once, and coming back online refetches.
        queries: {retry: false, staleTime: 5 * SECOND, refetchOnWindowFocus: 'always', refetchOnReconnect: 'always'},
        // Never queued for later: nobody wants an order to leave by itself when the network returns.
        mutations: {networkMode: 'always', gcTime: 0},
    },
});

for (const name of PERSISTED) {
    queryClient.setQueryDefaults([name], {gcTime: Infinity});
}

function isWorthKeeping({queryKey: [name], state}: Query): boolean {
    return (
        PERSISTED.includes(String(name)) && state.data !== undefined && Date.now() - state.dataUpdatedAt < KEPT_FOR_MS
    );
}

/** Replaces the cache with the account's own, and keeps that on the device until the returned function is called. */
export async function openQueryCache(accountId: string): Promise<() => void> {
    queryClient.clear();
    let isOpen = true;
    const storage = {
        getItem: (key: string) => AsyncStorage.getItem(key),
        removeItem: (key: string) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one may come after the account has closed.
        setItem: async (key: string, value: string) => isOpen && AsyncStorage.setItem(key, value),
    };
    const [unsubscribe, restored] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({storage, key: accountKey(accountId, 'queries')}),
        maxAge: KEPT_FOR_MS,
        buster: CACHE_FORMAT,
        dehydrateOptions: {shouldDehydrateQuery: isWorthKeeping, shouldDehydrateMutation: () => false},
    });
    // The persister discards a cache that it cannot read, and all of it can be fetched again.
    await restored.catch(() => undefined);
    await queryClient.invalidateQueries({refetchType: 'none'});
    return () => {
        isOpen = false;
        unsubscribe();
    };
}

export function eraseQueryCache(accountId: string): Promise<void> {
    return AsyncStorage.removeItem(accountKey(accountId, 'queries'));
}

export function refetchOnForeground(): void {
    focusManager.setEventListener(setFocused => {
        const subscription = AppState.addEventListener('change', state => setFocused(state !== 'background'));
        return () => subscription.remove();
    });
}
