import {randomUUID} from 'node:crypto';
import type {CardChoice} from '@click-collect/core/entities/card';
import type {Context} from '../../utils/context';
import type {Tables} from '../../utils/database/tables';
import {inTransaction} from '../../utils/database/transactions';
import type {Outcome} from '../../utils/payments/provider';
import {type Caller, requireFreshSignIn} from '../accounts/sessions';
import {cardDeclined, cardGone, chosenCard, tokenise} from '../payments/cards';
import {askProvider, type MoneyContext} from '../payments/context';
import {postToWallet} from './ledger';

type Withdrawal = Tables['withdrawals'];

function findWithdrawal({db}: Context, userId: string, key: string): Promise<Withdrawal | undefined> {
    return db
        .selectFrom('withdrawals')
        .selectAll()
        .where('user_id', '=', userId)
        .where('idempotency_key', '=', key)
        .executeTakeFirst();
}

/** Debits the whole balance. Undefined when there is none. */
async function begin(context: MoneyContext, caller: Caller, key: string, choice: CardChoice) {
    requireFreshSignIn(context, caller);
    const user_id = caller.id;
    const card = await chosenCard(context, user_id, choice);
    if (!card) {
        throw cardGone();
    }
    const token = ('token' in card ? card : await tokenise(context, card))?.token ?? null;
    return inTransaction(context, async inside => {
        // An update that changes nothing is the row lock that both stores have.
        const wallet = await inside.db
            .updateTable('wallets')
            .set(eb => ({balance_cents: eb.ref('balance_cents')}))
            .where('user_id', '=', user_id)
            .returning('balance_cents')
            .executeTakeFirst();
        const twin = await findWithdrawal(inside, user_id, key);
        if (twin || !wallet?.balance_cents) {
            return twin;
        }
        const withdrawal: Withdrawal = {
            id: randomUUID(),
            user_id,
            idempotency_key: key,
            // A card that is declined outright moves nothing, and is recorded so that a replay is declined too.
            amount_cents: token ? wallet.balance_cents : 0,
            card_token: token,
            status: token ? 'pending' : 'declined',
            created_at: context.clock.now(),
        };
        await inside.db.insertInto('withdrawals').values(withdrawal).execute();
        if (token) {
            const amount_cents = -wallet.balance_cents;
            await postToWallet(inside, {user_id, kind: 'withdrawal', amount_cents, ref: withdrawal.id});
        }
        return withdrawal;
    });
}

/** Safe to repeat: the withdrawal's id is the provider's key. A declined payout goes back into the wallet. */
export async function payOut(context: MoneyContext, withdrawal: Withdrawal): Promise<Outcome> {
    const {id, user_id, amount_cents, card_token} = withdrawal;
    if (withdrawal.status !== 'pending') {
        return withdrawal.status;
    }
    const request = {key: id, amount_cents, token: card_token!};
    const status = (await askProvider(context, provider => provider.payOut(request))) ?? 'pending';
    if (status !== 'pending') {
        await inTransaction(context, async inside => {
            const {numUpdatedRows} = await inside.db
                .updateTable('withdrawals')
                .set({status, card_token: null})
                .where('id', '=', id)
                .where('status', '=', 'pending')
                .executeTakeFirst();
            if (numUpdatedRows && status === 'declined') {
                await postToWallet(inside, {user_id: user_id!, kind: 'refund', amount_cents, ref: id});
            }
        });
    }
    return status;
}

/** Sends the whole balance to a card. */
export async function withdraw(context: MoneyContext, caller: Caller, key: string, choice: CardChoice): Promise<void> {
    const withdrawal = (await findWithdrawal(context, caller.id, key)) ?? (await begin(context, caller, key, choice));
    if (withdrawal && (await payOut(context, withdrawal)) === 'declined') {
        throw cardDeclined('The money is still in your wallet');
    }
}
