import type {CancelReason, OrderStatus} from '@click-collect/core/entities/order';
import {formatEuros} from '@click-collect/core/rules/money';
import {canApply, isOpen, type OrderAction, TRANSITIONS, wasPaid} from '@click-collect/core/rules/orderStates';
import {orderTotal} from '@click-collect/core/rules/totals';
import type {Selectable} from 'kysely';
import type {Database, Tables} from '../../utils/database/tables';
import {type StoredOrder} from '../orders/records';
import type {Claim} from './provider';

const PAGE = 2000;

type Event = Selectable<Tables['order_events']>;
type Entry = Selectable<Tables['ledger']>;

function checkTotal({lines, total_cents}: StoredOrder): string | undefined {
    try {
        const sum = orderTotal(JSON.parse(lines));
        return sum === total_cents
            ? undefined
            : `its total is ${formatEuros(total_cents)}, its lines ${formatEuros(sum)}`;
    } catch {
        return 'its lines cannot be read';
    }
}

/** Plays the trail again from the start. */
function checkHistory(order: StoredOrder, events: Event[]): string | undefined {
    let status: OrderStatus = order.payment_method === 'wallet' ? 'paid' : 'pending_payment';
    let reason: CancelReason | null = null;
    let owed = order.payment_ref !== null && !wasPaid(order);
    for (const event of events.filter(({action}) => action in TRANSITIONS)) {
        const action = event.action as OrderAction;
        if (!canApply(action, status, event.created_at - order.pickup_at)) {
            return `its history has "${action}" where that was not allowed, while ${status}`;
        }
        ({to: status, reason = null} = TRANSITIONS[action]);
        owed ||= TRANSITIONS[action].refunds === true;
    }
    if (status !== order.status || reason !== order.cancel_reason || Number(isOpen(status)) !== order.open) {
        return `its state is not the one that its history leads to, ${reason ?? status}`;
    }
    if (owed !== (order.refund_status !== null)) {
        return owed ? 'it is owed a refund and has none' : 'it has a refund that it is not owed';
    }
    return undefined;
}

function checkPayment(order: StoredOrder, entries: Entry[]): string | undefined {
    const {payment_method, total_cents, refund_status} = order;
    if (payment_method === 'card' && wasPaid(order) && order.payment_ref === null) {
        return 'it counts as paid, with no charge';
    }
    const refund = refund_status ? [`refund ${formatEuros(total_cents)}`] : [];
    const expected = payment_method === 'wallet' ? [...refund, `spend ${formatEuros(-total_cents)}`] : [];
    const found = entries.map(({kind, amount_cents}) => `${kind} ${formatEuros(amount_cents)}`).sort();
    if (String(found) !== String(expected)) {
        return `its ledger entries are [${found.join(', ')}], and should be [${expected.join(', ')}]`;
    }
    return entries.some(entry => entry.user_id !== order.user_id) ? "it is in somebody else's ledger" : undefined;
}

function claimsOf({id, total_cents, payment_method, payment_ref, charge_unknown, refund_status}: StoredOrder): Claim[] {
    const transfer = {key: id, amount_cents: total_cents};
    const claims: Claim[] = [];
    if (payment_ref !== null || charge_unknown) {
        claims.push({kind: 'charge', ...transfer, certain: payment_ref !== null});
    }
    if (payment_method === 'card' && refund_status) {
        claims.push({kind: 'refund', ...transfer, certain: refund_status === 'done'});
    }
    return claims;
}

async function rowsByOrder<Table extends 'order_events' | 'ledger'>(db: Database, table: Table, orders: StoredOrder[]) {
    const byOrder = new Map(orders.map(order => [order.id, [] as Selectable<Tables[Table]>[]]));
    const rows = await db
        .selectFrom(table as 'order_events')
        .selectAll()
        .where('order_id', 'in', [...byOrder.keys()])
        .orderBy('seq')
        .execute();
    rows.forEach(row => byOrder.get(row.order_id)!.push(row as Selectable<Tables[Table]>));
    return byOrder;
}

export async function checkOrders(db: Database): Promise<{count: number; problems: string[]; claims: Claim[]}> {
    const found = {count: 0, problems: [] as string[], claims: [] as Claim[]};
    const pageAfter = (seq: number) =>
        db.selectFrom('orders').selectAll().where('seq', '>', seq).orderBy('seq').limit(PAGE).execute();
    for (let orders = await pageAfter(0); orders.length > 0; orders = await pageAfter(orders.at(-1)!.seq)) {
        const events = await rowsByOrder(db, 'order_events', orders);
        const entries = await rowsByOrder(db, 'ledger', orders);
        for (const order of orders) {
            const {id} = order;
            const problems = [
                checkTotal(order),
                checkHistory(order, events.get(id)!),
                checkPayment(order, entries.get(id)!),
            ];
            found.problems.push(...problems.filter(Boolean).map(problem => `Order ${id}: ${problem}`));
            found.claims.push(...claimsOf(order));
        }
        found.count += orders.length;
    }
    return found;
}
