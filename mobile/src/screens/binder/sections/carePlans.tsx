import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { revert, update, type BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { fieldsOf } from '@/forms/RecordField';
import { RecordForm, type KindFormProps } from '@/forms/RecordForm';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { saveWithUndo } from '@/hooks/writes';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';

import { RecordCard, RecordDetail } from '../../records/RecordDetail';
import { RecordSection } from '../../records/RecordSection';

type CarePlan = BinderRecord<'carePlan'>;

const Field = fieldsOf('carePlan');

function reviewOf(reviewedOn?: string): string {
  return reviewedOn
    ? t('binder.carePlans.reviewed', { date: formatDate(reviewedOn) })
    : t('binder.carePlans.neverReviewed');
}

export function CarePlansScreen({ profileId }: ProfileProps): ReactElement {
  const { open } = useRecordLinks();
  return (
    <RecordSection
      profileId={profileId}
      kind="carePlan"
      empty={{ title: t('binder.carePlans.empty'), hint: t('binder.carePlans.hint') }}
      row={(plan) => (
        <Row title={plan.data.title} subtitle={reviewOf(plan.data.reviewedOn)} onPress={() => open(plan)} />
      )}
    />
  );
}

export function CarePlanDetail({ record }: { record: CarePlan }): ReactElement {
  const today = useToday();
  const { body, reviewedOn } = record.data;
  const reviewed = { reviewedOn: today };
  return (
    <RecordDetail record={record}>
      <RecordCard record={record} without={['body', 'reviewedOn']}>
        <Inline wrap>
          <Text variant="detail">{reviewOf(reviewedOn)}</Text>
          {reviewedOn !== today && (
            <Button
              compact
              meaning="link"
              icon="check"
              label={t('binder.carePlans.markReviewed')}
              onPress={() => saveWithUndo([update(record, reviewed)], [revert(record, reviewed)], reviewOf(today))}
            />
          )}
        </Inline>
        <Stack gap="lg">
          {body.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} variant="reading" selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      </RecordCard>
    </RecordDetail>
  );
}

export function CarePlanForm(props: KindFormProps<'carePlan'>): ReactElement {
  return (
    <RecordForm {...props}>
      <Field name="title" autoFocus={!props.record} />
      <Field name="body" lines={12} />
      <Field name="reviewedOn" />
    </RecordForm>
  );
}
