import { AppState } from 'react-native';

import { onBinderChange } from '@/db';
import { onNetworkChange } from '@/platform/network';
import { refreshSubscription } from '@/stores/subscription';

import { syncNow } from './engine';

const EVERY_MS = 30_000;

/** The entitlement can change on the server too, so it is fetched whenever the app looks for news. */
export async function catchUp(): Promise<void> {
  await Promise.all([syncNow(), refreshSubscription()]);
}

/** Syncs after an edit, on reconnecting, on coming to the front and every half minute. */
export function scheduleSync(): () => void {
  const catchUpInView = (): void => {
    if (AppState.currentState !== 'background') void catchUp();
  };
  const timer = setInterval(catchUpInView, EVERY_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void catchUp();
  });
  const stopWatchingNetwork = onNetworkChange(() => void catchUp());
  const stopWatchingEdits = onBinderChange((_kinds, source) => {
    if (source === 'edit') void syncNow();
  });
  void catchUp();
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopWatchingNetwork();
    stopWatchingEdits();
  };
}
