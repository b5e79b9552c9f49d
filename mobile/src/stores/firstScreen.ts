import { useSession } from './session';

/** From the session being known, long enough for a slow phone to read and paint its first screen. */
const PAUSE_MS = 750;

/** Keeps work out of the first screen's way. The function that it returns calls the work off. */
export function afterFirstScreen(work: () => void): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  const begin = (): void => {
    if (useSession.getState().status !== 'loading') pause ??= setTimeout(work, PAUSE_MS);
  };
  const stopWatching = useSession.subscribe(begin);
  begin();
  return () => {
    stopWatching();
    clearTimeout(pause);
  };
}
