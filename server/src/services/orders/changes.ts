import {isOpen, type OrderAction, TRANSITIONS, wasPaid} from '@click-collect/core/rules/orderStates';
import type {Updateable} from 'kysely';
import type {Context} from '../../utils/context';
import type {Tables} from '../../utils/database/tables';
import type {OrderEvent} from '../../utils/database/tables/money';
import {inTransaction} from '../../utils/database/transactions';
import type {MoneyContext} from '../payments/context';
import {postToWallet} from '../wallet/ledger';
import {type OrderRow, readOrder} from './records';

export interface Change {
    set: Updateable<Tables['orders']>;
    /** Without one, the change is neither recorded in the trail nor announced. */
    event?: OrderEvent;
    staffId?: string;
}

/** The effects of a transition; its guard is the caller's. A wallet is refunded at once, a card afterwards. */
export function transition(order: OrderRow, action: OrderAction, also?: Change['set']): Change {
    const {to, reason = null, refunds} = TRANSITIONS[action];
    const refund_status = refunds ? (order.payment_method === 'wallet' ? 'done' : 'pending') : null;
    return {event: action, set: {status: to, open: Number(isOpen(to)), cancel_reason: reason, refund_status, ...also}};
}

export function announce({feed}: MoneyContext, order: OrderRow): void {
    const {id, user_id, restaurant_id, status, version} = order;
    const audiences = [user_id, wasPaid(order) ? restaurant_id : null].filter(audience => audience !== null);
    feed.publish({audiences, message: {type: 'order', order_id: id, status, version}});
}

/** Undefined when somebody else has changed the order since it was read. */
async function write(
    context: Context,
    order: OrderRow,
    {set, event, staffId}: Change,
    now: number,
): Promise<OrderRow | undefined> {
    const {id, user_id, version, total_cents} = order;
    const written = await context.db
        .updateTable('orders')
        .set({...set, version: version + 1, updated_at: now})
        .where('id', '=', id)
        .where('version', '=', version)
        .returningAll()
        .executeTakeFirst();
    if (written && event) {
        await context.db
            .insertInto('order_events')
            .values({order_id: id, action: event, staff_id: staffId, created_at: now})
            .execute();
    }
    if (written && set.refund_status && order.payment_method === 'wallet') {
        await postToWallet(context, {user_id: user_id!, kind: 'refund', amount_cents: total_cents, order_id: id});
    }
    return written && {...order, ...written};
}

/**
 * The only way in which an order changes. `decide` gives a change, nothing, or throws a refusal; whoever loses a race
 * decides again on the order as it then stands.
 */
export async function changeOrder(
    context: MoneyContext,
    order: OrderRow,
    decide: (current: OrderRow, now: number) => Change | undefined,
): Promise<OrderRow> {
    const now = context.clock.now();
    const change = decide(order, now);
    if (!change) {
        return order;
    }
    const changed = await inTransaction(context, inside => write(inside, order, change, now));
    if (!changed) {
        return changeOrder(context, await readOrder(context, order.id), decide);
    }
    if (change.event) {
        announce(context, changed);
    }
    return changed;
}
