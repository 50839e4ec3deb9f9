import {MINUTE, SECOND} from '@click-collect/core/rules/durations';
import fc from 'fast-check';
import {lose, shopForEachTest} from '../support/money';
import {NOON} from '../support/server';
import {byCard, CARDS, openShop, WALLET} from '../support/shop';

const world = shopForEachTest();

const PRICE = 1250;
const CONFIRMS_AFTER = {good: 0, slow: 20 * SECOND, silent: Infinity, declined: 0};
const NEXT: Record<string, string> = {paid: 'accepted', accepted: 'preparing', preparing: 'ready', ready: 'collected'};

interface Expected {
    key: string;
    way: keyof typeof CONFIRMS_AFTER | 'wallet';
    placedAt: number;
    pickupAt: number;
    /** The status, or the reason of a cancellation. */
    state: string;
    /** When the provider first heard of it. */
    chargedAt?: number;
    refunded?: boolean;
}

/** What should happen, said again without the server's tables or code. */
class Model {
    balance = 0;
    orders: Expected[] = [];

    refund(order: Expected, state: string) {
        Object.assign(order, {state, refunded: true});
        this.balance += order.way === 'wallet' ? PRICE : 0;
    }

    taken({way, chargedAt = Infinity}: Expected, now: number) {
        return way !== 'wallet' && way !== 'declined' && now >= chargedAt + CONFIRMS_AFTER[way];
    }

    settle(now: number) {
        for (const order of this.orders) {
            const age = now - order.placedAt;
            if (order.state === 'pending_payment') {
                if (age >= (order.chargedAt ? 15 * MINUTE : 30 * SECOND)) {
                    order.state = 'unpaid';
                } else if (order.chargedAt && order.way === 'declined') {
                    order.state = 'declined';
                } else if (this.taken(order, now)) {
                    order.state = 'paid';
                }
            }
            if (order.state === 'unpaid' && this.taken(order, now)) {
                order.refunded = true;
            }
            if (order.state === 'paid' && now >= order.pickupAt + 15 * MINUTE) {
                this.refund(order, 'unaccepted');
            }
        }
    }
}

const step = fc.record({
    kind: fc.constantFrom(
        ...'order order order retry retry topUp cancel reject advance advance noShow wait'.split(' '),
    ),
    way: fc.constantFrom('wallet', 'wallet', 'good', 'good', 'slow', 'silent', 'declined'),
    fault: fc.constantFrom(undefined, undefined, 'request', 'reply'),
    wait: fc.constantFrom(10 * SECOND, 25 * SECOND, 10 * MINUTE, 50 * MINUTE, 120 * MINUTE),
    back: fc.nat(2),
});
type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

async function play(steps: Step[]) {
    const {clock} = world.server;
    clock.set(NOON);
    const shop = await openShop(world.server);
    const model = new Model();
    const stored = async ({key}: Expected) => (await shop.customer.get(`/orders/by-key/${key}`)).body;

    async function pay(order: Expected, fault: Step['fault']) {
        const payment = order.way === 'wallet' ? WALLET : byCard(CARDS[order.way]);
        if (order.state === 'pending_payment' && fault !== 'request') {
            order.chargedAt ??= clock.now();
        }
        return shop.pay(payment, {key: order.key, pickup_at: new Date(order.pickupAt)});
    }

    async function place({way, fault}: Step, key: string) {
        const pickupAt = Math.ceil(clock.now() / (15 * MINUTE) + 2) * 15 * MINUTE;
        const order = {key, way, pickupAt, placedAt: clock.now(), state: way === 'wallet' ? 'paid' : 'pending_payment'};
        const {body} = await pay(order, fault);
        if (way === 'wallet' && model.balance < PRICE) {
            return expect(body.error.code).toBe('insufficient_balance');
        }
        model.balance -= way === 'wallet' ? PRICE : 0;
        model.orders.unshift(order);
    }

    async function act({kind, fault}: Step, order: Expected) {
        const {id, pickup_code: code} = await stored(order);
        if (kind === 'retry') {
            await pay(order, fault);
        } else if (kind === 'advance') {
            const next = NEXT[order.state];
            await (next === 'collected' ? shop.staff.post('/orders/collect', {code}) : shop.move(id, next ?? 'ready'));
            order.state = next ?? order.state;
        } else if (kind === 'noShow') {
            await shop.staff.post(`/orders/${id}/cancel`);
            if (order.state === 'ready' && clock.now() >= order.pickupAt + 60 * MINUTE) {
                order.state = 'not_collected';
            }
        } else {
            await (kind === 'cancel' ? shop.customer.post(`/orders/${id}/cancel`) : shop.move(id, 'rejected'));
            if (order.state === 'paid') {
                model.refund(order, kind === 'cancel' ? 'customer' : 'rejected');
            }
        }
    }

    for (const [at, current] of steps.entries()) {
        const {kind, fault, back} = current;
        const outages = fault ? [lose(fault, 'charge'), lose(fault, 'refund')] : [];
        if (kind === 'order') {
            await place(current, `key-${at}`);
        } else if (kind === 'topUp') {
            await shop.topUp(2000);
            model.balance += 2000;
        } else if (kind === 'wait') {
            clock.advance(current.wait);
        } else if (model.orders[back]) {
            await act(current, model.orders[back]);
        }
        outages.forEach(outage => outage.mockRestore());
        await world.sweep();
        model.settle(clock.now());

        const {orders} = (await shop.customer.get('/orders')).body;
        expect(orders.map((order: any) => [order.cancel_reason ?? order.status, order.refund?.status])).toEqual(
            model.orders.map(({state, refunded}) => [state, refunded && 'done']),
        );
        expect(await shop.balance()).toBe(model.balance);
    }
    expect(await world.problems()).toEqual([]);
}

test('random orders, cancels, rejects, top-ups, retries, faults and clock jumps end as the model says', async () => {
    const runs = fc.asyncProperty(fc.array(step, {minLength: 40, maxLength: 40}), play);
    await fc.assert(runs, {seed: 20270112, numRuns: 15, endOnFailure: true});
}, 180_000);
