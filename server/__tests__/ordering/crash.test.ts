import {setTimeout as delay} from 'node:timers/promises';
import {openContext} from '../../src/utils/context';
import {readSettings} from '../../src/utils/settings';
import {backOffice, times, until} from '../support/money';
import {spawnServer} from '../support/processes';
import {httpClient, NOON} from '../support/server';
import {byCard, openShop, WALLET} from '../support/shop';
import {emptyDatabase, ON_POSTGRES} from '../support/stores';

const ORDERS = 2000;
const KILLS = 10;
const CUSTOMERS = 8;

let servers: Awaited<ReturnType<typeof spawnServer>>[] = [];
let context: Awaited<ReturnType<typeof openContext>>;
let over = false;

afterAll(async () => {
    over = true;
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await context.db.destroy();
});

/** Like the app: the same request again, to any process, until one answers. */
function persistentClient(token?: string) {
    let turn = 0;
    const send = (method: 'get' | 'post') => async (path: string, body?: unknown, headers?: object) => {
        while (!over) {
            const client = httpClient(servers[turn++ % servers.length].url, token);
            const reply = await client[method](path, body, headers).catch(() => delay(50));
            if (reply) {
                return reply;
            }
        }
    };
    return {get: send('get'), post: send('post')};
}

test(`${ORDERS} orders through ${KILLS} kills: none that was acknowledged is lost, and none is charged twice`, async () => {
    const [DATABASE_URL, started] = [await emptyDatabase(), Date.now()];
    const environment = () => ({
        DATABASE_URL,
        PAYMENTS: 'test',
        CLOCK: new Date(Date.parse(NOON) + Date.now() - started).toISOString(),
    });
    context = await openContext(readSettings(environment()));
    servers = await times(ON_POSTGRES ? 2 : 1, () => spawnServer(environment()));
    const acknowledged: any[] = [];
    let kills = 0;

    const killing = async () => {
        for (; kills < KILLS; kills++) {
            await until(() => acknowledged.length >= ((kills + 0.5) * ORDERS) / KILLS);
            const victim = kills % servers.length;
            await servers[victim].stop('SIGKILL');
            servers[victim] = await spawnServer(environment());
        }
    };

    const ordering = async () => {
        const shop = await openShop({context, as: persistentClient} as any);
        let balance = 0;
        for (let at = 0; at < ORDERS / CUSTOMERS; at++) {
            // Keeps pace with the kills, so that each one lands in the middle of traffic.
            await until(() => acknowledged.length < ((kills + 1) * ORDERS) / KILLS);
            const byWallet = at % 2 === 0;
            if (byWallet && balance < 1250) {
                balance += 5000;
                await shop.topUp(5000);
            }
            const {status, body} = await shop.pay(byWallet ? WALLET : byCard(), {
                pickup_at: '2027-01-12T20:00:00+01:00',
            });
            expect([200, 201]).toContain(status);
            const cancels = at % 5 === 0;
            if (cancels) {
                await shop.customer.post(`/orders/${body.id}/cancel`);
            }
            balance -= byWallet && !cancels ? 1250 : 0;
            acknowledged.push({
                id: body.id,
                pickup_code: body.pickup_code,
                status: cancels ? 'cancelled' : body.status,
            });
        }
        expect(await shop.balance()).toBe(balance);
    };

    await Promise.all([killing(), times(CUSTOMERS, ordering)]);

    const orders = context.db.selectFrom('orders').select(['id', 'pickup_code', 'status']);
    await until(async () => !(await orders.where('refund_status', '=', 'pending').executeTakeFirst()));
    const byId = (list: any[]) => Object.fromEntries(list.map(order => [order.id, order]));
    expect(Object.keys(byId(acknowledged))).toHaveLength(ORDERS);
    expect(byId(await orders.execute())).toEqual(byId(acknowledged));
    expect(await (await backOffice(context)).problems()).toEqual([]);
}, 600_000);
