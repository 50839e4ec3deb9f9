import {device, eventually, fill, launch, network, people, see, seeNo, tap} from '../support';
import {anHourLater, customerAtAccount, finishFirstRun, openAccountTab, signIn, signOut, withMail} from './steps';

const nextLink = withMail();

async function linkFor(customer: Awaited<ReturnType<typeof people.customer>>) {
    await customer.post('/auth/magic-link', {email: customer.email});
    return nextLink();
}

test('a customer who forgot the password gets in by a link, which works once, and sets a new one', async () => {
    const {email} = await people.customer();
    await launch();
    await fill('E-mail', email);
    await tap(/magic link/);
    await tap('Send the link');
    await see('Check your mail');
    const link = await nextLink();

    network.dropRequest('POST /auth/magic-link/redeem');
    device.openLink(link);
    await tap('Try again');
    await see(`Signed in as ${email}`);
    await finishFirstRun();
    await tap('Not set');
    await fill('New password', 'a new password');
    await tap('Save');
    await see('Password saved');
    await signOut();

    device.openLink(link);
    await see(/expired or was already used/);
    await seeNo('Try again');
    await tap('Close');
    await signIn(email, 'a new password');
    await openAccountTab();
});

test('a link that launches the app signs in, even where the saved sign-in has ended', async () => {
    const customer = await customerAtAccount();
    await customer.put('/me/password', {password: 'another password'});
    device.initialLink = await linkFor(customer);
    await launch();
    await see(`Signed in as ${customer.email}`);
    await openAccountTab();
    await see('€0.00');
});

test("a link for another account asks before it replaces the customer's own", async () => {
    const own = await customerAtAccount();
    const other = await people.customer();
    device.initialLink = await linkFor(other);
    await launch();
    await see(`This link is for ${other.email}, and you are signed in as ${own.email}.`);
    await tap('Stay signed in');
    await openAccountTab();
    await see(own.email);

    device.openLink(await linkFor(other));
    await tap('Switch');
    await finishFirstRun();
    await see(other.email);
});

test('a signed-in customer who forgot the password confirms by a link', async () => {
    const {email} = await customerAtAccount();
    await anHourLater();
    await tap('Password');
    await tap('I forgot the current one');
    await fill('New password', 'a new password');
    await tap('Save');
    await tap('Send me a link');
    device.openLink(await nextLink());
    await see('Password saved');
    await expect(people.signIn(email, 'a new password')).resolves.toBeDefined();
});

test('a customer with no password confirms a deletion by a link', async () => {
    const customer = await people.customer();
    device.initialLink = await linkFor(customer);
    await launch();
    await finishFirstRun();
    await anHourLater();
    await tap('Delete account');
    await tap('Delete my account');
    await tap('Delete');
    await tap('Send me a link');
    await seeNo('Continue');
    device.openLink(await nextLink());
    await see('Your account has been deleted.');
});

test('a first link, which ends every sign-in of its account, still signs in when a refusal overtakes it', async () => {
    const customer = await customerAtAccount();
    const release = network.holdReply('POST /auth/magic-link/redeem');
    device.openLink(await linkFor(customer));
    await eventually(() => expect(customer.get('/me')).rejects.toThrow('401'));
    device.toBackground();
    device.toForeground();
    await see(/Your sign-in has ended/);
    release();
    await see(`Signed in as ${customer.email}`);
    await openAccountTab();
});
