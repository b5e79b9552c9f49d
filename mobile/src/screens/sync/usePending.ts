import type { PendingRecord } from '@care-binder/core/store';

import { replica } from '@/db';
import { useBinderQuery } from '@/hooks/useBinder';
import { useSyncStatus } from '@/stores/syncStatus';
import { fileKeeper } from '@/sync/fileKeeper';

const MOST_REFUSED = 100;
const MOST_WAITING = 20;

/** A sync can settle or refuse a record without changing it, so these are read again after each one. */
function usePendingQuery<Answer>(name: string, read: () => Promise<Answer>): Answer | undefined {
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  return useBinderQuery('all', [name, lastSyncedAt], read, { keepPrevious: true }).data;
}

export function useRefused(): PendingRecord[] {
  return usePendingQuery('refused', () => replica.refused(MOST_REFUSED)) ?? [];
}

export interface Waiting {
  /** Refused records are among them. */
  count: number;
  newest: PendingRecord[];
  files: number;
}

export function useWaiting(): Waiting | undefined {
  return usePendingQuery('waiting', async () => ({
    count: await replica.pendingCount(),
    newest: await replica.pending(MOST_WAITING),
    files: (await fileKeeper()?.countUnsent()) ?? 0,
  }));
}
