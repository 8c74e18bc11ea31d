import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkService } from './createNetworkService';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function startService(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const network = createNetworkService();
  await Promise.resolve();
  return { network, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test('is offline when the app starts without a connection', async () => {
  const { network } = await startService({ isConnected: false });

  expect(network.isOnline()).toBe(false);
});

test('is online on a network that blocks the connectivity check', async () => {
  const { network } = await startService({ isConnected: true, isInternetReachable: false });

  expect(network.isOnline()).toBe(true);
});

test('notifies a subscriber once per change', async () => {
  const { network, emitState } = await startService({ isConnected: true });
  const states = [];
  network.subscribe(() => states.push(network.isOnline()));

  [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(states).toEqual([false, true]);
});
