import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { RecordSection } from '../../records/RecordSection';

const Field = fieldsOf('equipment');

export function EquipmentScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  return (
    <RecordSection
      profileId={profileId}
      kind="equipment"
      empty={{ title: t('binder.equipment.empty'), hint: t('binder.equipment.hint') }}
      row={(equipment) => {
        const { name, details, critical, changedOn } = equipment.data;
        return (
          <Row title={name} subtitle={details} onPress={() => open(equipment)}>
            {!!changedOn && (
              <Text variant="caption">{t('binder.equipment.changed', { date: formatDate(changedOn) })}</Text>
            )}
            {critical && <Badge tone="attention" label={t('binder.diagnoses.critical')} />}
          </Row>
        );
      }}
    />
  );
}

export function EquipmentForm(props: KindFormProps<'equipment'>): ReactElement {
  return (
    <RecordForm {...props}>
      <Field name="name" autoFocus={!props.record} />
      <Field name="details" lines={2} />
      <Field name="critical" hint={t('binder.diagnoses.criticalHint')} />
      <Field name="changedOn" />
      <Field name="supplier" remember autoCapitalize="words" />
    </RecordForm>
  );
}
