import type {Order, OrderLine, OrderPage, OrdersQuery} from '@click-collect/core/entities/order';
import {formatInstant} from '@click-collect/core/rules/zones';
import {wasPaid} from '@click-collect/core/rules/orderStates';
import {type Selectable, sql} from 'kysely';
import type {Context} from '../../utils/context';
import {newestFirst} from '../../utils/database/paging';
import {precompile} from '../../utils/database/precompile';
import type {Database, Tables} from '../../utils/database/tables';
import {notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {catalogueAt} from '../catalogue/reading';

export type StoredOrder = Selectable<Tables['orders']>;

/** With the customer's name, and the revision of the restaurant. */
export type OrderRow = StoredOrder & {customer_name: string | null; revision: number};

/** Literals, because a partial index is used only where the SQL itself states its condition. */
export const IS_OPEN = sql<boolean>`open = 1`;
export const IS_CLOSED = sql<boolean>`open = 0`;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- only Kysely can spell this type
export const selectOrders = (db: Database) =>
    db
        .selectFrom('orders')
        .innerJoin('restaurants', 'restaurants.id', 'orders.restaurant_id')
        .leftJoin('profiles', 'profiles.id', 'orders.user_id')
        .selectAll('orders')
        .select(['display_name as customer_name', 'revision']);

const selectById = precompile((db, {id}: {id: string}) => selectOrders(db).where('orders.id', '=', id));

export async function readOrder({db}: Context, id: string): Promise<OrderRow> {
    const [order] = await selectById(db, {id});
    if (!order) {
        throw notFound('order');
    }
    return order;
}

export async function readOrderAs(context: Context, caller: Caller, id: string): Promise<OrderRow> {
    const order = await readOrder(context, id);
    const visible =
        caller.role === 'staff'
            ? order.restaurant_id === caller.restaurant_id && wasPaid(order)
            : order.user_id === caller.id;
    if (!visible) {
        throw notFound('order');
    }
    return order;
}

/** Keys belong to an account. */
export function paymentKey({id}: Pick<Caller, 'id'>, idempotencyKey: string): string {
    return `${id} ${idempotencyKey}`;
}

export async function readOrderByKey({db}: Context, caller: Caller, key: string): Promise<OrderRow> {
    return selectOrders(db)
        .where('payment_key', '=', paymentKey(caller, key))
        .executeTakeFirstOrThrow(() => notFound('order'));
}

export async function presentOrder(context: Context, row: OrderRow, {role}: Pick<Caller, 'role'>): Promise<Order> {
    const {restaurant} = await catalogueAt(context, row.restaurant_id, row.revision);
    const {name, address, town, lat, lng, phone, timezone} = restaurant;
    return {
        id: row.id,
        number: String(row.number),
        user_id: row.user_id,
        customer_name: row.customer_name,
        restaurant_id: row.restaurant_id,
        restaurant: {name, address, town, lat, lng, phone},
        status: row.status,
        cancel_reason: row.cancel_reason,
        pickup_at: formatInstant(timezone, row.pickup_at),
        pickup_code: role === 'staff' ? undefined : row.pickup_code,
        lines: JSON.parse(row.lines).map((line: OrderLine) => Object.assign(line, {order_id: row.id})),
        total_cents: row.total_cents,
        payment_method: row.payment_method,
        payment_ref: row.payment_ref,
        card: row.card_brand && row.card_last4 ? {brand: row.card_brand, last4: row.card_last4} : null,
        refund: row.refund_status && {status: row.refund_status, amount_cents: row.total_cents},
        version: row.version,
        created_at: formatInstant(timezone, row.created_at),
        updated_at: formatInstant(timezone, row.updated_at),
    };
}

export async function presentOrders(
    context: Context,
    rows: OrderRow[],
    viewer: Pick<Caller, 'role'>,
): Promise<Order[]> {
    const orders = [];
    // In turn, so that a restaurant that is not cached yet is read once.
    for (const row of rows) {
        orders.push(await presentOrder(context, row, viewer));
    }
    return orders;
}

export async function listOrders(context: Context, caller: Caller, {state, ...page}: OrdersQuery): Promise<OrderPage> {
    const all = selectOrders(context.db);
    const visible =
        caller.role === 'staff'
            ? all
                  .where('orders.restaurant_id', '=', caller.restaurant_id)
                  .where(IS_OPEN)
                  .where('status', '!=', sql.lit('pending_payment'))
            : all
                  .where('user_id', '=', caller.id)
                  .$if(state !== undefined, own => own.where(state === 'open' ? IS_OPEN : IS_CLOSED));
    const {rows, next_cursor} = await newestFirst(visible, page);
    const now = new Date(context.clock.now()).toISOString();
    return {orders: await presentOrders(context, rows, caller), next_cursor, now};
}
