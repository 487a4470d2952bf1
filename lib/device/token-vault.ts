import * as SecureStore from 'expo-secure-store';

import type { TokenVault } from '@/lib/services';

const KEY = 'tokens';

/** Progress is saved while the phone is locked, when an iPhone hides its keychain by default. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
