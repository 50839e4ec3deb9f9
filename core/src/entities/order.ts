import {z} from 'zod';
import {cardChoice, cardSummary} from './card';
import {cents, id, idempotencyKey, instant, nextCursor, pageQuery} from './fields';
import {itemOption, MAX_ITEM_OPTIONS} from './menu';
import {restaurant} from './restaurant';

export const MAX_LINE_QUANTITY = 20;
const MAX_ORDER_LINES = 100;

export const orderStatus = z.enum([
    'pending_payment',
    'paid',
    'accepted',
    'preparing',
    'ready',
    'collected',
    'rejected',
    'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatus>;

export const cancelReason = z.enum(['declined', 'unpaid', 'customer', 'unaccepted', 'not_collected', 'operator']);
export type CancelReason = z.infer<typeof cancelReason>;

export const paymentMethod = z.enum(['card', 'wallet']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

/** A snapshot, so that receipts outlive menu edits. `unit_cents` excludes the options. */
export const orderLine = z.object({
    item_id: id,
    name_snapshot: z.string(),
    unit_cents: cents,
    qty: z.int(),
    option_ids: z.array(id),
    options: z.array(itemOption.omit({item_id: true})),
});
export type OrderLine = z.infer<typeof orderLine>;

export const order = z.object({
    id,
    /** Short, for the bag. */
    number: z.string(),
    /** Null once the account is deleted. */
    user_id: id.nullable(),
    customer_name: z.string().nullable(),
    restaurant_id: id,
    restaurant: restaurant.pick({name: true, address: true, town: true, lat: true, lng: true, phone: true}),
    status: orderStatus,
    cancel_reason: cancelReason.nullable(),
    pickup_at: instant,
    /** Never sent to staff. */
    pickup_code: z.string().optional(),
    lines: z.array(orderLine.extend({order_id: id})),
    total_cents: cents,
    payment_method: paymentMethod,
    payment_ref: z.string().nullable(),
    card: cardSummary.nullable(),
    refund: z.object({status: z.enum(['pending', 'done']), amount_cents: cents}).nullable(),
    /** Rises with every change, a refund's included. */
    version: z.int(),
    created_at: instant,
    updated_at: instant,
});
export type Order = z.infer<typeof order>;

export const ordersQuery = pageQuery.extend({
    /** Staff only ever get open orders. */
    state: z.enum(['open', 'closed']).optional(),
});
export type OrdersQuery = z.infer<typeof ordersQuery>;

/** `now` is the server's clock, by which screens judge what is late. */
export const orderPage = z.object({orders: z.array(order), next_cursor: nextCursor, now: instant});
export type OrderPage = z.infer<typeof orderPage>;

const QUANTITY_RULE = `Expected a whole number from 1 to ${MAX_LINE_QUANTITY}`;

export const requestedLine = z.object({
    item_id: id,
    qty: z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_LINE_QUANTITY, QUANTITY_RULE),
    option_ids: z
        .array(id)
        .max(MAX_ITEM_OPTIONS)
        .refine(ids => new Set(ids).size === ids.length, 'An option can be chosen once')
        .default([]),
});
export type RequestedLine = z.infer<typeof requestedLine>;

export const payment = z.discriminatedUnion('method', [
    z.object({method: z.literal('wallet')}),
    // A retry may name no card at all, since the device keeps none.
    z
        .object({...cardChoice.shape, method: z.literal('card'), save: z.boolean().default(false)})
        .refine(({card, card_id}) => !(card && card_id), 'Send either card or card_id'),
]);
export type Payment = z.infer<typeof payment>;

export const orderRequest = z.object({
    restaurant_id: id,
    pickup_at: instant,
    expected_total_cents: cents.min(0),
    lines: z.array(requestedLine).min(1, 'An order needs at least one line').max(MAX_ORDER_LINES),
    payment,
});
export type OrderRequest = z.infer<typeof orderRequest>;

export const keyParams = z.object({key: idempotencyKey});

export const statusChange = z.object({status: orderStatus.extract(['accepted', 'rejected', 'preparing', 'ready'])});
export type StatusChange = z.infer<typeof statusChange>;

export const collectRequest = z.object({code: z.string().trim().toUpperCase().min(1, 'Enter the code').max(40)});

export const revealedCode = z.object({pickup_code: z.string()});
