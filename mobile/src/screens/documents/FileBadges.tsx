import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Inline } from '@/components/Stack';
import { useFileStanding } from '@/files/hooks';
import { useFiles } from '@/files/state';
import { useSyncStatus } from '@/stores/syncStatus';

/** Where a document's file is, in words. A file that can be opened and is not on this device needs none. */
export function FileBadges({ document }: { document: BinderRecord<'document'> }): ReactElement | null {
  const standing = useFileStanding(document);
  const isOutOfReach = useSyncStatus(({ offline }) => offline && standing === 'onServer');
  const { pinned } = document.data;
  if (!standing || (standing === 'onServer' && !isOutOfReach && !pinned)) return null;

  const isOnlyHere = standing === 'pending' || standing === 'uploading' || standing === 'failed';
  return (
    <>
      <Inline wrap gap="xs">
        {standing === 'failed' && <Badge tone="attention" icon="alert-circle" label={t('documents.standing.failed')} />}
        {standing === 'uploading' && <Badge icon="upload-cloud" label={t('documents.standing.uploading')} />}
        {isOnlyHere && <Badge tone="attention" icon="smartphone" label={t('documents.standing.pending')} />}
        {standing === 'done' && <Badge tone="quiet" icon="check" label={t('documents.standing.done')} />}
        {standing === 'onAnotherDevice' && (
          <Badge tone="attention" icon="clock" label={t('documents.standing.onAnotherDevice')} />
        )}
        {isOutOfReach && <Badge tone="quiet" icon="cloud-off" label={t('documents.standing.offline')} />}
        {pinned && <Badge icon="bookmark" label={t('documents.list.pinned')} />}
      </Inline>
      {standing === 'uploading' && <UploadProgress id={document.id} />}
    </>
  );
}

function UploadProgress({ id }: { id: string }): ReactElement {
  const fraction = useFiles(({ sending }) => sending[id] ?? 0);
  return <ProgressBar label={t('documents.standing.uploading')} fraction={fraction} />;
}
