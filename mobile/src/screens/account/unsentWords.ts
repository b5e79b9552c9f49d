import { t } from '@care-binder/core/i18n';

import type { Unsent } from '@/account/leave';

/** "3 changes and 1 file" */
export function describeUnsent({ confirmed, records, files }: Unsent): string {
  const words = {
    records: t(confirmed ? 'account.unsent.changes' : 'account.unsent.records', { count: records }),
    files: t('account.unsent.files', { count: files }),
  };
  if (files === 0) return words.records;
  return records === 0 ? words.files : t('account.unsent.both', words);
}

export function warnOfUnsent(unsent: Unsent): string {
  return t(unsent.confirmed ? 'account.unsent.confirmed' : 'account.unsent.unconfirmed', {
    what: describeUnsent(unsent),
  });
}
