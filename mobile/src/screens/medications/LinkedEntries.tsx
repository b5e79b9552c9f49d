import { t } from '@care-binder/core/i18n';
import { historyInDispute, openEntries } from '@care-binder/core/medications';
import type { BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useKeyFacts } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { useToday } from '@/stores/clock';

import { MedicationRow } from './MedicationRow';

/** A dose change adds an entry, which neither version of the disputed one shows. */
export function LinkedEntries({ conflict }: { conflict: BinderRecord<'conflict'> }): ReactElement | null {
  const { recordId } = conflict.data;
  const { open } = useRecordLinks();
  const history = historyInDispute(conflict.data, useKeyFacts(conflict.profileId).data?.medication.records ?? []);
  const others = openEntries(history, useToday()).filter(({ id }) => id !== recordId);
  if (others.length === 0) return null;
  return (
    <>
      <Group label={t('medications.linked.title')}>
        {others.map((entry) => (
          <MedicationRow key={entry.id} medication={entry} onPress={() => open(entry)} />
        ))}
      </Group>
      <Notice text={t('medications.linked.unaffected')} />
    </>
  );
}
