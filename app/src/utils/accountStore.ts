import AsyncStorage from '@react-native-async-storage/async-storage';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';

export function accountKey(accountId: string, name: string): string {
    return `account/${accountId}/${name}`;
}

/** Device state that belongs to one account and survives restarts. The session lists each store, to open it. */
export interface AccountStore<T> {
    get(): T;
    use<Part>(select: (state: T) => Part): Part;
    /** Shows at once, and resolves when the change is on disk. */
    save(change: Partial<T>): Promise<void>;
    open(accountId: string): Promise<void>;
    /** Nothing more is written, and the state stays for the screens that are on their way out. */
    close(): void;
}

export function createAccountStore<T extends object>(name: string, initial: T): AccountStore<T> {
    const store = createStore<T>(() => initial);
    let key: string | null = null;
    return {
        get: store.getState,
        use: function useAccountStore(select) {
            return useStore(store, select);
        },
        async save(change) {
            store.setState(change);
            if (key) {
                await AsyncStorage.setItem(key, JSON.stringify(store.getState()));
            }
        },
        async open(accountId) {
            const stored = await AsyncStorage.getItem(accountKey(accountId, name));
            store.setState({...initial, ...JSON.parse(stored ?? '{}')}, true);
            key = accountKey(accountId, name);
        },
        close() {
            key = null;
        },
    };
}

export async function eraseAccountStores(accountId: string): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(accountKey(accountId, '')));
    await Promise.all(keys.map(key => AsyncStorage.removeItem(key)));
}
