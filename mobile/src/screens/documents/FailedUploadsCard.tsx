import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { binder } from '@/db';
import { useFiles } from '@/files/state';
import { retryUploads } from '@/files/uploads';
import { useBinderQuery } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';

async function stillUnsent(profileId: string, ids: readonly string[]): Promise<string[]> {
  const documents = await Promise.all(ids.map((id) => binder.get('document', id)));
  return documents.flatMap((document) => (document?.profileId === profileId && !document.file ? document.id : []));
}

export function FailedUploadsCard({ profileId }: ProfileProps): ReactElement | null {
  const anyFailed = useFiles(useShallow(({ held }) => Object.keys(held).filter((id) => held[id]?.failure)));
  const { data: failed = [] } = useBinderQuery(
    ['document'],
    ['failedUploads', profileId, anyFailed],
    () => stillUnsent(profileId, anyFailed),
    { enabled: anyFailed.length > 0 },
  );
  const reason = useFiles(({ held }) => held[failed[0] ?? '']?.failure);
  if (!reason) return null;

  const count = failed.length;
  return (
    <Notice
      icon="upload-cloud"
      title={t('documents.standing.failedCount', { count })}
      text={t('documents.standing.failedCountHint', { count, reason })}
    >
      <Button compact meaning="secondary" label={t('documents.standing.retry')} onPress={() => retryUploads(failed)} />
    </Notice>
  );
}
