import {SECOND} from '@click-collect/core/rules/durations';
import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {timedFetch} from './timedFetch';

const CHECK_LIMIT_MS = 10 * SECOND;
const RECHECK_MS = 3 * SECOND;

let recheck: ReturnType<typeof setTimeout> | undefined;
let latestCheck = 0;

/** Online means that our server answers: a network can be up without it. Keeps asking until it does. */
export function checkConnection(): void {
    clearTimeout(recheck);
    const check = ++latestCheck;
    void timedFetch('/health', {}, CHECK_LIMIT_MS).then(reply => {
        if (check === latestCheck) {
            const online = typeof reply === 'object' && reply.status === 200;
            onlineManager.setOnline(online);
            recheck = online ? undefined : setTimeout(checkConnection, RECHECK_MS);
        }
    });
}

export function watchConnection(): void {
    // Left to itself, NetInfo polls a Google address.
    NetInfo.configure({reachabilityShouldRun: () => false});
    onlineManager.setEventListener(setOnline =>
        NetInfo.addEventListener(({isConnected}) => {
            if (isConnected === false) {
                setOnline(false);
            }
            checkConnection();
        }),
    );
}

export function useOnline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
