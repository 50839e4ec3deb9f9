import {menuCategory, menuItem} from '@click-collect/core/entities/menu';
import {addRestaurant, addStaff} from '../support/seed';
import {startServer} from '../support/server';
import {byCard, openShop, refusal} from '../support/shop';

let server, shop, staff, pizza;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    shop = await openShop(server);
    staff = shop.staff;
    pizza = shop.restaurant.items[0];
});

const categories = async (reader = shop.customer) =>
    (await reader.get(`/restaurants/${shop.restaurant.id}/menu`)).body.categories;
const itemNames = async (reader?) => (await categories(reader)).flatMap(({items}) => items.map(({name}) => name));
const changePizza = change => staff.patch(`/menu-items/${pizza.id}`, change);

test('a sold-out item leaves the menu at once, for all but its own staff', async () => {
    const rival = await addStaff(server, (await addRestaurant(server)).id);
    expect(await itemNames()).toContain('Margherita');
    expect((await changePizza({available: false})).body).toEqual({...pizza, available: false});
    expect(await itemNames()).toEqual(['Marinara', 'Chilli oil']);
    expect(await itemNames(rival)).toEqual(['Marinara', 'Chilli oil']);
    expect(await itemNames(staff)).toEqual(['Margherita', 'Marinara', 'Chilli oil']);
});

test('staff build a category, which customers see once it has an item', async () => {
    const category = menuCategory.parse(
        (await staff.post(`/restaurants/${shop.restaurant.id}/categories`, {name: 'S'})).body,
    );
    expect([(await categories()).length, (await categories(staff)).length]).toEqual([1, 2]);
    const draft = {name: "<b>x</b> '; -- 🍟", price_cents: 300, options: [{label: '=1+1', extra_cents: 50}]};
    const item = menuItem.parse((await staff.post(`/menu-categories/${category.id}/items`, draft)).body);
    expect(item).toMatchObject({...draft, available: true, description: '', photo_url: null});
    await staff.patch(`/menu-categories/${category.id}`, {name: 'Sides'});
    expect((await categories())[1]).toEqual({...category, name: 'Sides', items: [item]});
});

test("options keep their ids, and cannot take another item's", async () => {
    const [cheese, basil] = pizza.options;
    const foreign = (await addRestaurant(server)).items[0].options[0];
    const options = [
        {label: 'no BASIL', extra_cents: 0},
        {...foreign, label: 'Egg'},
        {...cheese, label: 'Cheese'},
    ];
    const ids = (await changePizza({options})).body.options.map(({id}) => id);
    expect(ids).toEqual([basil.id, expect.not.stringContaining(foreign.id), cheese.id]);
});

test('two tablets that edit one item both have their way', async () => {
    await Promise.all([changePizza({price_cents: 700}), changePizza({description: 'New'})]);
    expect((await categories())[0].items[0]).toEqual({...pizza, price_cents: 700, description: 'New'});
});

test.each([
    ['item', () => `/menu-items/${pizza.id}`],
    ['category', () => `/menu-categories/${pizza.category_id}`],
])('a deleted %s cannot be ordered or edited, and stays on receipts', async (_, path) => {
    const {id} = await shop.order();
    expect((await staff.delete(path())).status).toBe(204);
    expect(await itemNames(staff)).not.toContain('Margherita');
    expect((await changePizza({available: true})).status).toBe(404);
    expect(await shop.pay(byCard())).toMatchObject(refusal(409, 'item_unavailable'));
    expect((await shop.read(id)).lines[0].name_snapshot).toBe('Margherita');
});

test('a photo address that is not http(s) is refused', async () => {
    expect(await changePizza({photo_url: 'javascript:alert(1)'})).toMatchObject(refusal(400, 'invalid_request'));
});

test('hours, lead time and pause shape the slots at once', async () => {
    const path = `/restaurants/${shop.restaurant.id}`;
    const slots = async () => (await shop.customer.get(`${path}/slots`)).body;
    await staff.patch(path, {hours: [{weekday: 2, open: '11:00', close: '14:00'}], lead_time_min: 90});
    expect((await slots()).slots).toEqual(['2027-01-12T13:30:00+01:00', '2027-01-12T13:45:00+01:00']);
    expect((await staff.patch(path, {paused: true})).body).toMatchObject({open_now: false, lead_time_min: 90});
    expect(await slots()).toMatchObject({slots: [], paused: true});
    expect((await staff.patch(path, {paused: false, lead_time_min: 91})).status).toBe(400);
    expect((await slots()).paused).toBe(true);
});
