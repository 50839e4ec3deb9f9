import {randomUUID} from 'node:crypto';
import type {Context} from '../../utils/context';
import {inTransaction} from '../../utils/database/transactions';
import {notFound} from '../../utils/refusal';
import {signOutEverywhere} from './devices';
import type {ProfileRow} from './profiles';

export type ProvidedAccount = Pick<ProfileRow, 'email' | 'display_name' | 'restaurant_id' | 'password_hash'>;

/** Makes an account for which the operator vouches, or gives an existing one this role and password. Gives its id. */
export async function provideAccount({db, clock}: Context, account: ProvidedAccount): Promise<string> {
    const {email, display_name, ...access} = account;
    const granted = {...access, role: access.restaurant_id ? 'staff' : 'customer', email_proven: 1} as const;
    const {id} = await db
        .insertInto('profiles')
        .values({id: randomUUID(), email, display_name, created_at: clock.now(), ...granted})
        .onConflict(conflict => conflict.column('email').doUpdateSet(granted))
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

/** Signs the account out everywhere, as a stranger may have signed up with the address beforehand. */
export function addStaff(context: Context, account: ProvidedAccount): Promise<void> {
    return inTransaction(context, async inside => signOutEverywhere(inside.db, await provideAccount(inside, account)));
}

/**
 * The account stays, as a customer's, since it may have a wallet from before. Its password goes, as colleagues may
 * have shared it.
 */
export function removeStaff(context: Context, email: string): Promise<void> {
    return inTransaction(context, async ({db}) => {
        const {id} = await db
            .updateTable('profiles')
            .set({role: 'customer', restaurant_id: null, password_hash: null})
            .where('email', '=', email)
            .where('role', '=', 'staff')
            .returning('id')
            .executeTakeFirstOrThrow(() => notFound(`staff account: ${email}`));
        await signOutEverywhere(db, id);
    });
}
