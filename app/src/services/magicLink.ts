import {api, nothing} from '../utils/http';

export async function requestMagicLink(email: string): Promise<void> {
    await api('POST /auth/magic-link', nothing, {body: {email}});
}

export function listenForMagicLinks(): void {}
