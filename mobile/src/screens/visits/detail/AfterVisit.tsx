import { utcInstant } from '@care-binder/core/dates';
import { t } from '@care-binder/core/i18n';
import { followUpOf, type Visit } from '@care-binder/core/visits';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { kindIcons } from '@/constants/kindIcons';
import { useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import { VisitRow } from '../VisitRow';

export function AfterVisit({ visit }: { visit: Visit }): ReactElement {
  const { id, profileId, data } = visit;
  const { add, list } = useRecordLinks();
  const followUps = useRecords(profileId, 'visit', {
    where: { followsId: id },
    from: utcInstant(data.startsAt),
    reversed: true,
  });
  return (
    <>
      <Group label={t('visits.detail.after')}>
        <Row
          icon={kindIcons.medication}
          title={t('visits.detail.medications')}
          subtitle={t('visits.detail.medicationsHint')}
          onPress={() => list(profileId, 'medication')}
        />
        <Row
          icon="corner-down-right"
          title={t('visits.form.followUp')}
          subtitle={t('visits.detail.followUpHint')}
          onPress={() => add(profileId, 'visit', followUpOf(visit))}
        />
      </Group>
      <Group label={t('visits.detail.followUp')}>
        {followUps.data?.records.map((followUp) => (
          <VisitRow key={followUp.id} visit={followUp} />
        ))}
      </Group>
    </>
  );
}
