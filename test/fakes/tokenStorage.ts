import type { TokenStorage } from '@/device/types';

export interface FakeTokenStorage extends TokenStorage {
  token: string | null;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const storage: FakeTokenStorage = {
    token: null,
    readToken: async () => storage.token,
    async writeToken(token) {
      storage.token = token;
    },
    async deleteToken() {
      storage.token = null;
    },
  };
  return storage;
}
