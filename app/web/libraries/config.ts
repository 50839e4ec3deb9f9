// The map's stand-in draws no tiles, so any key will do.
export default {SERVER_URL: location.origin, GOOGLE_MAPS_API_KEY: 'not-needed'};
