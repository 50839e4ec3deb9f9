/** A browser asks for permission when the position is first read, and gives the same error codes as a phone. */
export default {
    setRNConfiguration() {},
    requestAuthorization: (onGranted?: () => void) => onGranted?.(),
    getCurrentPosition: (...request: Parameters<Geolocation['getCurrentPosition']>) =>
        navigator.geolocation.getCurrentPosition(...request),
};
