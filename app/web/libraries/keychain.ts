// Session storage belongs to one tab, so a customer and staff can be signed in side by side.
const KEY = 'keychain';

export const setGenericPassword = async (username: string, password: string) =>
    sessionStorage.setItem(KEY, JSON.stringify({username, password}));

export const getGenericPassword = async () => JSON.parse(sessionStorage.getItem(KEY) ?? 'false');

export const resetGenericPassword = async () => sessionStorage.removeItem(KEY);
