import Config from 'react-native-config';

export const SERVER_URL = (Config.SERVER_URL || 'http://localhost:3000').replace(/\/+$/, '');
