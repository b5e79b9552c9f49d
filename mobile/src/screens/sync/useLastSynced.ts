import { formatMoment } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';

import { useSyncStatus } from '@/stores/syncStatus';

export function useLastSynced(): string {
  return useSyncStatus(({ lastSyncedAt }) =>
    lastSyncedAt ? t('sync.state.last', { when: formatMoment(lastSyncedAt) }) : t('sync.state.never'),
  );
}
