import {hash, randomBytes} from 'node:crypto';
import type {Role} from '@click-collect/core/entities/account';
import {MINUTE} from '@click-collect/core/rules/durations';
import {batched, MAX_BATCH} from '../../utils/batched';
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

const BATCH_PLACES = [...Array(MAX_BATCH).keys()];

const selectCallers = precompile((db, hashes: string[]) =>
    db
        .selectFrom('sessions')
        .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
        .select(['id', 'display_name', 'role', 'restaurant_id', 'token_hash', 'push_token'])
        .select('sessions.created_at as signed_in_at')
        .where(
            'token_hash',
            'in',
            BATCH_PLACES.map(at => hashes[at]!),
        ),
);

export const findCaller = batched(async (db, tokens: readonly string[]): Promise<(Caller | undefined)[]> => {
    const hashes = tokens.map(hashToken);
    // One prepared statement serves every batch: a short one repeats its first token.
    const callers = await selectCallers(
        db,
        BATCH_PLACES.map(at => hashes[at] ?? hashes[0]!),
    );
    return hashes.map(token_hash => callers.find(caller => caller.token_hash === token_hash));
});

export function requireFreshSignIn({clock}: Context, caller: Caller): void {
    if (clock.now() - caller.signed_in_at >= FRESH_SIGN_IN_MS) {
        throw new Refusal('sign_in_again', 'For your safety, sign in again first');
    }
}
