import type {Page} from '@playwright/test';
import {expect, expectAccessible, onScreen, PASSWORD, signIn, TEST_CARD, test} from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});
const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

async function choosePessac(page: Page) {
    await button(page, 'Choose a town instead').click();
    await page.getByLabel('Town, postcode or address').fill('pessac');
    await button(page, /^Pessac/)
        .first()
        .click();
}

/** Four taps. */
async function checkOutARegina(page: Page) {
    for (const name of [/^Pizzeria Luna/, /^Regina/, /^Add ·/, /^View cart/]) {
        await button(page, name).click();
    }
    await expect(button(page, 'Pay · €12.50')).toBeEnabled();
}

test('a newcomer signs up, refuses location, orders and pays; staff take the order to Collected', async ({
    page,
    context,
}) => {
    await page.goto('/');
    await button(page, 'New here? Sign up').click();
    await page.getByLabel('Name').fill('Test Customer');
    await page.getByLabel('E-mail').fill('new@test.example');
    await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
    await button(page, 'Create account').click();
    await choosePessac(page);
    await checkOutARegina(page);
    await page.getByLabel('Card number').fill(TEST_CARD.number);
    await page.getByLabel('Expiry').fill('1240');
    await page.getByLabel('Security code').fill('123');
    await expectAccessible(page);
    await button(page, 'Pay · €12.50').click();
    await expect(heading(page, 'Paid')).toBeVisible();
    const code = await page.getByTestId('pickup-code').innerText();

    const counter = await context.newPage();
    await signIn(counter, {email: 'luna@demo.example', password: 'click-collect'});
    for (const [step, status] of [
        ['Accept', 'Accepted'],
        ['Preparing', 'Preparing'],
        ['Ready', 'Ready'],
    ]) {
        await button(counter, step).click();
        await expect(heading(page, status)).toBeVisible();
    }
    await counter.getByRole('tab', {name: 'Collect'}).click();
    await counter.getByLabel('Pickup code').fill(code.toLowerCase());
    await button(counter, 'Collect').click();
    await expect(onScreen(counter).getByText('1 × Regina')).toBeVisible();
    await expect(heading(page, 'Collected')).toBeVisible();
});

test.describe('on a bad network', () => {
    let customer;

    test.beforeEach(async ({page, people}) => {
        customer = await people.signUp();
        await customer.topUp(5000);
        await signIn(page, customer);
        await choosePessac(page);
        await checkOutARegina(page);
    });

    test.afterEach(async ({page}) => {
        await expect(heading(page, 'Paid')).toBeVisible();
        expect((await customer.get('/orders')).orders).toMatchObject([
            {pickup_code: await page.getByTestId('pickup-code').innerText()},
        ]);
        expect((await customer.get('/wallet')).balance_cents).toBe(3750);
    });

    test('a dropped reply to Pay ends in one order', async ({page}) => {
        await page.route('**/orders', route => route.fetch().then(() => route.abort()));
        await button(page, 'Pay · €12.50').click();
    });

    test('a reload in mid-payment ends in one order', async ({page}) => {
        const paid = new Promise(resolve => page.route('**/orders', route => route.fetch().then(resolve)));
        await button(page, 'Pay · €12.50').click();
        await paid;
        await page.reload();
    });

    test('Pay waits for the network, and the code outlasts it', async ({page, context}) => {
        await context.setOffline(true);
        await expect(onScreen(page).getByText(/^You are offline/)).toBeVisible();
        await expect(button(page, 'Pay · €12.50')).toBeDisabled();
        await context.setOffline(false);
        await button(page, 'Pay · €12.50').click();
        await expect(heading(page, 'Paid')).toBeVisible();
        await context.setOffline(true);
        await expect(onScreen(page).getByText(/^Last known status: Paid/)).toBeVisible();
        await expect(page.getByRole('img', {name: 'QR code for the pickup point'})).toBeVisible();
    });
});
