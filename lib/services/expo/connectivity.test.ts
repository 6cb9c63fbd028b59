import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { watchConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function startWatching() {
  const subscription = { remove: jest.fn() };
  const onChange = jest.fn();
  addNetworkStateListener.mockReturnValue(subscription);
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  return { subscription, onChange, stopWatching: watchConnectivity(onChange) };
}

test('reports the initial state and each change', async () => {
  const { onChange } = await startWatching();
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('removes its listener when stopped', async () => {
  const { subscription, stopWatching } = await startWatching();
  stopWatching();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
