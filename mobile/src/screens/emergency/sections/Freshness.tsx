import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useSyncStatus } from '@/stores/syncStatus';

import { syncNote } from '../syncNote';

export function Freshness(): ReactElement {
  return (
    <Text variant="detail" centered>
      {syncNote(useSyncStatus(({ lastSyncedAt }) => lastSyncedAt))}
    </Text>
  );
}
