import { formatBytes } from '@care-binder/core/files';
import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { freeSpace, measureSpace } from '@/files/space';
import { useBinderQuery } from '@/hooks/useBinder';
import { toast } from '@/stores/toast';
import { useSyncStatus } from '@/stores/syncStatus';

function free(): Promise<void> {
  return freeSpace().then(
    (bytes) => toast(t('documents.storage.freed', { size: formatBytes(bytes) })),
    () => toast(t('documents.storage.freeFailed')),
  );
}

export function StorageSettings(): ReactElement | null {
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const { data: space } = useBinderQuery(['document', 'insurance', 'profile'], ['space', lastSyncedAt], measureSpace, {
    keepPrevious: true,
  });
  if (!space) return null;

  const { usedBytes, spareBytes, fileCount, unsentCount } = space;
  return (
    <Group label={t('documents.storage.title')}>
      <Row
        title={t('documents.storage.used', { size: formatBytes(usedBytes) })}
        subtitle={joinParts(
          t('documents.storage.files', { count: fileCount }),
          unsentCount > 0 && t('documents.storage.unsent', { count: unsentCount }),
        )}
      />
      {spareBytes > 0 && (
        <Row
          title={t('documents.storage.free', { size: formatBytes(spareBytes) })}
          subtitle={t('documents.storage.freeHint')}
          onPress={free}
        />
      )}
    </Group>
  );
}
