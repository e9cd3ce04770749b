import { type AxiosAdapter, AxiosError } from 'axios';

import type { ConnectionType, NetworkDevice } from '@/device/types';

import { createListeners } from './listeners';

export interface FakeNetwork extends NetworkDevice {
  setConnectionType(connectionType: ConnectionType): void;
  /** Returns an axios adapter whose requests fail while the connection type is `none`. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter;
}

export function createFakeNetwork(initialType: ConnectionType = 'wifi'): FakeNetwork {
  const listeners = createListeners<ConnectionType>();
  let currentType = initialType;

  return {
    getConnectionType: async () => currentType,
    watchConnectionType: listeners.addListener,
    setConnectionType(connectionType) {
      currentType = connectionType;
      listeners.notifyListeners(connectionType);
    },
    wrapAdapter: (adapter) => async (config) => {
      function assertOnline(): void {
        if (currentType === 'none') {
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
      }
      assertOnline();
      const response = await adapter(config);
      assertOnline();
      return response;
    },
  };
}
