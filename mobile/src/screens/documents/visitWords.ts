import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { visitDate, type Visit } from '@care-binder/core/visits';

export function visitWords({ data }: Visit): string {
  return t('documents.viewer.visit', { provider: data.provider, date: formatDate(visitDate(data)) });
}
