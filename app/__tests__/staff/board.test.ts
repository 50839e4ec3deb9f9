import {fireEvent} from '@testing-library/react-native/pure';
import {
    control,
    device,
    eventually,
    launch,
    network,
    people,
    see,
    seeNo,
    server,
    signIn,
    skipSeconds,
    tap,
    TEST_CARD,
    texts,
} from '../support';
import {HOSTILE_NAME, otherPeople, startShift} from './shift';

const rings = (wanted: boolean) => eventually(() => expect(device.ringing.has('new_order.wav')).toBe(wanted));
const cards = () => texts().filter(text => /^Order \d+$/.test(text));
const card = order => `Order ${order.number}`;
const steps = () => network.calls.filter(call => call.endsWith('/status'));

async function orderAt(customer, pickup_at: string, restaurant?) {
    const {id, items} = restaurant ?? (await customer.restaurant());
    return customer.post('/orders', {
        restaurant_id: id,
        pickup_at,
        expected_total_cents: 2800,
        lines: [{item_id: items[0].id, qty: 2, option_ids: items[0].options.map(option => option.id)}],
        payment: {method: 'card', card: TEST_CARD},
    });
}

describe('staff miss no order', () => {
    test('a paid order rings on any tab, with the device kept awake, until it is answered', async () => {
        const {customer} = await startShift('Menu');
        const orders = [await customer.order(), await customer.order()];
        await rings(true);
        expect(device.wakeLocks).toBe(1);

        await tap('Board');
        await see('2 new orders to answer');
        await tap('Accept', {near: card(orders[0])});
        await see('1 new order to answer');
        await rings(true);
        await tap('Accept', {near: card(orders[1])});
        await rings(false);

        device.soundsPlayed.length = 0;
        await skipSeconds(25);
        expect(device.soundsPlayed).toEqual([]);
    });

    test('with the live channel silently dead, card and sound arrive together within one poll', async () => {
        network.live = false;
        const {customer} = await startShift();
        await see('No open orders');
        const order = await customer.order();
        expect([cards(), device.soundsPlayed]).toEqual([[], []]);
        await skipSeconds(11);
        expect([cards(), device.soundsPlayed]).toEqual([[card(order)], ['new_order.wav']]);
    });

    test('an offline board says so and takes no step, then rings for what was paid meanwhile', async () => {
        const {customer, colleague} = await startShift();
        await colleague.advance((await customer.order()).id, 'accepted');
        await see('Accepted');
        device.goOffline();
        await see('The board is not up to date');
        const order = await customer.order();
        await skipSeconds(70);
        await see(/Last updated 1 min ago/);
        expect(control('Preparing')).toBeDisabled();

        device.goOnline();
        await see(card(order));
        await rings(true);
        await seeNo('The board is not up to date');
    });

    test('a poll that fails marks the board as stale until Retry', async () => {
        network.live = false;
        await startShift();
        await see('No open orders');
        await skipSeconds(2);
        network.dropReply('GET /orders');
        // A second at a time, since the next poll would mend it.
        await eventually(async () => {
            await skipSeconds(1);
            expect(texts()).toContain('The board is not up to date');
        });
        await tap('Retry');
        await seeNo('The board is not up to date');
    });

    test('more orders than one page holds are all there, and still after a restart offline', async () => {
        const {customer, colleague} = await otherPeople();
        const restaurant = await customer.restaurant();
        for (let count = 0; count < 51; count++) {
            await orderAt(customer, '2027-01-12T13:00:00+01:00', restaurant);
        }
        await signIn(colleague);
        await see('51 new orders to answer');
        await skipSeconds(2);
        device.goOffline();
        await launch();
        await see('51 new orders to answer');
        await see('The board is not up to date');
        await rings(false);
    });

    test('an order that its customer cancels leaves with a notice, and the ringing stops', async () => {
        const {customer} = await startShift();
        const order = await customer.order();
        await rings(true);
        await customer.post(`/orders/${order.id}/cancel`);
        await see(`#${order.number} Camille has left the board`);
        await see('Cancelled by the customer. Do not prepare it.');
        expect(cards()).toEqual([]);
        await rings(false);
        await tap('OK');
        await seeNo(/has left the board/);
    });

    test('after staff sign out, a customer on that device hears and sees nothing of the restaurant', async () => {
        const {customer} = await startShift('Settings');
        await customer.order();
        await rings(true);
        await tap('Sign out');
        await tap('Sign out', {near: 'Sign out of this device?'});
        await signIn(await people.customer());
        await see('Choose a town instead');
        const shown = texts();
        device.soundsPlayed.length = 0;

        await customer.order();
        await skipSeconds(12);
        expect([texts(), device.soundsPlayed, device.ringing.size, device.wakeLocks]).toEqual([shown, [], 0, 0]);
    });
});

describe('staff read the board', () => {
    test("cards go by pickup time in the restaurant's zone, with options, names as typed and no code", async () => {
        const {customer, colleague} = await otherPeople(HOSTILE_NAME);
        const later = await orderAt(customer, '2027-01-12T13:00:00Z');
        const sooner = await orderAt(customer, '2027-01-12T11:30:00Z');
        await signIn(colleague);
        await see(`#${sooner.number} ${HOSTILE_NAME}`);
        expect(cards()).toEqual([card(sooner), card(later)]);
        expect(texts()).toEqual(expect.arrayContaining(['12:30', '14:00', '2 × Margherita', '• No basil']));
        expect(texts()).not.toContain(sooner.pickup_code);
    });

    test("lateness and no-shows go by the server's clock, whatever the device's says", async () => {
        const {customer, colleague, readyOrder, statusOf} = await otherPeople();
        const forgotten = await readyOrder();
        await colleague.advance((await customer.order()).id, 'accepted');
        await server.restart({CLOCK: '2027-01-12T13:25:00+01:00'});
        await signIn(colleague);
        await see(/^Late by 5\d min$/);
        await see(/^Waiting 5\d min$/);
        await seeNo('Not collected');

        await server.restart({CLOCK: '2027-01-12T13:30:00+01:00'});
        await skipSeconds(11);
        await tap('Not collected');
        await tap('Close the order');
        await seeNo(card(forgotten));
        expect(await statusOf(forgotten)).toBe('cancelled');
        expect(await customer.get(`/orders/${forgotten.id}`)).toMatchObject({refund: null});
    });
});

describe('staff take one step at a time', () => {
    test('a double tap takes one step, whether or not the reply comes between the taps', async () => {
        const {customer, statusOf} = await startShift();
        const order = await customer.order();
        await eventually(() => expect(control('Accept')).toBeEnabled());
        const accept = control('Accept');
        const reply = network.holdReply('PATCH /orders');
        fireEvent.press(accept);
        fireEvent.press(accept);
        reply();
        await eventually(() => fireEvent.press(control('Preparing')));
        await skipSeconds(1);
        expect([steps().length, await statusOf(order)]).toEqual([1, 'accepted']);
    });

    test('a card that slides under the finger takes no tap at first', async () => {
        const {customer, colleague} = await startShift();
        const [first] = [await customer.order(), await customer.order()];
        await see('2 new orders to answer');
        await skipSeconds(1);
        await colleague.advance(first.id, 'rejected');
        await seeNo(card(first));
        expect(control('Accept')).toBeDisabled();
    });

    test('when another device was first, the tap repeats nothing and the board catches up', async () => {
        network.live = false;
        const {customer, colleague, statusOf} = await otherPeople();
        const order = await customer.order();
        await signIn(colleague);
        await see('Accept');
        await colleague.advance(order.id, 'accepted', 'preparing');
        await tap('Accept');
        await see('This order is already being prepared');
        await eventually(() => control('Ready'));
        expect(await statusOf(order)).toBe('preparing');
    });

    test('neither a late poll nor a late reply moves an order backwards', async () => {
        const {customer, colleague} = await startShift();
        const order = await customer.order();
        await see('Accept');
        const latePoll = network.holdReply('GET /orders');
        await skipSeconds(11);
        await tap('Accept');
        await see('Accepted');
        latePoll();
        await skipSeconds(1);
        expect(texts()).toContain('Accepted');

        const lateReply = network.holdReply('PATCH /orders');
        await tap('Preparing');
        await eventually(() => colleague.advance(order.id, 'ready'));
        await see('Hand it over from the Collect tab.');
        network.holdReply('GET /orders');
        lateReply();
        await skipSeconds(1);
        expect(texts()).not.toContain('Preparing');
    });

    test('a step that is lost on its way is reported, and one whose reply is lost is found out', async () => {
        network.live = false;
        const {customer, colleague} = await otherPeople();
        const order = await customer.order();
        await signIn(colleague);
        network.dropRequest('PATCH /orders');
        await tap('Accept');
        await see(`#${order.number} may not have changed`);
        network.dropReply('PATCH /orders');
        await tap('Accept');
        await see('Accepted');
    });

    test('Reject asks first', async () => {
        const {customer, statusOf} = await startShift();
        const order = await customer.order();
        await tap('Reject');
        await tap('Keep the order');
        expect(steps()).toEqual([]);
        await tap('Reject');
        await tap('Reject and refund');
        await see('No open orders');
        expect(await statusOf(order)).toBe('rejected');
    });
});

describe('staff in a rush', () => {
    test('pause from the board, and see it when another device does', async () => {
        const {customer, colleague} = await startShift();
        const {id} = await customer.restaurant();
        await tap('Pause orders');
        await see('Orders are paused');
        expect(await customer.get(`/restaurants/${id}/slots`)).toMatchObject({paused: true});
        await tap('Resume');
        await seeNo('Orders are paused');

        await colleague.patch(`/restaurants/${id}`, {paused: true});
        await skipSeconds(11);
        await see('Orders are paused');
    });

    test("mark an order's item as sold out from its card", async () => {
        const {customer} = await startShift();
        const order = await customer.order({item: 'Marinara'});
        await tap(`Mark an item of order ${order.number} sold out`);
        await tap('Marinara is sold out');
        await see('Bring it back from the Menu tab.');
        expect((await customer.restaurant()).items.map(({name}) => name)).not.toContain('Marinara');
    });
});
