import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { useDownload } from '@/files/hooks';
import { useFiles } from '@/files/state';
import { useSyncStatus } from '@/stores/syncStatus';

/** Fetches a file that is not on the device, or says why it cannot. */
export function NotHere({ document }: { document: BinderRecord<'document'> }): ReactElement {
  const { failure, retry } = useDownload(document);
  const fraction = useFiles(({ fetching }) => fetching[document.id] ?? 0);
  const isOffline = useSyncStatus(({ offline }) => offline);

  if (!document.file) {
    return (
      <EmptyState
        icon="clock"
        title={t('documents.standing.onAnotherDevice')}
        hint={t('documents.standing.onAnotherDeviceHint')}
      />
    );
  }
  if (isOffline && fraction === 0) {
    return (
      <EmptyState icon="cloud-off" title={t('documents.standing.offline')} hint={t('documents.standing.offlineHint')} />
    );
  }
  if (failure) {
    return (
      <EmptyState icon="alert-circle" title={t('documents.standing.downloadFailed')} hint={failure}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="download-cloud" title={t('documents.standing.downloading')}>
      <ProgressBar label={t('documents.standing.downloading')} fraction={fraction} />
    </EmptyState>
  );
}
