import {type Order, orderStatus} from '@click-collect/core/entities/order';
import {formatEuros} from '@click-collect/core/rules/money';
import {lineTotal} from '@click-collect/core/rules/totals';
import {type Command, InvalidArgumentError, Option} from 'commander';
import {audit} from '../services/audit/audit';
import {restaurantWithRef} from '../services/catalogue/restaurants';
import {applyAction} from '../services/orders/actions';
import {findOrders, type OrderFilter, orderWithTrail, type TrailStep} from '../services/orders/inspection';
import {readOrder} from '../services/orders/records';
import {type MoneyContext, openMoneyContext} from '../services/payments/context';
import type {Context} from '../utils/context';
import {requireDatabase} from '../utils/database/open';
import {moneyHeld} from '../utils/payments/open';
import {invalid} from '../utils/refusal';
import {readSettings} from '../utils/settings';
import {tableLines} from '../utils/terminal';
import {withContext} from './withContext';

const STEPS: Record<TrailStep['action'], string> = {
    place: 'placed',
    confirm: 'card payment confirmed',
    decline: 'card declined',
    expire: 'cancelled: not paid in time',
    accept: 'accepted',
    reject: 'rejected',
    prepare: 'being prepared',
    finish: 'ready',
    collect: 'collected',
    cancel: 'cancelled by the customer',
    lapse: 'cancelled: never accepted',
    noShow: 'cancelled: not collected',
    overrule: 'cancelled by the operator',
    late_charge: 'card payment confirmed too late',
    refund_paid: 'refunded to the card',
    code_revealed: 'pickup code revealed',
};

/** A database of test money needs no PAYMENTS here. */
function withMoney(work: (context: MoneyContext) => Promise<void>): Promise<void> {
    requireDatabase(readSettings(process.env).DATABASE_URL);
    return withContext(async plain => {
        const {PAYMENTS} = plain.settings;
        if (!PAYMENTS && (await moneyHeld(plain.db)) === 'real') {
            throw invalid('This database holds real money. Set PAYMENTS as for "serve"');
        }
        const context = await openMoneyContext(plain, PAYMENTS ?? 'test', console.error);
        await work(context).finally(() => context.feed.close());
    });
}

const stateOf = ({status, cancel_reason}: Order) => (cancel_reason ? `${status} (${cancel_reason})` : status);
const customerOf = (order: Order) => order.customer_name ?? '(deleted account)';

async function list(context: Context, options: OrderFilter & {restaurant?: string; json?: boolean}): Promise<void> {
    const restaurantId = options.restaurant && (await restaurantWithRef(context.db, options.restaurant)).id;
    const orders = await findOrders(context, {...options, restaurantId});
    const rows = orders.map(order => {
        const {id, number, pickup_at, total_cents, restaurant} = order;
        return [id, number, pickup_at, stateOf(order), formatEuros(total_cents), restaurant.name, customerOf(order)];
    });
    const table = tableLines([['ID', 'NO', 'PICKUP', 'STATUS', 'TOTAL', 'RESTAURANT', 'CUSTOMER'], ...rows]);
    console.log(options.json ? JSON.stringify(orders, null, 2) : orders.length > 0 ? table : 'No orders');
}

async function show(context: Context, id: string): Promise<void> {
    const order = await orderWithTrail(context, id);
    const {card, refund} = order;
    const facts = [
        ['Order', `${order.id}, number ${order.number}`],
        ['Status', stateOf(order)],
        ['Restaurant', order.restaurant.name],
        ['Customer', customerOf(order)],
        ['Pickup', order.pickup_at],
        ['Total', formatEuros(order.total_cents)],
        ['Payment', [order.payment_method, card?.brand, card?.last4, order.payment_ref].filter(Boolean).join(' ')],
        ['Refund', refund ? `${formatEuros(refund.amount_cents)}, ${refund.status}` : 'none'],
    ];
    const lines = order.lines.map(line => [
        [`${line.qty} × ${line.name_snapshot}`, ...line.options.map(option => option.label)].join(', '),
        formatEuros(lineTotal(line)),
    ]);
    const trail = order.trail.map(({at, action, staff}) => [at, STEPS[action], staff ?? '']);
    console.log([facts, lines, trail].map(tableLines).join('\n\n'));
}

async function cancel(context: MoneyContext, id: string): Promise<void> {
    const order = await applyAction(context, await readOrder(context, id), 'overrule');
    const refund = `${formatEuros(order.total_cents)} to the ${order.payment_method}`;
    console.log(`Cancelled. The refund of ${refund} is ${order.refund_status}`);
}

async function runAudit(context: MoneyContext): Promise<void> {
    const {orders, problems} = await audit(context);
    if (problems.length > 0) {
        throw new Error([...problems, `The audit failed. Problems: ${problems.length}`].join('\n'));
    }
    console.log(`The audit is clean. Orders checked: ${orders}`);
}

function parseLimit(text: string): number {
    if (!/^[1-9]\d{0,8}$/.test(text)) {
        throw new InvalidArgumentError('Expected a whole number from 1.');
    }
    return Number(text);
}

export function addOrderCommands(program: Command): void {
    const order = program.command('order').description('look into orders, and cancel them');
    order
        .command('list')
        .description('list orders, newest first')
        .option('--restaurant <ref>', 'only those of one restaurant')
        .addOption(new Option('--status <status>', 'only those in one status').choices(orderStatus.options))
        .option('--open', 'only those that are not over')
        .option('--limit <count>', 'how many at most', parseLimit, 100)
        .option('--json', 'print every field, as JSON')
        .action(options => withContext(context => list(context, options)));
    order
        .command('show <id>')
        .description('show an order with its whole trail, by the ID column of "order list"')
        .action((id: string) => withContext(context => show(context, id)));
    order
        .command('cancel <id>')
        .description('cancel a paid order that is still open, with a full refund')
        .action((id: string) => withMoney(context => cancel(context, id)));
    program
        .command('audit')
        .description('check the money invariants; exits 1 and lists what breaks one')
        .action(() => withMoney(runAudit));
}
