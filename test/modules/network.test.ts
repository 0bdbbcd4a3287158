import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '@/modules/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function subscribe(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const states = [];
  const unsubscribe = network.subscribe((isConnected) => states.push(isConnected));
  return { states, unsubscribe };
}

test('reports the initial state', async () => {
  const { states } = subscribe({ isConnected: false });
  await flushPromises();
  expect(states).toEqual([false]);
});

test('ignores an initial state that arrives after a change', async () => {
  const { states } = subscribe({ isConnected: false });
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  await flushPromises();
  expect(states).toEqual([true]);
});

test('reports nothing after unsubscribing', async () => {
  const { states, unsubscribe } = subscribe({ isConnected: true });
  unsubscribe();
  await flushPromises();
  expect(states).toEqual([]);
});
