import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { RecordSection } from '../../records/RecordSection';

const Field = fieldsOf('immunization');

export function ImmunizationsScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  return (
    <RecordSection
      profileId={profileId}
      kind="immunization"
      empty={{ title: t('binder.immunizations.empty'), hint: t('binder.immunizations.hint') }}
      row={(shot) => (
        <Row
          title={shot.data.name}
          subtitle={shot.data.givenOn && formatDate(shot.data.givenOn)}
          onPress={() => open(shot)}
        />
      )}
    />
  );
}

export function ImmunizationForm(props: KindFormProps<'immunization'>): ReactElement {
  return (
    <RecordForm {...props}>
      <Field name="name" remember autoFocus={!props.record} />
      <Field name="givenOn" />
      <Field name="notes" />
    </RecordForm>
  );
}
