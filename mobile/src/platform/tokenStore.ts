import * as SecureStore from 'expo-secure-store';

import type { Saved } from '@/stores/saved';

const KEY = 'care-binder.token';

// Readable by a sync that finishes after the screen locks, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: Saved<string> = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
