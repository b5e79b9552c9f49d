import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { RecordCard, RecordDetail } from '../records/RecordDetail';
import { CallInsurer } from './CallInsurer';
import { CardButtons } from './CardButtons';
import { PlanBadges } from './PlanBadges';

export function InsuranceDetail({ record }: { record: BinderRecord<'insurance'> }): ReactElement {
  const { edit } = useRecordLinks();
  const { cardDocumentId, cardBackDocumentId } = record.data;
  return (
    <RecordDetail record={record}>
      <RecordCard record={record} without={['rank', 'phone']}>
        <PlanBadges plan={record.data} />
      </RecordCard>
      <CallInsurer plan={record.data} />
      <CardButtons plan={record} />
      {!cardDocumentId && !cardBackDocumentId && (
        <Button meaning="secondary" icon="camera" label={t('insurance.card.add')} onPress={() => edit(record)} />
      )}
    </RecordDetail>
  );
}
