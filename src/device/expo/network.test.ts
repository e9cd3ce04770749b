import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network');

it.each([
  ['none', { type: NetworkStateType.NONE, isConnected: false }],
  ['wifi', { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false }],
  ['wifi', { type: NetworkStateType.ETHERNET, isConnected: true }],
  ['cellular', { type: NetworkStateType.CELLULAR, isConnected: true }],
  ['cellular', { type: NetworkStateType.VPN, isConnected: true }],
])('reports %s for the state %j', async (expectedType, state) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.getConnectionType()).toBe(expectedType);
});

it.each([
  ['ignores a repeated state', false, 1],
  ['notifies again when a captive portal has been passed', true, 2],
])('%s', (_, isInternetReachable, expectedCallCount) => {
  const listener = jest.fn();
  network.watchConnectionType(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false });
  emitState({ type: NetworkStateType.WIFI, isConnected: true, isInternetReachable });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('notifies of the same state after the background, where a disconnection can be missed', () => {
  const listener = jest.fn();
  network.watchConnectionType(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitState({ type: NetworkStateType.WIFI, isConnected: true });

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  emitState({ type: NetworkStateType.WIFI, isConnected: true });

  expect(listener).toHaveBeenCalledTimes(2);
});
