import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the display on until the function that it returns is called. A device may refuse, as on a low battery. */
export function keepAwake(): () => void {
  const tag = randomUUID();
  let lastCall = Promise.resolve();
  // In turn, so that a release never overtakes the request that it undoes.
  function call(change: (tag: string) => Promise<void>): void {
    lastCall = lastCall.then(() => change(tag)).catch(() => undefined);
  }

  call(activateKeepAwakeAsync);
  // A browser drops the lock whenever the page is hidden, as it is during a phone call.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && call(activateKeepAwakeAsync));
  return () => {
    returns.remove();
    call(deactivateKeepAwake);
  };
}
