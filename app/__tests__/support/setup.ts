import '@testing-library/react-native/build/matchers/extend-expect';
import {killApp} from './app';
import {resetDevice} from './device';
import {resetNetwork} from './network';
import {NOON} from './program';
import {server, startOnFreshData} from './server';

const errors = jest.spyOn(console, 'error');

jest.setTimeout(90_000);

beforeEach(async () => {
    await startOnFreshData();
    // The app's timers keep pace with real time, but can be skipped ahead, and die with the app.
    jest.useFakeTimers({
        now: Date.parse(NOON),
        advanceTimers: 5,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'hrtime', 'performance'],
    });
});

afterEach(async () => {
    killApp();
    await server.stop();
    // Only now, so that what the dying app still schedules does not keep Jest alive.
    jest.useRealTimers();
    resetDevice();
    resetNetwork();
    const logged = errors.mock.calls;
    errors.mockClear();
    expect(logged).toEqual([]);
});
