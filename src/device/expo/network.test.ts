import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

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
