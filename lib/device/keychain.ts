import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../storage/keychain';

/** Such an entry is never synced, and no backup restores it on another device. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceKeychain: Keychain = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
