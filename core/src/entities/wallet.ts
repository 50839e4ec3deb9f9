import {z} from 'zod';
import {cents, id, instant, nextCursor, requiredText} from './fields';

export const TOP_UP_AMOUNTS = [1000, 2000, 5000] as const;

/** Amounts are signed, and sum to the balance. */
export const walletTransaction = z.object({
    id,
    user_id: id,
    kind: z.enum(['topup', 'spend', 'refund', 'withdrawal']),
    amount_cents: cents,
    order_id: id.nullable(),
    created_at: instant,
});
export type WalletTransaction = z.infer<typeof walletTransaction>;

export const wallet = z.object({
    user_id: id,
    balance_cents: cents,
    transactions: z.array(walletTransaction),
    next_cursor: nextCursor,
});
export type Wallet = z.infer<typeof wallet>;

export const topUpRequest = z.object({
    amount_cents: z.literal(TOP_UP_AMOUNTS, 'A top-up is 1000, 2000 or 5000 cents'),
    ref: requiredText(500),
});
export type TopUpRequest = z.infer<typeof topUpRequest>;
