import { formatMoment } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { RecordForm } from '@/forms/RecordForm';
import type { ScreenProps } from '@/navigation/types';

import { MissingRecord } from '../../records/MissingRecord';
import { useOpenedRecord } from '../../records/useOpenedRecord';
import { WhenFields } from './WhenFields';

/** Moves the visit itself, so that its questions, notes and documents move with it. */
export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>): ReactElement {
  const { record, query } = useOpenedRecord('visit', route.params.id);
  if (!record) return <MissingRecord kind="visit" query={query} />;
  const { provider, startsAt, timeZone, status } = record.data;
  const when = formatMoment(startsAt, timeZone);
  return (
    <RecordForm
      kind="visit"
      profileId={record.profileId}
      record={record}
      title={t('visits.detail.reschedule')}
      complete={() => ({ status: undefined })}
      deletable={false}
    >
      <Notice
        tone="info"
        icon="calendar"
        title={provider}
        text={t(`visits.form.${status === 'cancelled' ? 'wasCancelled' : 'was'}`, { when })}
      />
      <WhenFields />
    </RecordForm>
  );
}
