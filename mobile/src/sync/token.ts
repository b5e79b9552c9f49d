import { OfflineError } from '@care-binder/core/api';

import { tokenStore } from '@/platform/tokenStore';

let known: string | null | undefined;

/** A keychain that cannot be read just now is not a sign-out: the call fails as if offline, and the next one asks again. */
export async function readToken(): Promise<string | null> {
  if (known !== undefined) return known;
  const stored = await tokenStore.read().catch(() => {
    throw new OfflineError();
  });
  // A sign-in or sign-out may have overtaken the read.
  if (known === undefined) known = stored;
  return known;
}

export async function saveToken(token: string): Promise<void> {
  await tokenStore.write(token);
  known = token;
}

export async function forgetToken(): Promise<void> {
  known = null;
  await tokenStore.clear();
}
