import { choiceLabel, formatDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFileStanding } from '@/files/hooks';
import { retryUploads } from '@/files/uploads';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { FileBadges } from './FileBadges';
import { Thumbnail } from './Thumbnail';

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: BinderRecord<'document'>;
}): ReactElement {
  const { title, category, docDate, mimeType } = document.data;
  const { open } = useRecordLinks();
  const hasFailed = useFileStanding(document) === 'failed';
  return (
    <Row
      title={title}
      subtitle={joinParts(choiceLabel(category), formatDate(docDate))}
      leading={<Thumbnail id={document.id} mimeType={mimeType} />}
      trailing={
        hasFailed && (
          <IconButton
            look="tinted"
            icon="refresh-cw"
            label={t('documents.standing.retry')}
            onPress={() => retryUploads([document.id])}
          />
        )
      }
      onPress={() => open(document)}
    >
      <FileBadges document={document} />
    </Row>
  );
});
