import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'sessionToken';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // Readable when the screen locks during an upload, and never restored onto another phone.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  // Android can lose the Keystore key. The user then signs in again.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
