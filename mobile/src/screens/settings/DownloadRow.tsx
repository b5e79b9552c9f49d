import { isRefusal, OfflineError } from '@care-binder/core/api';
import { calendarDateOf } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { countUnsent, isAnythingUnsent } from '@/account/leave';
import { Row } from '@/components/Row';
import { useTask } from '@/hooks/useTask';
import { shareFile } from '@/platform/shareFile';
import { confirm } from '@/stores/confirm';
import { useSyncStatus } from '@/stores/syncStatus';
import { api } from '@/sync';

import { describeUnsent } from '../account/unsentWords';

/** The ZIP comes from the server, so it says first what the server lacks. */
async function downloadEverything(): Promise<void> {
  const unsent = await countUnsent();
  if (useSyncStatus.getState().offline) throw new OfflineError();
  const goesAhead =
    !isAnythingUnsent(unsent) ||
    (await confirm({
      title: t('account.download.askIncomplete'),
      message: t('account.download.incomplete', { what: describeUnsent(unsent) }),
      confirmLabel: t('account.download.anyway'),
    }));
  if (!goesAhead) return;
  const name = `care-binder-${calendarDateOf(new Date())}.zip`;
  await shareFile({ name, mimeType: 'application/zip', content: await api.exportEndpoint() }).catch((error) => {
    throw isRefusal(error) ? error : new Error(t('account.download.failed'));
  });
}

export function DownloadRow(): ReactElement {
  const { busy, onPress } = useTask(downloadEverything);
  return (
    <Row
      title={t('account.download.title')}
      subtitle={t(busy ? 'account.download.working' : 'account.download.hint')}
      onPress={onPress}
    />
  );
}
