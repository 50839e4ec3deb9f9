import {fill, people, signIn, tap} from '../support';

export const HOSTILE_NAME = `<b>x</b> '; -- =1+1 🍕`;

/** Test Pizzeria's staff on a second device, and a customer. The app is not launched yet. */
export async function otherPeople(customerName = 'Camille') {
    const [colleague, customer] = await Promise.all([people.staff(), people.customer(customerName)]);
    return {
        colleague,
        customer,
        statusOf: async order => (await customer.get(`/orders/${order.id}`)).status,
        async readyOrder(item?: string) {
            const order = await customer.order({item});
            await colleague.advance(order.id, 'accepted', 'preparing', 'ready');
            return order;
        },
    };
}

export async function startShift(tab?: 'Collect' | 'Menu' | 'Settings') {
    const others = await otherPeople();
    await signIn(others.colleague);
    await (tab && tap(tab));
    return others;
}

export async function typeCode(code: string) {
    await fill('Pickup code', code);
    await tap('Collect', {near: 'Pickup code'});
}
