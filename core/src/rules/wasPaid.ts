import type {Order} from '../entities/order';

/** False for an order whose payment is pending, or never came in time. Its restaurant never learns of it. */
export function wasPaid({status, cancel_reason}: Pick<Order, 'status' | 'cancel_reason'>): boolean {
    return status !== 'pending_payment' && cancel_reason !== 'declined' && cancel_reason !== 'unpaid';
}
