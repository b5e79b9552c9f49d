import { choiceLabel } from '@care-binder/core/format';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { RecordSection } from '../../records/RecordSection';
import { useNoneConfirmation } from '../useNoneConfirmation';

const Field = fieldsOf('allergy');

export function AllergiesScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  return (
    <RecordSection
      profileId={profileId}
      kind="allergy"
      empty={useNoneConfirmation(profileId, 'allergy')}
      row={(allergy) => {
        const { substance, reaction, severity } = allergy.data;
        return (
          <Row title={substance} subtitle={reaction} onPress={() => open(allergy)}>
            <Badge
              label={choiceLabel(severity)}
              {...(severity === 'severe' && { tone: 'emergency', icon: 'alert-triangle' })}
            />
          </Row>
        );
      }}
    />
  );
}

export function AllergyForm(props: KindFormProps<'allergy'>): ReactElement {
  return (
    <RecordForm {...props}>
      <Field name="substance" autoFocus={!props.record} />
      <Field name="reaction" remember />
      <Field name="severity" />
      <Field name="notes" />
    </RecordForm>
  );
}
