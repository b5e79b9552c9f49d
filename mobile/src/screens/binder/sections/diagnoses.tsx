import { formatDate, joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';

import { RecordSection } from '../../records/RecordSection';

const Field = fieldsOf('diagnosis');

export function DiagnosesScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  return (
    <RecordSection
      profileId={profileId}
      kind="diagnosis"
      empty={{ title: t('binder.diagnoses.empty'), hint: t('binder.diagnoses.hint') }}
      groups={(records) => [
        { label: t('binder.diagnoses.active'), records: records.filter(({ data }) => !data.resolvedOn) },
        { label: t('binder.diagnoses.resolved'), records: records.filter(({ data }) => data.resolvedOn) },
      ]}
      row={(diagnosis) => {
        const { name, critical, diagnosedOn, resolvedOn } = diagnosis.data;
        const since = diagnosedOn && t('binder.diagnoses.since', { date: formatDate(diagnosedOn) });
        const until = resolvedOn && t('binder.diagnoses.resolvedOn', { date: formatDate(resolvedOn) });
        return (
          <Row title={name} subtitle={joinParts(since, until)} onPress={() => open(diagnosis)}>
            {critical && !resolvedOn && <Badge tone="attention" label={t('binder.diagnoses.critical')} />}
          </Row>
        );
      }}
    />
  );
}

export function DiagnosisForm(props: KindFormProps<'diagnosis'>): ReactElement {
  return (
    <RecordForm {...props}>
      <Field name="name" autoFocus={!props.record} />
      <Field name="critical" hint={t('binder.diagnoses.criticalHint')} />
      <Field name="diagnosedOn" />
      <Field name="resolvedOn" />
      <Field name="notes" />
    </RecordForm>
  );
}
