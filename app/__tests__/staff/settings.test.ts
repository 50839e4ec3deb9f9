import {fill, network, see, seeNo, tap} from '../support';
import {startShift} from './shift';

const pizzeria = person => person.restaurant('Test Pizzeria');

test("staff split a day into two ranges, past a failed save, without undoing a colleague's change", async () => {
    const {colleague} = await startShift('Settings');
    await tap('Friday');
    await fill('Range 1 closes', '14:30');
    await tap('Add a range');
    await fill('Range 2 opens', '18:00');
    await fill('Range 2 closes', '02:00');
    await see('The next day');

    network.dropRequest('PATCH /restaurants');
    await tap('Save');
    await see(/The server cannot be reached/);
    const {id, hours} = await pizzeria(colleague);
    await colleague.patch(`/restaurants/${id}`, {hours: hours.filter(({weekday}) => weekday !== 1)});
    await tap('Save');
    await see('11:00–14:30, 18:00–02:00');
    await see('Closed');
});

test('staff close a day', async () => {
    const {customer} = await startShift('Settings');
    await tap('Tuesday');
    await tap('Remove range 1');
    await see('Closed all day');
    await tap('Save');
    await see('Closed');
    expect(await pizzeria(customer)).toMatchObject({open_now: false});
});

test('staff set a lead time of 5 to 90 minutes, past a failed save', async () => {
    const {customer} = await startShift('Settings');
    for (const typed of ['4', '91', '7.5', 'soon', '']) {
        await fill('Lead time in minutes', typed);
        await tap('Save');
        await see('The lead time is 5 to 90 whole minutes');
    }
    await fill('Lead time in minutes', '45');
    network.dropRequest('PATCH /restaurants');
    await tap('Save');
    await see(/The server cannot be reached/);
    await tap('Save');
    await see(/at least 45 minutes away/);
    expect(await pizzeria(customer)).toMatchObject({lead_time_min: 45});
});

test('staff see who is signed in, and pause; a pause that is lost is not shown as on', async () => {
    const {colleague} = await startShift('Settings');
    await see(colleague.email);
    network.dropRequest('PATCH /restaurants');
    await tap('Pause orders');
    await see('That did not work');
    await seeNo(/^Paused/);
    await tap('Pause orders');
    await see('Paused: customers cannot order');
    await tap('Board');
    await see('Orders are paused');
});
