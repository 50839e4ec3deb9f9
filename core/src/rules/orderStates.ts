import type {CancelReason, Order, OrderStatus} from '../entities/order';
import {MINUTE} from './durations';

/** Paid and not yet over: what the board shows. */
export const BOARD_STATUSES = ['paid', 'accepted', 'preparing', 'ready'] as const satisfies OrderStatus[];
const OPEN_STATUSES = ['pending_payment', ...BOARD_STATUSES] as const satisfies OrderStatus[];

export function isOpen(status: OrderStatus): boolean {
    return (OPEN_STATUSES as readonly OrderStatus[]).includes(status);
}

/** False for an order whose payment is pending, or never came in time. Its restaurant never learns of it. */
export function wasPaid({status, cancel_reason}: Pick<Order, 'status' | 'cancel_reason'>): boolean {
    return status !== 'pending_payment' && cancel_reason !== 'declined' && cancel_reason !== 'unpaid';
}

export const PAYMENT_EXPIRY_MS = 15 * MINUTE;

export type Actor = 'customer' | 'staff' | 'operator' | 'server';

export interface Transition {
    from: readonly OrderStatus[];
    to: OrderStatus;
    by: Actor;
    reason?: CancelReason;
    refunds?: true;
    /** Allowed only this long after the pickup time. */
    afterPickupMs?: number;
}

const TABLE = {
    confirm: {from: ['pending_payment'], to: 'paid', by: 'server'},
    decline: {from: ['pending_payment'], to: 'cancelled', by: 'server', reason: 'declined'},
    expire: {from: ['pending_payment'], to: 'cancelled', by: 'server', reason: 'unpaid'},
    accept: {from: ['paid'], to: 'accepted', by: 'staff'},
    reject: {from: ['paid'], to: 'rejected', by: 'staff', refunds: true},
    prepare: {from: ['accepted'], to: 'preparing', by: 'staff'},
    finish: {from: ['preparing'], to: 'ready', by: 'staff'},
    collect: {from: ['ready'], to: 'collected', by: 'staff'},
    cancel: {from: ['paid'], to: 'cancelled', by: 'customer', reason: 'customer', refunds: true},
    lapse: {
        from: ['paid'],
        to: 'cancelled',
        by: 'server',
        reason: 'unaccepted',
        refunds: true,
        afterPickupMs: 15 * MINUTE,
    },
    noShow: {from: ['ready'], to: 'cancelled', by: 'staff', reason: 'not_collected', afterPickupMs: 60 * MINUTE},
    overrule: {from: BOARD_STATUSES, to: 'cancelled', by: 'operator', reason: 'operator', refunds: true},
} as const satisfies Record<string, Transition>;

export type OrderAction = keyof typeof TABLE;

export const TRANSITIONS: Record<OrderAction, Transition> = TABLE;

export function canApply(action: OrderAction, status: OrderStatus, msSincePickup = -Infinity): boolean {
    const {from, afterPickupMs = -Infinity} = TRANSITIONS[action];
    return from.includes(status) && msSincePickup >= afterPickupMs;
}
