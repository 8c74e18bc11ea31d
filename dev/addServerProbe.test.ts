import { addServerProbe } from './addServerProbe';
import { createFakeNetwork } from './fakes/createFakeNetwork';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function probeWhileOffline() {
  const network = addServerProbe(createFakeNetwork(false), 'http://127.0.0.1:8789');
  await jest.advanceTimersByTimeAsync(1_000);
  return network;
}

test('is online without a network when the server responds', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  expect((await probeWhileOffline()).isOnline()).toBe(true);
});

test('is offline when the server is unreachable too', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed to fetch'));
  expect((await probeWhileOffline()).isOnline()).toBe(false);
});
