import type {Point} from '@click-collect/core/entities/place';
import {MINUTE, SECOND} from '@click-collect/core/rules/durations';
import Geolocation from '@react-native-community/geolocation';

export type PositionFailure = 'denied' | 'blocked' | 'unavailable' | 'timeout';

/** High accuracy fails under an approximate-only permission, and ranking restaurants does not need it. */
const FIX = {enableHighAccuracy: false, timeout: 15 * SECOND, maximumAge: MINUTE};
/** The library may never call back, as when the system's question is left unanswered. */
const WAIT_LIMIT_MS = FIX.timeout + 5 * SECOND;
/** The library reports a block as a denial. One that comes this fast cannot be a person's answer. */
const UNASKED_MS = 0.8 * SECOND;

const DENIED = 1;
const TIMEOUT = 3;

function failureOf(code: number, waitedMs: number): PositionFailure {
    if (code === DENIED) {
        return waitedMs < UNASKED_MS ? 'blocked' : 'denied';
    }
    return code === TIMEOUT ? 'timeout' : 'unavailable';
}

/** Always answers. Without `mayAsk`, a missing permission is a failure and the system shows nothing. */
export function readPosition({mayAsk}: {mayAsk: boolean}): Promise<Point | PositionFailure> {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: !mayAsk,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
    });
    const startedAt = Date.now();
    return new Promise(resolve => {
        setTimeout(() => resolve('timeout'), WAIT_LIMIT_MS);
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
            ({code}) => resolve(failureOf(code, Date.now() - startedAt)),
            FIX,
        );
    });
}
