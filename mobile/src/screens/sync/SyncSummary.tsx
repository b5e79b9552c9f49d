import { refusalMessage } from '@care-binder/core/api';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, type RowProps } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTask } from '@/hooks/useTask';
import { useSyncStatus, type SyncState } from '@/stores/syncStatus';
import { catchUp } from '@/sync/schedule';

import { useLastSynced } from './useLastSynced';
import type { Waiting } from './usePending';

function stateOf({ offline, failure, firstSyncDone, received }: SyncState, { count, files }: Waiting): RowProps {
  if (offline) {
    return {
      icon: 'cloud-off',
      tone: 'attention',
      title: t('sync.state.offline'),
      subtitle: t('sync.state.offlineText'),
    };
  }
  if (failure) {
    const subtitle =
      failure === 'device_full' || failure === 'device_error' ? t(`sync.failures.${failure}`) : refusalMessage(failure);
    return { icon: 'alert-circle', tone: 'attention', title: t('sync.state.failed'), subtitle };
  }
  if (!firstSyncDone) {
    const subtitle = t('sync.state.firstSyncText', { count: received });
    return { icon: 'download-cloud', title: t('sync.state.firstSync'), subtitle };
  }
  if (count + files > 0) {
    const title = t('sync.state.waiting', { count: count + files });
    return { icon: 'upload-cloud', title, subtitle: t('sync.state.waitingText') };
  }
  return { icon: 'check', title: t('sync.state.synced'), subtitle: t('sync.state.syncedText') };
}

export function SyncSummary({ waiting }: { waiting: Waiting }): ReactElement {
  const status = useSyncStatus();
  const lastSynced = useLastSynced();
  const sync = useTask(catchUp);
  return (
    <>
      <Card flush>
        <Row {...stateOf(status, waiting)}>
          <Text variant="label">{lastSynced}</Text>
        </Row>
      </Card>
      <Button meaning="secondary" icon="refresh-cw" label={t('sync.now')} {...sync} />
    </>
  );
}
