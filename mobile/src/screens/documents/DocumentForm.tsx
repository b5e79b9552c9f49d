import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecord } from '@/hooks/useBinder';

import { AddDocuments } from './adding/AddDocumentsScreen';
import { DetailFields, DocumentField } from './DetailFields';
import { visitWords } from './visitWords';

export function DocumentForm(props: KindFormProps<'document'>): ReactElement {
  const { record, profileId, preset } = props;
  if (!record) return <AddDocuments profileId={profileId} visitId={preset?.visitId} category={preset?.category} />;
  return (
    <RecordForm {...props}>
      <DocumentField name="title" />
      <DetailFields />
      <VisitField />
    </RecordForm>
  );
}

function VisitField(): ReactElement | null {
  const { field } = useController({ name: 'visitId' });
  const { data: visit } = useRecord('visit', field.value ?? undefined);
  if (!visit) return null;
  return (
    <Card flush>
      <Row
        icon="calendar"
        title={visitWords(visit)}
        trailing={
          <IconButton icon="x" label={t('documents.viewer.unlinkVisit')} onPress={() => field.onChange(null)} />
        }
      />
    </Card>
  );
}
