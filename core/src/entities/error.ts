import {z} from 'zod';
import {cents, id} from './fields';

export const ERROR_STATUS = {
    invalid_request: 400,
    below_minimum: 400,
    unauthorized: 401,
    invalid_credentials: 401,
    insufficient_balance: 402,
    card_declined: 402,
    payment_unconfirmed: 402,
    forbidden: 403,
    sign_in_again: 403,
    not_found: 404,
    slot_unavailable: 409,
    price_changed: 409,
    item_unavailable: 409,
    invalid_transition: 409,
    code_mismatch: 409,
    email_taken: 409,
    account_not_settled: 409,
    too_large: 413,
    idempotency_conflict: 422,
    rate_limited: 429,
    server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorDetails = z.object({
    /** With `price_changed`: the total at today's prices. */
    total_cents: cents.optional(),
    /** With `item_unavailable`. */
    item_ids: z.array(id).optional(),
    /** With `account_not_settled`. */
    unsettled: z.array(z.enum(['open_order', 'pending_refund', 'balance'])).optional(),
});
export type ErrorDetails = z.infer<typeof errorDetails>;

export const errorReply = z.object({
    error: z.object({code: z.string(), message: z.string(), details: errorDetails.optional()}),
});
export type ErrorReply = z.infer<typeof errorReply>;
