import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { KeyValueStorage, SessionStorage } from '../storage';

const KEYCHAIN_SERVICE = 'app.branchlight.session';

export const keychainSessionStorage: SessionStorage = {
  async read() {
    try {
      const credentials = await Keychain.getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    } catch {
      // Android's Keystore can lose its key for good. Signing in again replaces the entry.
      return null;
    }
  },
  async write(value) {
    await Keychain.setGenericPassword('session', value, {
      service: KEYCHAIN_SERVICE,
      // Readable while the phone is locked, and never restored onto another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};

export const deviceKeyValueStorage: KeyValueStorage = createAsyncStorage('branchlight');
