import {randomUUID} from 'node:crypto';
import type {PageQuery} from '@click-collect/core/entities/fields';
import type {Wallet, WalletTransaction} from '@click-collect/core/entities/wallet';
import type {Context} from '../../utils/context';
import {newestFirst} from '../../utils/database/paging';
import {precompile} from '../../utils/database/precompile';
import type {Tables} from '../../utils/database/tables';
import {inSnapshot} from '../../utils/database/transactions';
import {Refusal} from '../../utils/refusal';

interface Entry extends Pick<WalletTransaction, 'user_id' | 'kind' | 'amount_cents'> {
    order_id?: string;
    ref?: string;
}

const insertEntry = precompile((db, entry: Omit<Tables['ledger'], 'seq'>) => {
    const {id, user_id, kind, amount_cents, order_id, ref, created_at} = entry;
    return db
        .insertInto('ledger')
        .values({id, user_id, kind, amount_cents, order_id, ref, created_at})
        .onConflict(conflict => conflict.doNothing())
        .returning('seq');
});

const debit = precompile((db, {user_id, cents}: {user_id: string; cents: number}) =>
    db
        .updateTable('wallets')
        .set(eb => ({balance_cents: eb('balance_cents', '-', cents)}))
        .where('user_id', '=', user_id)
        .where('balance_cents', '>=', cents)
        .returning('balance_cents'),
);

const credit = precompile((db, {user_id, cents}: {user_id: string; cents: number}) =>
    db
        .insertInto('wallets')
        .values({user_id, balance_cents: cents})
        .onConflict(conflict =>
            conflict.column('user_id').doUpdateSet(eb => ({balance_cents: eb('wallets.balance_cents', '+', cents)})),
        ),
);

/**
 * The only way in which a balance changes; call it in a transaction. An order or a reference has one entry of each
 * kind, and a second changes nothing.
 */
export async function postToWallet({db, clock}: Context, entry: Entry): Promise<void> {
    const {user_id, amount_cents} = entry;
    const [posted] = await insertEntry(db, {
        id: randomUUID(),
        order_id: null,
        ref: null,
        created_at: clock.now(),
        ...entry,
    });
    if (!posted) {
        return;
    }
    if (amount_cents > 0) {
        await credit(db, {user_id, cents: amount_cents});
    } else if ((await debit(db, {user_id, cents: -amount_cents})).length === 0) {
        throw new Refusal(
            'insufficient_balance',
            'Your wallet does not cover this order. Nothing was charged. Top up or pay by card',
        );
    }
}

export function readWallet(context: Context, user_id: string, page: PageQuery): Promise<Wallet> {
    return inSnapshot(context, async ({db}) => {
        const wallet = await db.selectFrom('wallets').selectAll().where('user_id', '=', user_id).executeTakeFirst();
        const entries = db
            .selectFrom('ledger')
            .select(['seq', 'id', 'kind', 'amount_cents', 'order_id', 'created_at'])
            .where('user_id', '=', user_id);
        const {rows, next_cursor} = await newestFirst(entries, page);
        const transactions = rows.map(({seq, created_at, ...entry}) => ({
            ...entry,
            user_id,
            created_at: new Date(created_at).toISOString(),
        }));
        return {user_id, balance_cents: wallet?.balance_cents ?? 0, transactions, next_cursor};
    });
}
