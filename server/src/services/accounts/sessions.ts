import {hash, randomBytes} from 'node:crypto';
import type {Role} from '@click-collect/core/entities/account';
import {MINUTE} from '@click-collect/core/rules/durations';
import type {Context} from '../../utils/context';
import {precompile} from '../../utils/database/precompile';
import {Refusal} from '../../utils/refusal';

const FRESH_SIGN_IN_MS = 10 * MINUTE;

/** Who is asking, and from which device. */
export interface Caller {
    id: string;
    display_name: string;
    role: Role;
    restaurant_id: string | null;
    token_hash: string;
    push_token: string | null;
    signed_in_at: number;
}

export function newToken(): string {
    return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
    return hash('sha256', token, 'base64url');
}

/** Gives the bearer token, of which only the hash is kept. */
export async function openSession({db, clock}: Context, userId: string): Promise<string> {
    const token = newToken();
    await db
        .insertInto('sessions')
        .values({token_hash: hashToken(token), user_id: userId, created_at: clock.now()})
        .execute();
    return token;
}

const selectCaller = precompile((db, {token_hash}: {token_hash: string}) =>
    db
        .selectFrom('sessions')
        .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
        .select(['id', 'display_name', 'role', 'restaurant_id', 'token_hash', 'push_token'])
        .select('sessions.created_at as signed_in_at')
        .where('token_hash', '=', token_hash),
);

export async function findCaller({db}: Context, token: string): Promise<Caller | undefined> {
    return (await selectCaller(db, {token_hash: hashToken(token)}))[0];
}

export function requireFreshSignIn({clock}: Context, caller: Caller): void {
    if (clock.now() - caller.signed_in_at >= FRESH_SIGN_IN_MS) {
        throw new Refusal('sign_in_again', 'For your safety, sign in again first');
    }
}
