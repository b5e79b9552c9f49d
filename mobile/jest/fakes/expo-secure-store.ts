/** Nothing clears it but the app, as with an iOS keychain that outlives a reinstall. */
export const keychain = { items: new Map<string, string>(), unreadable: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(key: string): Promise<string | null> {
  if (keychain.unreadable) throw new Error('User interaction is not allowed');
  return keychain.items.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  keychain.items.set(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychain.items.delete(key);
}
