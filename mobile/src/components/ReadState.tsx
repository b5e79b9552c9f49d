import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { useSyncStatus } from '@/stores/syncStatus';

import { Button } from './Button';
import { Notice } from './Notice';

interface ReadStateProps {
  query: { isError: boolean; refetch: () => unknown };
  unreadable?: number;
}

/** Says why a list may not be whole: the read failed, records are unreadable, or the first sync is still running. */
export function ReadState({ query, unreadable = 0 }: ReadStateProps): ReactElement {
  const isReceiving = useSyncStatus(({ firstSyncDone }) => !firstSyncDone);
  return (
    <>
      {query.isError && (
        <Notice announce title={t('common.loadFailed')} text={t('common.loadFailedHint')}>
          <Button compact meaning="secondary" label={t('common.retry')} onPress={query.refetch} />
        </Notice>
      )}
      {unreadable > 0 && <Notice text={t('common.unreadable', { count: unreadable })} />}
      {isReceiving && <Notice tone="info" icon="download-cloud" text={t('common.firstSync')} />}
    </>
  );
}
