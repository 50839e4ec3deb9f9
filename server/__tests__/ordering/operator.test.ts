import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {shopForEachTest} from '../support/money';
import {runProgram, spawnServer} from '../support/processes';
import {addCustomer} from '../support/seed';
import {httpClient, startServer} from '../support/server';
import {byCard} from '../support/shop';
import {emptyDatabase, scratchFolder} from '../support/stores';

jest.setTimeout(120_000);

const failure = (cause: string) => ({code: 1, stderr: expect.stringContaining(cause)});

describe('the operator', () => {
    const shop = shopForEachTest();
    const run = (...args: string[]) => runProgram(args, {DATABASE_URL: shop.context.settings.DATABASE_URL});

    test('cancels a ready order with a refund, once, and reads its whole trail', async () => {
        const {id, pickup_code} = await shop.order(byCard(), 'accepted', 'preparing', 'ready');
        await shop.staff.post(`/orders/${id}/reveal-code`);
        expect(await run('order', 'cancel', id)).toMatchObject({code: 0, stdout: expect.stringContaining('€12.50')});
        expect(await shop.read(id)).toMatchObject({cancel_reason: 'operator', refund: {status: 'done'}});
        const [again, unknown, {stdout}] = await Promise.all([
            run('order', 'cancel', id),
            run('order', 'show', 'nothing'),
            run('order', 'show', id),
        ]);
        expect([again, unknown]).toMatchObject([failure('was cancelled'), failure('No such order')]);
        expect(stdout).toMatch(/1 × Margherita.*placed.*confirmed.*accepted.*ready.*revealed.*operator.*refunded/s);
        expect(stdout).toMatch(new RegExp(`2027-01-12T12:00:00\\+01:00 +pickup code revealed +${shop.staff.email}`));
        expect(stdout).not.toContain(` ${pickup_code}`);
    });

    test("lists a restaurant's open orders, with names that stay text", async () => {
        await shop.order(byCard(), 'rejected');
        const {body} = await shop.pay(byCard(), {
            by: await addCustomer(shop.server, {display_name: '<b>x</b>\n=1+1 🍕'}),
        });
        const {stdout} = await run('order', 'list', '--open', '--restaurant', shop.restaurant.ref);
        expect(stdout.trim().split('\n').slice(1)).toEqual([
            expect.stringMatching(`^${body.id} .* <b>x</b> =1\\+1 🍕$`),
        ]);
    });

    test('gets exit code 1 from the audit while something is wrong', async () => {
        await shop.topUp(1000);
        const setBalance = (balance_cents: number) =>
            shop.context.db
                .updateTable('wallets')
                .set({balance_cents})
                .where('user_id', '=', shop.customer.id)
                .execute();
        await setBalance(1001);
        expect(await run('audit')).toMatchObject(failure(`Wallet of ${shop.customer.id}`));
        await setBalance(1000);
        expect(await run('audit')).toMatchObject({code: 0, stdout: expect.stringContaining('clean')});
    });
});

describe('a server', () => {
    const PROVIDER = `{
        saveCard() {}, charge() {}, findCharge() {}, refund() {}, payOut() {},
        verifyPurchase: async () => 1000, listMovements: async () => [],
    }`;

    function writeModule(name: string, source: string) {
        const file = path.join(scratchFolder(), name);
        writeFileSync(file, source);
        return file;
    }

    test('refuses to start without a provider, or with one that is missing or incomplete', async () => {
        const names = ['', 'missing.js', writeModule('half.cjs', 'exports.charge = () => {}')];
        const results = await Promise.all(
            names.map(async PAYMENTS =>
                runProgram(['serve'], {PORT: '0', DATABASE_URL: await emptyDatabase(), PAYMENTS}),
            ),
        );
        expect(results).toMatchObject([
            failure('Set PAYMENTS'),
            failure('cannot load'),
            failure('lacks saveCard, findCharge'),
        ]);
    });

    test.each([
        ['provider.mjs', `export default await Promise.resolve(${PROVIDER})`],
        ['provider.cjs', `module.exports = ${PROVIDER}`],
    ])('takes real money through %s, and then refuses test payments', async (name, source) => {
        const DATABASE_URL = await emptyDatabase();
        const unused = await startServer({DATABASE_URL});
        const {token} = await addCustomer(unused);
        await unused.stop();
        const server = await spawnServer({DATABASE_URL, PAYMENTS: writeModule(name, source)});
        const reply = await httpClient(server.url, token).post('/wallet/topup', {amount_cents: 1000, ref: 'store-1'});
        await server.stop();
        expect(reply.body.balance_cents).toBe(1000);
        expect(await runProgram(['serve'], {PORT: '0', DATABASE_URL, PAYMENTS: 'test'})).toMatchObject(
            failure('held real money'),
        );
    });

    test('that has held test money refuses a real provider', async () => {
        const DATABASE_URL = await emptyDatabase();
        const server = await startServer({DATABASE_URL});
        await (await addCustomer(server)).post('/wallet/topup', {amount_cents: 1000, ref: 'local-1000-free'});
        await server.stop();
        const PAYMENTS = writeModule('provider.cjs', `module.exports = ${PROVIDER}`);
        expect(await runProgram(['serve'], {PORT: '0', DATABASE_URL, PAYMENTS})).toMatchObject(
            failure('held test money'),
        );
    });
});
