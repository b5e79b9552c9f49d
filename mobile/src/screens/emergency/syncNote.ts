import type { Instant } from '@care-binder/core/dates';
import { formatMoment } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';

export function syncNote(lastSyncedAt: Instant | undefined): string {
  return lastSyncedAt ? t('emergency.synced', { moment: formatMoment(lastSyncedAt) }) : t('emergency.neverSynced');
}
