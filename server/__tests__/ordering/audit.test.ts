import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {TestProvider} from '../../src/utils/payments/testProvider';
import {backOffice, times} from '../support/money';
import {startServer} from '../support/server';
import {byCard, CARDS, openShop, WALLET} from '../support/shop';
import {ON_POSTGRES} from '../support/stores';

let server: Awaited<ReturnType<typeof startServer>>;
let shop: Awaited<ReturnType<typeof openShop>>;
let office: Awaited<ReturnType<typeof backOffice>>;

beforeEach(async () => {
    server = await startServer();
    [shop, office] = [await openShop(server), await backOffice(server.context)];
});

afterEach(() => {
    jest.restoreAllMocks();
    return server.stop();
});

const CARD = `payment_method = 'card' and status = 'paid'`;
const REFUNDED_CARD = `payment_method = 'card' and status = 'rejected'`;
const ALLOW_DEBT = ON_POSTGRES
    ? 'alter table wallets drop constraint wallets_balance_cents_check'
    : 'pragma ignore_check_constraints = on';

test.each([
    ['a balance that is not its ledger', 'update wallets set balance_cents = 1', 'but the ledger sums to'],
    ['a lost wallet', 'delete from wallets', 'but the ledger sums to'],
    [
        'a balance below zero',
        `${ALLOW_DEBT}; update wallets set balance_cents = -1000; delete from ledger where kind = 'topup'`,
        'below zero',
    ],
    ['a total that is not its lines', `update orders set lines = replace(lines, '1250', '1')`, 'its lines €0.01'],
    ['unreadable lines', `update orders set lines = '{'`, 'cannot be read'],
    ['a wrong debit', `update ledger set amount_cents = -1 where kind = 'spend'`, 'its ledger entries are'],
    ["a debit in somebody else's wallet", `update ledger set user_id = null where kind = 'spend'`, "somebody else's"],
    ['a lost wallet refund', `delete from ledger where kind = 'refund'`, 'should be [refund €12.50'],
    [
        'a card order refunded to the wallet',
        `update ledger set order_id = (select id from orders where ${REFUNDED_CARD}) where kind = 'refund'`,
        'should be []',
    ],
    ['a paid order with no charge', `update orders set payment_ref = null where ${CARD}`, 'with no charge'],
    ['a charge of another amount', `update test_provider_books set amount_cents = 1`, 'has no charge'],
    [
        'a charge for nothing',
        `insert into test_provider_books values ('charge', 'stray', 500, 'Visa', '4242', 0, 0)`,
        'charge stray of €5.00 matches no order',
    ],
    ['a refund that never reached the card', `delete from test_provider_books where kind = 'refund'`, 'has no refund'],
    [
        'a refund of an order that stands',
        `insert into test_provider_books select 'refund', id, 1250, 'Visa', '4242', 0, 0 from orders where ${CARD}`,
        'matches no order',
    ],
    ['a forgotten refund', `update orders set refund_status = null where ${REFUNDED_CARD}`, 'is owed a refund'],
    ['an undue refund', `update orders set refund_status = 'done' where ${CARD}`, 'is not owed'],
    ['a status with no history', `update orders set status = 'ready' where ${CARD}`, 'its history leads to, paid'],
    ['a skipped step', `update order_events set action = 'finish' where action = 'reject'`, 'was not allowed'],
    ['an early lapse', `update order_events set action = 'lapse' where action = 'reject'`, 'was not allowed'],
    ['a made-up top-up', `update ledger set ref = 'forged' where amount_cents = 2000`, 'does not confirm top-up'],
    ['an entry from nowhere', `update ledger set ref = null where amount_cents = 2000`, 'nothing explains'],
    ['a payout that was never debited', `delete from ledger where kind = 'withdrawal'`, 'lacks withdrawal'],
    ['a payout that never left', `delete from test_provider_books where kind = 'payout'`, 'has no payout'],
])('the audit finds %s', async (_, damage, finding) => {
    await shop.topUp(1000);
    await shop.customer.post('/wallet/withdraw', {card: CARDS.good}, {'idempotency-key': 'once'});
    await shop.topUp(2000);
    await shop.order(WALLET, 'rejected');
    await shop.order(byCard(), 'rejected');
    await shop.order(byCard());
    expect(await office.problems()).toEqual([]);
    for (const statement of damage.split('; ')) {
        await sql.raw(statement).execute(server.context.db);
    }
    expect((await office.problems()).join('\n')).toContain(finding);
});

test('the audit finds a charge that the provider made twice', async () => {
    await shop.order();
    const movements = await office.context.payments.listMovements();
    jest.spyOn(TestProvider.prototype, 'listMovements').mockResolvedValue([...movements, ...movements]);
    expect(await office.problems()).toEqual([expect.stringContaining('more than once')]);
});

test('the audit accepts a stray charge that was refunded', async () => {
    const transfer = {key: randomUUID(), amount_cents: 500};
    const {ref} = await office.context.payments.charge({...transfer, card: CARDS.good});
    await office.context.payments.refund({...transfer, charge_ref: ref});
    expect(await office.problems()).toEqual([]);
});

test('the audit raises no alarm on a clock that is behind the server', async () => {
    const {id} = await shop.order(byCard(CARDS.slow));
    server.clock.advance(20_000);
    await office.sweep();
    server.clock.advance(-60_000);
    expect((await shop.read(id)).status).toBe('paid');
    expect(await office.problems()).toEqual([]);
});

test('the audit raises no alarm while orders are paid and refunded', async () => {
    let busy = true;
    const traffic = times(6, async at => {
        while (busy) {
            await shop.topUp();
            await shop.order(at % 2 ? WALLET : byCard(), 'rejected');
        }
    });
    const problems = [];
    for (let run = 0; run < 15; run++) {
        await shop.balance();
        problems.push(...(await office.problems()));
    }
    busy = false;
    await traffic;
    expect(problems).toEqual([]);
});
