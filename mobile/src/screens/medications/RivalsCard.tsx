import { t } from '@care-binder/core/i18n';
import { eventfulHistories, overlappingEntries } from '@care-binder/core/medications';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { kindIcons } from '@/constants/kindIcons';
import { useKeyFacts } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import { useToday } from '@/stores/clock';

/** Medications left with two doses for one day. They need attention even once their conflict is settled. */
export function RivalsCard({ profileId }: ProfileProps): ReactElement {
  const { list } = useRecordLinks();
  const all = useKeyFacts(profileId).data?.medication.records ?? [];
  const today = useToday();
  const overlapping = eventfulHistories(all, today).flatMap((history) => overlappingEntries(history, today));
  const names = new Set(overlapping.map(({ data }) => data.name));
  return (
    <Group>
      {[...names].map((name) => (
        <Row
          key={name}
          icon={kindIcons.medication}
          tone="attention"
          title={name}
          subtitle={t('medications.doubled')}
          onPress={() => list(profileId, 'medication')}
        />
      ))}
    </Group>
  );
}
