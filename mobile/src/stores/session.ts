import type { BinderOwner } from '@care-binder/core/store';
import { create } from 'zustand';

import { replica } from '@/db';
import { onSessionEnded, type SessionEnding } from '@/sync/api';
import { fileKeeper } from '@/sync/fileKeeper';
import { forgetToken, saveToken } from '@/sync/token';

import { saved } from './saved';
import { loadSettings } from './settings';
import { forgetSubscription, loadSubscription } from './subscription';
import { loadSyncStatus } from './syncStatus';

export interface Session {
  /** `signedOut` with an `owner` is an expired session, whose binder is still on the device. */
  status: 'loading' | 'signedOut' | 'signedIn';
  /** Whose binder the device holds. */
  owner: BinderOwner | null;
  /** Why the sign-in screen is showing, when the caregiver did not sign out. */
  ending?: SessionEnding;
}

const savedExpiry = saved<true>('sessionExpired');

export const useSession = create<Session>(() => ({ status: 'loading', owner: null }));

/**
 * Reads everything that the first screen needs, with no network. The binder's owner decides who is signed in, and
 * not the token, which can be unreadable on a locked phone and outlives a reinstall on iOS.
 */
export async function restoreSession(): Promise<void> {
  const [owner, expired] = await Promise.all([
    replica.owner(),
    savedExpiry.read().catch(() => null),
    Promise.allSettled([loadSettings(), loadSubscription(), loadSyncStatus()]),
  ]);
  if (!owner) {
    useSession.setState({ status: 'signedOut', owner });
    await Promise.allSettled([forgetToken()]);
  } else if (expired) {
    useSession.setState({ status: 'signedOut', owner, ending: 'session_expired' });
  } else {
    useSession.setState({ status: 'signedIn', owner });
  }
}

/** `takeBinder` makes the device's binder this owner's. No token exists meanwhile, so no sync can mix two accounts. */
export async function beginSession(owner: BinderOwner, token: string, takeBinder: () => Promise<void>): Promise<void> {
  await forgetToken();
  await takeBinder();
  await saveToken(token);
  await savedExpiry.clear();
  useSession.setState({ status: 'signedIn', owner, ending: undefined });
}

/** Keeps the binder, and asks for a sign-in. */
export async function expireSession(): Promise<void> {
  if (useSession.getState().status !== 'signedIn') return;
  useSession.setState({ status: 'signedOut', ending: 'session_expired' });
  await savedExpiry.write(true);
}

/** The server has accepted the token after all. */
export function resumeSession(): void {
  if (useSession.getState().ending !== 'session_expired') return;
  useSession.setState({ status: 'signedIn', ending: undefined });
  void savedExpiry.clear();
}

/** Removes the records, the files and the session from this device. */
export async function wipeDevice(ending?: SessionEnding): Promise<void> {
  await replica.wipe();
  useSession.setState({ status: 'signedOut', owner: null, ending });
  // Not awaited: it may be in line behind the very call that brought the order to wipe.
  void forgetSubscription();
  await Promise.all([fileKeeper()?.removeAll(), forgetToken(), savedExpiry.clear()]);
}

onSessionEnded((ending) => (ending === 'session_expired' ? expireSession() : wipeDevice(ending)));
