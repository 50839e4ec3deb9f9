import type {GeolocationConfiguration} from '@react-native-community/geolocation';

let mayAsk = true;

/** A browser gives the same error codes as a phone. */
export default {
    setRNConfiguration({skipPermissionRequests}: GeolocationConfiguration) {
        mayAsk = !skipPermissionRequests;
    },
    async getCurrentPosition(onFix: PositionCallback, onError: (error: {code: number}) => void, fix: PositionOptions) {
        if (mayAsk || (await navigator.permissions.query({name: 'geolocation'})).state === 'granted') {
            navigator.geolocation.getCurrentPosition(onFix, onError, fix);
        } else {
            onError({code: GeolocationPositionError.PERMISSION_DENIED});
        }
    },
};
