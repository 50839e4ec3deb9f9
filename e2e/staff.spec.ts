import type {Page} from '@playwright/test';
import {expect, expectAccessible, onScreen, signIn, test} from './support';

const STAFF = {email: 'luna@demo.example', password: 'click-collect'};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});

test('a tablet and a phone share an order, step by step, up to Collected', async ({page: phone, context, people}) => {
    const tablet = await context.newPage();
    await tablet.setViewportSize({width: 1024, height: 768});
    await Promise.all([signIn(tablet, STAFF), signIn(phone, STAFF)]);
    await expect(onScreen(tablet).getByText('No open orders')).toBeVisible();
    const customer = await people.signUp('Camille');
    const order = await customer.order({restaurant: 'Pizzeria Luna'});
    const next = await customer.order({restaurant: 'Pizzeria Luna'});

    await expect(tablet.getByRole('heading', {name: 'Paid (2)'})).toBeVisible();
    await expectAccessible(tablet);
    const card = tablet.getByRole('group', {name: `Order ${order.number}`});
    await card.getByRole('button', {name: 'Accept'}).dblclick();

    await button(phone, 'Preparing').click();
    await button(tablet, 'Ready').click();
    await expect(tablet.getByRole('heading', {name: 'Ready (1)'})).toBeVisible();
    expect(await customer.get(`/orders/${next.id}`)).toMatchObject({status: 'paid'});

    await phone.getByRole('tab', {name: 'Collect'}).click();
    await phone.getByLabel('Pickup code').fill(order.pickup_code);
    await button(phone, 'Collect').click();
    await expect(onScreen(phone).getByText('Collected')).toBeVisible();
    await expect(card).toBeHidden();
});

test('on a phone, a new order at the end of a long queue is one tap away', async ({page, people}) => {
    const [customer, colleague] = await Promise.all([people.signUp(), people.signIn(STAFF.email, STAFF.password)]);
    for (let count = 0; count < 12; count++) {
        await colleague.advance((await customer.order({restaurant: 'Pizzeria Luna'})).id, 'accepted');
    }
    await customer.order({restaurant: 'Pizzeria Luna'});
    await signIn(page, STAFF);
    await button(page, 'Show').click();
    await expect(button(page, 'Accept')).toBeInViewport();
});

test('staff sell out an item, change its price and set the hours of a day', async ({page}) => {
    await signIn(page, STAFF);
    await page.getByRole('tab', {name: 'Menu'}).click();
    await page.getByRole('switch', {name: 'Margherita available'}).click();
    await expect(onScreen(page).getByText('Sold out')).toBeVisible();

    await button(page, /^Margherita/).click();
    await page.getByLabel('Price in euros').fill('19,90');
    await button(page, 'Save').click();
    await expect(button(page, /^Margherita/)).toContainText('€19.90');

    await page.getByRole('tab', {name: 'Settings'}).click();
    await button(page, /^Friday/).click();
    await page.getByLabel('Range 1 opens').fill('18:00');
    await page.getByLabel('Range 1 closes').fill('02:00');
    await button(page, 'Save').click();
    await expect(button(page, /^Friday/)).toContainText('18:00–02:00');
});
