import { getItemAsync } from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store');

it('reads no token when the secure store cannot decrypt it', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await tokenStorage.readToken()).toBeNull();
});
