import {device, fill, launch, PASSWORD, see, skipSeconds, tap} from '../support';
import {
    changeTo,
    FROM_BORDEAUX,
    FROM_PESSAC,
    leaveAndReturn,
    NOT_AVAILABLE,
    POSITIONS,
    seeInOrder,
    seeRestaurants,
    signIn,
    startAt,
    submit,
} from './steps';

const geolocation = () => require('@react-native-community/geolocation').default;

/** Leaves the next request for the position open, to be answered by the test. */
function holdPosition() {
    const {mock} = jest.spyOn(geolocation(), 'getCurrentPosition').mockImplementationOnce(() => {});
    return {
        answer: ({lat, lng}) => (mock.calls[0][0] as any)({coords: {latitude: lat, longitude: lng}}),
        deny: () => (mock.calls[0][1] as any)({code: 1}),
    };
}

test('check 1, new account, no data: restaurants by distance, no favourites and an empty wallet', async () => {
    device.position = POSITIONS.bordeaux;
    await launch();
    await tap('New here? Sign up');
    await fill('Name', 'Camille');
    await fill('E-mail', 'camille@test.example');
    await fill('Password', PASSWORD);
    await tap('Create account');
    await see('Find restaurants near you');
    expect(device.positionRequests).toBe(0);

    await tap('Use my location');
    await seeRestaurants(FROM_BORDEAUX);
    await seeInOrder(/^[\d.]+ k?m$/, ['110 m', '3.5 km', '5.5 km']);
    await tap('Favourites');
    await see('Tap the heart on a restaurant to keep it here.');
    await tap('Account');
    await see('€0.00');
});

test('check 2, location refused: a typed town lists the restaurants near it', async () => {
    await signIn();
    const question = holdPosition();
    await tap('Use my location');
    await skipSeconds(2);
    question.deny();
    await see('Location was not allowed. Choose a town.');
    await submit('pessac');
    await seeRestaurants(FROM_PESSAC);
    await see('Distances from the centre of Pessac');
});

test.each([
    ['denied', /^Location is blocked/],
    ['unavailable', /^Location is switched off/],
    ['timeout', /took too long/],
] as const)('a customer whose phone answers "%s" is told why and picks a town', async (failure, reason) => {
    device.position = failure;
    await signIn();
    await tap('Use my location');
    await see(reason);
    await tap('Bordeaux');
    await seeRestaurants(FROM_BORDEAUX);
    expect(device.settingsOpened).toBe(0);
});

test('a customer whose phone never answers stops waiting, and lands on the picker', async () => {
    device.position = 'never answers';
    await signIn();
    await tap('Use my location');
    await skipSeconds(20);
    await see(/took too long/);
    await see('Covered towns');
});

test('a customer who gives up waiting is left in the picker when the position comes', async () => {
    await signIn();
    const position = holdPosition();
    await tap('Use my location');
    await tap('Choose a town instead');
    position.answer(POSITIONS.bordeaux);
    await skipSeconds(1);
    await tap('Pessac');
    await seeRestaurants(FROM_PESSAC);
});

test('a customer can choose a town in the picker while it waits for the position', async () => {
    await signIn();
    await tap('Choose a town instead');
    const position = holdPosition();
    await tap('Use my location');
    await see('Finding your location');
    await tap('Pessac');
    await seeRestaurants(FROM_PESSAC);
    position.answer(POSITIONS.bordeaux);
    await skipSeconds(1);
    await see('Distances from the centre of Pessac');
});

test('a customer who refused is never asked again, before or after choosing a town', async () => {
    await signIn();
    await tap('Use my location');
    await see('Covered towns');
    leaveAndReturn();
    await launch();
    await tap('Pessac');
    await seeRestaurants(FROM_PESSAC);

    leaveAndReturn();
    await launch();
    await see('Distances from the centre of Pessac');
    await seeRestaurants(FROM_PESSAC);
    expect(device.positionRequests).toBe(1);
});

test('a customer who blocked location is taken to Settings, and can use it afterwards', async () => {
    await signIn();
    await tap('Choose a town instead');
    await tap('Use my location');
    await see(/^Location is blocked/);
    expect(device.settingsOpened).toBe(1);

    device.position = POSITIONS.pessac;
    await tap('Use my location');
    await seeRestaurants(FROM_PESSAC);
});

test('a customer who uses their location is followed, with no prompt, until they choose a town', async () => {
    await startAt(POSITIONS.pessac);
    await seeRestaurants(FROM_PESSAC);
    const configure = jest.spyOn(geolocation(), 'setRNConfiguration');
    device.position = POSITIONS.bordeaux;
    leaveAndReturn();
    await seeRestaurants(FROM_BORDEAUX);
    expect(configure.mock.calls).toEqual([[expect.objectContaining({skipPermissionRequests: true})]]);

    device.position = 'denied';
    await launch();
    await see('Distances from your last known position');
    await seeRestaurants(FROM_BORDEAUX);

    const position = holdPosition();
    leaveAndReturn();
    await changeTo('Pessac');
    position.answer(POSITIONS.libourne);
    await skipSeconds(1);
    await see('Distances from the centre of Pessac');
});

test('a customer standing outside the area sees the covered towns, nearest first, one tap from a list', async () => {
    await startAt(POSITIONS.libourne);
    await see(NOT_AVAILABLE);
    await see('Your position is outside the towns that we cover.');
    await seeInOrder(/^(Pessac|Bordeaux|Lormont)$/, ['Lormont', 'Bordeaux', 'Pessac']);
    await tap('Bordeaux');
    await seeRestaurants(FROM_BORDEAUX);
});
