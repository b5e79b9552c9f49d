// Only one tab can have the database open, and the newest tab gets it.
import { create } from 'zustand';

import { isParkedAddress, ordinaryAddress, PARK_OTHER_TABS, parkedAddress } from './parking';
import { keepUnsavedText, watchTyping } from './unsavedText.web';

const NEWEST_TAB_LOCK = 'care-binder.newest-tab';
const DATABASE_LOCK = 'care-binder.database';
const HANDOVER_MS = 1500;

/** `waiting` is for a tab that is slow to let go. */
export type TabState = 'running' | 'waiting' | 'parked';

export const useTabState = create<TabState>(() => (isParkedAddress(location.href) ? 'parked' : 'running'));

let turn: Promise<void> | undefined;
let mayBeParked = false;

const untilThePageGoes = (): Promise<never> => new Promise(() => {});

/** Resolves once no other tab has the database open, and never in a tab that shows no app. */
export function databaseTurn(): Promise<void> {
  return (turn ??= takeTurn());
}

function takeTurn(): Promise<void> {
  if (!window.isSecureContext || useTabState.getState() === 'parked') return untilThePageGoes();
  watchTyping();
  silenceFormsWhenParking();
  navigator.locks.request(NEWEST_TAB_LOCK, { steal: true }, untilThePageGoes).catch(park);

  let hasTurn = false;
  const patience = setTimeout(async () => {
    // The timer may only have beaten the grant on a busy page.
    await navigator.locks.query();
    if (hasTurn) return;
    useTabState.setState('waiting', true);
    navigator.serviceWorker.controller?.postMessage(PARK_OTHER_TABS);
  }, HANDOVER_MS);

  return new Promise((resolve) => {
    void navigator.locks.request(DATABASE_LOCK, () => {
      hasTurn = true;
      clearTimeout(patience);
      useTabState.setState('running', true);
      resolve();
      return untilThePageGoes();
    });
  });
}

/** A form's "Leave this page?" would keep the other tab waiting, perhaps for Emergency. */
function silenceFormsWhenParking(): void {
  // Added at launch, because a window's listeners run in the order in which they were added.
  window.addEventListener('beforeunload', (event) => mayBeParked && event.stopImmediatePropagation(), {
    capture: true,
  });
  // A frozen tab is parked by the service worker, with no warning.
  document.addEventListener('freeze', () => (mayBeParked = true));
  document.addEventListener('visibilitychange', () => (mayBeParked &&= document.hidden));
}

/** SQLite holds its files until the page goes, and a new page also forgets an account that may change meanwhile. */
function park(): void {
  keepUnsavedText();
  mayBeParked = true;
  location.replace(parkedAddress(location.href));
}

export function resumeHere(): void {
  location.replace(ordinaryAddress(location.href));
}
