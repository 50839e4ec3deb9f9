import {device, fill, launch, network, pressReturn, see, seeNo, server, skipSeconds, tap} from '../support';
import {
    changeTo,
    FIELD,
    FROM_BORDEAUX,
    FROM_PESSAC,
    NOT_AVAILABLE,
    openPicker,
    seeInOrder,
    seeRestaurants,
    signIn,
    startIn,
    submit,
} from './steps';

const searches = () => network.calls.filter(call => call.startsWith('GET /geocode'));

test('a customer sees each covered town with its postcode and restaurants, and recent places first', async () => {
    await openPicker();
    await see('33600 · 1 restaurant');
    await tap('Talence');
    await changeTo('Pessac');
    await launch();
    await tap('Change');
    await seeInOrder(/^(Recent|Covered towns|Pessac|Talence|Ambès)$/, [
        'Recent',
        'Pessac',
        'Talence',
        'Covered towns',
        'Ambès',
    ]);
    await tap('Cancel');
    await see('Distances from the centre of Pessac');
});

test('a customer offline finds a town however they type it, and only a tap chooses', async () => {
    await openPicker();
    device.goOffline();
    for (const [typed, town] of [
        ['ST. MEDARD', 'Saint-Médard-en-Jalles'],
        ['villenave d’or', "Villenave-d'Ornon"],
        ['beg', 'Bègles'],
        ['33400', 'Talence'],
    ]) {
        await fill(FIELD, typed);
        await see(town);
        await seeNo('Pessac');
    }
    await pressReturn(FIELD);
    await see(/cannot be looked up offline/);
    device.goOnline();
    await seeNo(/offline/);
    await skipSeconds(1);
    await tap('Talence');
    await see('Distances from the centre of Talence');
});

test('a customer who types Valence is never offered Talence as a match', async () => {
    await openPicker();
    const release = network.holdReply('GET /geocode');
    await fill(FIELD, 'Valence');
    await see('Searching');
    await seeNo('Talence');
    release();
    await see(/^Valence \(26000/);
    await see('Not covered');
    await seeInOrder(/^(Covered towns|Talence)$/, ['Covered towns', 'Talence']);

    device.goOffline();
    await seeInOrder(/^(Matches|Covered towns|Talence)$/, ['Covered towns', 'Talence']);
});

test('a customer who types quickly causes one search, and a typo is put right by the server', async () => {
    await openPicker();
    for (const typed of ['m', 'me', 'meri', 'merignak']) {
        await fill(FIELD, typed);
    }
    await see('Mérignac');
    expect(searches()).toEqual(['GET /geocode?q=merignak']);
});

test('a late answer never replaces a newer one, nor chooses for a Return that was typed over', async () => {
    await openPicker();
    const release = network.holdReply('GET /geocode');
    await submit('rue de Pessac, Bordeaux');
    await fill(FIELD, 'avenue Pasteur, Pessac');
    await see('Pessac');
    release();
    await skipSeconds(1);
    await seeNo('Bordeaux');
    await pressReturn(FIELD);
    await seeRestaurants(FROM_PESSAC);
});

test('a customer who types a shared postcode is offered each town, and Return picks none', async () => {
    await openPicker();
    await submit('33440');
    await see('Choose the place that you mean');
    await seeInOrder(/^(Ambarès-et-Lagrave|Saint-Louis-de-Montferrand|Saint-Vincent-de-Paul)$/, [
        'Ambarès-et-Lagrave',
        'Saint-Louis-de-Montferrand',
        'Saint-Vincent-de-Paul',
    ]);

    await fill(FIELD, '01000');
    await see(/^Bourg-en-Bresse \(01000/);
});

test('a customer tells homonyms apart, the covered one first', async () => {
    await openPicker();
    await fill(FIELD, 'Mérignac 16');
    await see(/^Mérignac \(16200, Charente\)/);
    await fill(FIELD, 'Mérignac');
    await seeInOrder(/^(Mérignac|Mérignac \(16.*|33700 .*)$/, [
        'Mérignac',
        '33700 · No restaurant in town',
        'Mérignac (16200, Charente)',
    ]);
});

test('a customer chooses a district that the operator imported', async () => {
    await server.import('area', 'name,insee,lat,lng\nChartrons,33063,44.8540,-0.5700\n');
    await openPicker();
    await fill(FIELD, 'chartrons');
    await tap('Chartrons, Bordeaux');
    await see('Distances from the centre of Chartrons');
    await seeRestaurants(FROM_BORDEAUX);
});

test('a customer whose search fails keeps their text, and retries', async () => {
    await openPicker();
    network.dropReply('GET /geocode');
    await fill(FIELD, '3 place de la Bourse, Bordeaux');
    await see('The search failed');
    await tap('Retry');
    await seeNo('Pessac');
    await tap('Bordeaux');
    await seeRestaurants(FROM_BORDEAUX);
});

test('a customer whose towns did not load retries from the picker', async () => {
    network.holdReply('GET /service-area');
    await signIn();
    await tap('Choose a town instead');
    await skipSeconds(15);
    await see('The server took too long to answer.');
    await see('Use my location');
    await tap('Retry');
    await see('Pessac');
});

test('text that names no place stays text, is not guessed at, and leaves the towns one tap away', async () => {
    const text = `<b>x</b> '; -- =1+1 🍕 &q=zzz|^!`;
    await startIn('Pessac');
    await tap('Change');
    await fill(FIELD, text);
    await see(/was not recognised. Add a town/);
    await pressReturn(FIELD);
    await see(NOT_AVAILABLE);
    await see(`“${text}” was not recognised as a town, postcode or address.`);
    await tap('Bordeaux');
    await seeRestaurants(FROM_BORDEAUX);
});
