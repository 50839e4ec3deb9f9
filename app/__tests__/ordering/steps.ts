import {eventually, fill, people, see, signIn, tap, texts} from '../support';

export const CODE = /^[2-9A-HJKMNP-Z]{4}$/;

/** A new customer, signed in on the phone and looking at the restaurants of Pessac. */
export async function customerInPessac(balance = 0) {
    const customer = await people.customer();
    if (balance > 0) {
        await customer.topUp(balance);
    }
    await signIn(customer);
    await choosePessac();
    return customer;
}

export async function choosePessac() {
    await tap('Choose a town instead');
    await fill('Town, postcode or address', 'Pessac');
    await tap(/^Pessac/);
    await see('Test Pizzeria');
}

export async function add(item: string) {
    await tap(item);
    await tap(/^Add ·/);
    await see(/in your cart/);
}

/** From Nearby to Checkout, with one of each item. A Margherita is €12.50. */
export async function checkOut(...items: string[]) {
    await tap('Test Pizzeria');
    for (const item of items) {
        await add(item);
    }
    await tap('View cart');
}

export async function typeCard(number = '4242424242424242') {
    await fill('Card number', number);
    await fill('Expiry', '1240');
    await fill('Security code', '123');
}

export const pay = () => tap(/^Pay ·/);

/** Waits for Tracking to show a paid order, and gives its code. */
export async function seePaid() {
    await see('Paid: done');
    return eventually(() => texts()[texts().indexOf('Pickup code') + 1]);
}

export async function signOut(tab: 'Account' | 'Settings') {
    await tap(tab);
    await tap('Sign out');
    await see('Cancel');
    await tap('Sign out');
    await see('E-mail');
}

export async function editItem(name: string, change: object) {
    const staff = await people.staff();
    const {categories} = await staff.get(`/restaurants/${staff.profile.restaurant_id}/menu`);
    const {id} = categories.flatMap(({items}) => items).find(item => item.name === name);
    await staff.patch(`/menu-items/${id}`, change);
}

export async function editRestaurant(change: object) {
    const staff = await people.staff();
    await staff.patch(`/restaurants/${staff.profile.restaurant_id}`, change);
}

export const ordersOf = async customer => (await customer.get('/orders')).orders;

export const balanceOf = async customer => (await customer.get('/wallet')).balance_cents;
