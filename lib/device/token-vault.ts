import * as SecureStore from 'expo-secure-store';

import { storedValue } from '@/lib/offline/storage';
import type { TokenVault } from '@/lib/services';

const KEY = 'tokens';

/** Progress is saved while the phone is locked, when an iPhone hides its keychain by default. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives the app. Whoever installs it next must not find the last family signed in. */
const writtenByThisInstall = storedValue<true>('device', 'vault-written');

export const tokenVault: TokenVault = {
  async read() {
    const [secret, isOurs] = await Promise.all([
      SecureStore.getItemAsync(KEY, OPTIONS),
      writtenByThisInstall.read(),
    ]);
    return isOurs ? secret : null;
  },
  async write(secret) {
    await SecureStore.setItemAsync(KEY, secret, OPTIONS);
    await writtenByThisInstall.write(true);
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
