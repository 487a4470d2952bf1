import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

import { onSignOut, useSession } from '@/lib/session/session';

const ACCOUNT_PREFIX = 'account/';

function prefixed(prefix: string, mayWrite: () => boolean) {
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    setItem: async (key: string, value: string) => {
      if (mayWrite()) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
  };
}

/** What is the device's stays. What is the account's is wiped at sign-out, and late writes are dropped. */
export const storage = {
  device: prefixed('device/', () => true),
  account: prefixed(ACCOUNT_PREFIX, () => useSession.getState().signedIn),
};

type Scope = keyof typeof storage;

onSignOut(async () => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
});

/** The `storage` option of zustand's `persist`. */
export const storeStorage = <State>(scope: Scope) => createJSONStorage<State>(() => storage[scope]);

export function storedValue<Value>(scope: Scope, key: string) {
  return {
    async read(): Promise<Value | null> {
      return JSON.parse((await storage[scope].getItem(key)) ?? 'null');
    },
    write: (value: Value) => storage[scope].setItem(key, JSON.stringify(value)),
    remove: () => storage[scope].removeItem(key),
  };
}
