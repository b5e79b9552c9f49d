import { afterFirstScreen } from '@/stores/firstScreen';
import { resumeSession, useSession } from '@/stores/session';

import { onSynced } from './engine';
import { scheduleSync } from './schedule';

/**
 * Keeps syncing for as long as the device holds a binder. That includes an expired session, so that a lost phone
 * still learns that it was erased, and a 401 given in error heals by itself.
 */
export function startSync(): () => void {
  let stop: (() => void) | undefined;
  const follow = (): void => {
    if (useSession.getState().owner) {
      stop ??= scheduleSync();
    } else {
      stop?.();
      stop = undefined;
    }
  };
  let stopFollowing: (() => void) | undefined;
  const callOff = afterFirstScreen(() => {
    stopFollowing = useSession.subscribe(follow);
    follow();
  });
  const stopResuming = onSynced(resumeSession);
  return () => {
    callOff();
    stopFollowing?.();
    stopResuming();
    stop?.();
  };
}
