import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { allAreas } from '@/navigation/areas';
import { useToday } from '@/stores/clock';
import { useSyncStatus } from '@/stores/syncStatus';

/** The Binder's own reads go first. */
const PAUSE_MS = 400;

/** An answer read ahead is dropped as soon as a record that it rests on changes, so it is never shown stale. */
export function useReadAhead(profileId: string): void {
  const today = useToday();
  const hasArrived = useSyncStatus(({ firstSyncDone }) => firstSyncDone);
  useFocusEffect(
    useCallback(() => {
      let isInFront = hasArrived;
      const pause = setTimeout(async () => {
        // A screen whose read failed here reads again, and reports it.
        for (const { readAhead } of allAreas())
          if (isInFront) await readAhead?.(profileId, today).catch(() => undefined);
      }, PAUSE_MS);
      return () => {
        isInFront = false;
        clearTimeout(pause);
      };
    }, [profileId, today, hasArrived]),
  );
}
