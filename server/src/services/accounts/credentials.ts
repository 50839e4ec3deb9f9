import {randomUUID} from 'node:crypto';
import type {PasswordChange, SignedIn, SignInRequest, SignUpRequest} from '@click-collect/core/entities/account';
import type {Context} from '../../utils/context';
import {inTransaction} from '../../utils/database/transactions';
import {hashPassword, passwordMatches} from '../../utils/passwords';
import {Refusal} from '../../utils/refusal';
import {countAttempt, forgiveAttempt} from '../throttle';
import {signOutEverywhere} from './devices';
import {signUpLimit, wrongPasswordLimits} from './limits';
import {accountOf, findAccount, type ProfileRow, signInAs} from './profiles';
import {type Caller, requireFreshSignIn} from './sessions';

export async function signUp(context: Context, request: SignUpRequest, network: string): Promise<SignedIn> {
    await countAttempt(context, signUpLimit(context, network));
    const {password, ...names} = request;
    const password_hash = await hashPassword(password);
    const created_at = context.clock.now();
    return inTransaction(context, async inside => {
        const account = await inside.db
            .insertInto('profiles')
            .values({id: randomUUID(), ...names, role: 'customer', password_hash, email_proven: 0, created_at})
            .onConflict(conflict => conflict.column('email').doNothing())
            .returningAll()
            .executeTakeFirstOrThrow(() => new Refusal('email_taken', 'This address already has an account'));
        return signInAs(inside, account);
    });
}

async function checkPassword(
    context: Context,
    request: SignInRequest,
    network: string,
): Promise<ProfileRow | undefined> {
    const limits = wrongPasswordLimits(context, request.email, network);
    await countAttempt(context, ...limits);
    const account = await findAccount(context, request.email);
    if (!(await passwordMatches(account?.password_hash, request.password))) {
        return undefined;
    }
    await forgiveAttempt(context, ...limits);
    return account;
}

/**
 * Sets the password's hash and runs `work`, unless the password has changed since `account` was read. Hashing is slow,
 * and whoever was signed out meanwhile must not get back in.
 */
function withPassword<T>(
    context: Context,
    account: ProfileRow,
    password_hash: string | null,
    work: (context: Context) => Promise<T>,
): Promise<T> {
    return inTransaction(context, async inside => {
        await inside.db
            .updateTable('profiles')
            .set({password_hash})
            .where('id', '=', account.id)
            .where('password_hash', account.password_hash ? '=' : 'is', account.password_hash)
            .returning('id')
            .executeTakeFirstOrThrow(() => new Refusal('invalid_credentials', 'The password has just been changed'));
        return work(inside);
    });
}

export async function signIn(context: Context, request: SignInRequest, network: string): Promise<SignedIn> {
    const account = await checkPassword(context, request, network);
    if (!account) {
        throw new Refusal('invalid_credentials', 'Wrong e-mail address or password');
    }
    return withPassword(context, account, account.password_hash, inside => signInAs(inside, account));
}

export async function changePassword(
    context: Context,
    caller: Caller,
    {password, current_password}: PasswordChange,
    network: string,
): Promise<void> {
    const account = await accountOf(context, caller);
    if (current_password === undefined) {
        requireFreshSignIn(context, caller);
    } else if (!(await checkPassword(context, {email: account.email, password: current_password}, network))) {
        throw new Refusal('invalid_credentials', 'That is not your current password');
    }
    const passwordHash = await hashPassword(password);
    await withPassword(context, account, passwordHash, ({db}) => signOutEverywhere(db, caller.id, caller));
}
