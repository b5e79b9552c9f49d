import type { ComponentType, ReactElement } from 'react';

import { onBinderChange } from '@/db';
import { afterFirstScreen } from '@/stores/firstScreen';

import { keepForOffline } from './releases.web';
import { InsecurePage, ParkedPage, WaitingPage } from './ShellPages.web';
import { useTabState } from './tab.web';
import { warmUp } from './warmUp.web';

const INSTALL_DELAY_MS = 1000;

/** Adds what a browser needs around the app: one tab at a time, an offline start and new releases. */
export function inShell(App: ComponentType): ComponentType {
  if (!window.isSecureContext) return InsecurePage;

  // Outside React, so that a release which fails to render is still replaced by the next. It waits a moment because
  // installing fetches the whole release, which must not hold up the first screen.
  setTimeout(keepForOffline, INSTALL_DELAY_MS);

  afterFirstScreen(warmUp);

  // Asked once there is something to lose, since Firefox puts the question to the person.
  const stop = onBinderChange(() => {
    stop();
    void navigator.storage.persist();
  });

  return function Shell(): ReactElement {
    const state = useTabState();
    if (state === 'parked') return <ParkedPage />;
    return state === 'waiting' ? <WaitingPage /> : <App />;
  };
}
