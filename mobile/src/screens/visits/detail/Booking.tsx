import { formatDate } from '@care-binder/core/format';
import { fileNameOf } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';
import { update } from '@care-binder/core/records';
import { calendarFileOf, isAhead, visitDate, type Visit } from '@care-binder/core/visits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { binder } from '@/db';
import { useTask } from '@/hooks/useTask';
import { save, saveWithUndo } from '@/hooks/writes';
import { shareFile } from '@/platform/shareFile';
import { useNow } from '@/stores/clock';

async function shareWithCalendar(visit: Visit): Promise<void> {
  const profile = await binder.get('profile', visit.profileId);
  await shareFile({
    name: fileNameOf(`${formatDate(visitDate(visit.data))} ${visit.data.provider}`, 'ics'),
    mimeType: 'text/calendar',
    content: calendarFileOf(visit, profile?.data.name ?? t('common.appName')),
  });
}

/** What can be done with the appointment itself. */
export function Booking({ visit }: { visit: Visit }): ReactElement {
  const { id, profileId, data } = visit;
  const navigation = useNavigation();
  const addToCalendar = useTask(() => shareWithCalendar(visit));
  const restore = [update(visit, { status: undefined })];
  return (
    <Group label={t('visits.detail.booking')}>
      {isAhead(data, useNow()) && (
        <Row icon="calendar" title={t('visits.calendar.add')} onPress={addToCalendar.onPress} />
      )}
      <Row
        icon="clock"
        title={t('visits.detail.reschedule')}
        onPress={() => navigation.navigate('Reschedule', { profileId, id })}
      />
      {data.status === 'cancelled' ? (
        <Row icon="rotate-ccw" title={t('visits.detail.restore')} onPress={() => save(restore)} />
      ) : (
        <Row
          icon="slash"
          tone="attention"
          title={t('visits.detail.cancel')}
          onPress={() => saveWithUndo([update(visit, { status: 'cancelled' })], restore, t('visits.detail.cancelled'))}
        />
      )}
    </Group>
  );
}
