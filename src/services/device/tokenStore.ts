import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStore } from '../types';

export const tokenStore: KeyValueStore = {
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // iOS rejects the removal of a missing key.
    if ((await tokenStore.getItem(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
