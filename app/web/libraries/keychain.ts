// Session storage belongs to one tab, so a customer and staff can be signed in side by side.
interface Entry {
    service?: string;
}

const keyOf = (entry?: Entry) => `keychain:${entry?.service ?? ''}`;

export const ACCESSIBLE = {};

export async function setGenericPassword(username: string, password: string, entry?: Entry) {
    sessionStorage.setItem(keyOf(entry), JSON.stringify({username, password}));
    return true;
}

export async function getGenericPassword(entry?: Entry) {
    return JSON.parse(sessionStorage.getItem(keyOf(entry)) ?? 'false');
}

export async function resetGenericPassword(entry?: Entry) {
    sessionStorage.removeItem(keyOf(entry));
    return true;
}
