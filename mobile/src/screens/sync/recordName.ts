import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { isKnownKind } from '@care-binder/core/records';

/** "Medication: Baclofen". A kind from a newer release is just a record. */
export function recordName(kind: string, title?: string | null): string {
  const label = isKnownKind(kind) ? kindLabel(kind, 'one') : t('sync.record');
  return title ? t('sync.named', { kind: label, title }) : label;
}
