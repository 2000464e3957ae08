import { getGenericPassword } from 'react-native-keychain';

import { keychainSessionStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

test('a session that cannot be decrypted reads as absent', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await keychainSessionStorage.read()).toBeNull();
});
