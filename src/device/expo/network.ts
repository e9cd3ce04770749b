import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import isEqual from 'lodash/isEqual';
import { AppState } from 'react-native';

import type { ConnectionType, NetworkDevice } from '../types';

// `isInternetReachable` is ignored: it is true behind a captive portal on iOS, and false on a
// LAN-only Wi-Fi on Android. Only a request proves that the server is reachable.
function classifyConnection({ type, isConnected }: NetworkState): ConnectionType {
  if (!isConnected) return 'none';
  // Any other link, such as a VPN or Bluetooth tethering, may be metered.
  const isUnmetered = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return isUnmetered ? 'wifi' : 'cellular';
}

export const network: NetworkDevice = {
  getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
  watchConnectionType(listener) {
    let previousState: NetworkState | undefined;
    const stateSubscription = addNetworkStateListener((state) => {
      // Android repeats the state for every change of capabilities, such as the signal strength.
      if (!isEqual(state, previousState)) listener(classifyConnection(state));
      previousState = state;
    });
    // A change in the background can be missed, so the next state is not known to be a repeat.
    const appSubscription = AppState.addEventListener('change', () => {
      previousState = undefined;
    });
    return () => {
      stateSubscription.remove();
      appSubscription.remove();
    };
  },
};
