import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { usePhoneFormat } from '@/hooks/usePhoneFormat';
import { dial } from '@/platform/dial';

import { RecordCard, RecordDetail } from '../records/RecordDetail';
import { ContactVisits } from '../visits/ContactVisits';

export function ContactDetail({ record }: { record: BinderRecord<'contact'> }): ReactElement {
  const number = usePhoneFormat()(record.data);
  return (
    <RecordDetail record={record}>
      <RecordCard record={record} without={['phone']}>
        <Button icon="phone" label={t('common.callNumber', { number })} onPress={() => dial(record.data)} />
      </RecordCard>
      <ContactVisits contact={record} />
    </RecordDetail>
  );
}
