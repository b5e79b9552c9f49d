import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Frame } from '@/components/Screen';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { ProfileHeader } from '../../records/ProfileHeader';
import { DocumentActions } from './DocumentActions';
import { DocumentFacts } from './DocumentFacts';
import { FileView } from './FileView';

export function DocumentScreen({ record }: { record: BinderRecord<'document'> }): ReactElement {
  const { edit } = useRecordLinks();
  return (
    <Frame
      header={
        <ProfileHeader profileId={record.profileId} title={kindLabel('document', 'one')}>
          <Button compact meaning="link" label={t('common.edit')} onPress={() => edit(record)} />
        </ProfileHeader>
      }
      footer={<DocumentActions document={record} />}
    >
      <DocumentFacts document={record} />
      <FileView document={record} />
    </Frame>
  );
}
