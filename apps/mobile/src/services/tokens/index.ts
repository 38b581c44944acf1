import * as SecureStore from 'expo-secure-store';

import { VAULT_KEY, type TokenVault } from './vault';

// Readable while the phone is locked in a pocket, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(VAULT_KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(VAULT_KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(VAULT_KEY, OPTIONS),
};
