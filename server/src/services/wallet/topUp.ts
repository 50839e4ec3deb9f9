import type {TopUpRequest} from '@click-collect/core/entities/wallet';
import type {Context} from '../../utils/context';
import {inTransaction} from '../../utils/database/transactions';
import {Refusal} from '../../utils/refusal';
import {askProvider, type MoneyContext} from '../payments/context';
import {postToWallet} from './ledger';

function findCredit({db}: Context, ref: string): Promise<{user_id: string | null; amount_cents: number} | undefined> {
    return db
        .selectFrom('ledger')
        .select(['user_id', 'amount_cents'])
        .where('ref', '=', ref)
        .where('kind', '=', 'topup')
        .executeTakeFirst();
}

export async function topUp(context: MoneyContext, user_id: string, {amount_cents, ref}: TopUpRequest): Promise<void> {
    let credit = await findCredit(context, ref);
    if (!credit) {
        const paid = await askProvider(context, provider => provider.verifyPurchase(ref));
        if (paid === undefined) {
            // Not a refusal, so that the app keeps the reference and sends it again.
            throw new Refusal('server_error', 'The top-up could not be checked yet. Try again in a moment');
        }
        if (paid === amount_cents) {
            await inTransaction(context, inside => postToWallet(inside, {user_id, kind: 'topup', amount_cents, ref}));
            credit = await findCredit(context, ref);
        }
    }
    if (credit?.user_id !== user_id || credit.amount_cents !== amount_cents) {
        throw new Refusal('payment_unconfirmed', 'This top-up was not confirmed, so nothing was added to your wallet');
    }
}
