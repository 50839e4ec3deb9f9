import {sql} from 'kysely';
import type {Context} from '../../utils/context';
import type {Database} from '../../utils/database/tables';
import {inTransaction} from '../../utils/database/transactions';
import {Refusal} from '../../utils/refusal';
import {IS_OPEN} from '../orders/records';
import {type Caller, requireFreshSignIn} from './sessions';

const WAY_OUT = {
    open_order: 'An order is still open: collect or cancel it',
    pending_refund: 'A refund is on its way: wait until it is done',
    balance: 'Your wallet holds money: refund it to a card',
};
type Unsettled = keyof typeof WAY_OUT;

/** One statement, so that money on its way from an order to the wallet is seen in one of them. */
async function findUnsettled(db: Database, userId: string): Promise<Unsettled[]> {
    const found = await db
        .selectNoFrom(({exists, or, selectFrom}) => {
            const own = (table: 'orders' | 'withdrawals' | 'wallets') =>
                selectFrom(table).select('user_id').where('user_id', '=', userId);
            return [
                exists(own('orders').where(IS_OPEN)).as('open_order'),
                or([
                    exists(own('orders').where(sql<boolean>`refund_status = 'pending'`)),
                    exists(own('withdrawals').where('status', '=', 'pending')),
                ]).as('pending_refund'),
                exists(own('wallets').where('balance_cents', '>', 0)).as('balance'),
            ];
        })
        .executeTakeFirstOrThrow();
    return (Object.keys(WAY_OUT) as Unsettled[]).filter(cause => found[cause]);
}

/** Sessions, favourites and cards go with the profile. Orders and ledger entries stay, with no owner. */
export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
    requireFreshSignIn(context, caller);
    await inTransaction(context, async ({db}) => {
        // Changing a unique column makes PostgreSQL wait for this account's payments in flight, and hold back new ones.
        await db.updateTable('profiles').set({email: caller.id}).where('id', '=', caller.id).execute();
        const unsettled = await findUnsettled(db, caller.id);
        if (unsettled.length > 0) {
            throw new Refusal('account_not_settled', unsettled.map(cause => WAY_OUT[cause]).join('. '), {unsettled});
        }
        await db
            .updateTable('orders')
            .set({payment_key: null, card_brand: null, card_last4: null})
            .where('user_id', '=', caller.id)
            .execute();
        await db.deleteFrom('profiles').where('id', '=', caller.id).execute();
    });
}
