import type {Order, OrderStatus} from '@click-collect/core/entities/order';
import {formatInstant} from '@click-collect/core/rules/zones';
import type {Context} from '../../utils/context';
import type {OrderEvent} from '../../utils/database/tables/money';
import {IS_OPEN, presentOrder, presentOrders, readOrder, selectOrders} from './records';

/** Like staff, the operator is not shown pickup codes. */
const OPERATOR = {role: 'staff'} as const;

export interface OrderFilter {
    restaurantId?: string;
    status?: OrderStatus;
    open?: boolean;
    limit: number;
}

export interface TrailStep {
    at: string;
    action: OrderEvent | 'place';
    /** The address of the staff account that did it. */
    staff: string | null;
}

export async function findOrders(context: Context, {restaurantId, status, open, limit}: OrderFilter): Promise<Order[]> {
    const query = selectOrders(context.db)
        .$if(restaurantId !== undefined, orders => orders.where('orders.restaurant_id', '=', restaurantId!))
        .$if(status !== undefined, orders => orders.where('status', '=', status!))
        .$if(open === true, orders => orders.where(IS_OPEN));
    return presentOrders(context, await query.orderBy('seq', 'desc').limit(limit).execute(), OPERATOR);
}

export async function orderWithTrail(context: Context, id: string): Promise<Order & {trail: TrailStep[]}> {
    const order = await presentOrder(context, await readOrder(context, id), OPERATOR);
    const events = await context.db
        .selectFrom('order_events as events')
        .innerJoin('restaurants', join => join.on('restaurants.id', '=', order.restaurant_id))
        .leftJoin('profiles', 'profiles.id', 'staff_id')
        .select(['events.created_at', 'timezone', 'action', 'email as staff'])
        .where('order_id', '=', id)
        .orderBy('seq')
        .execute();
    const steps = events.map(({created_at, timezone, ...step}) => ({at: formatInstant(timezone, created_at), ...step}));
    return {...order, trail: [{at: order.created_at, action: 'place', staff: null}, ...steps]};
}
