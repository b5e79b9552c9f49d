import { t } from '@care-binder/core/i18n';
import { dosingOf } from '@care-binder/core/medications';
import {
  medicationRemarks,
  medicationsByUse,
  reviewNote,
  scheduleRemarks,
  type MedicationEntry,
} from '@care-binder/core/summaries';
import { Fragment, type ReactElement } from 'react';

import { Text } from '@/components/Text';

import { GroupHeading, Line, Panel, Remarks, type SectionProps } from './Panel';

export function Medications({ summary: { medications, profile }, ref }: SectionProps): ReactElement {
  const isNone = profile?.data.noMedications;
  return (
    <Panel
      ref={ref}
      title={t('emergency.medications.title')}
      aside={medications.whenEmpty && !isNone ? undefined : reviewNote(profile?.data)}
      listing={medications}
      isNone={isNone}
    >
      {medicationsByUse(medications.entries).map(({ label, isRescue, entries }) => (
        <Fragment key={label}>
          <GroupHeading label={label} tone={isRescue ? 'emergency' : 'info'} />
          {entries.map((entry) => (
            <MedicationLine key={entry.id} entry={entry} />
          ))}
        </Fragment>
      ))}
    </Panel>
  );
}

function MedicationLine({ entry }: { entry: MedicationEntry }): ReactElement {
  const { data, cautions } = entry;
  return (
    <Line cautions={cautions}>
      <Text variant="largeTitle">{data.name}</Text>
      <Remarks remarks={[data.strength && t('emergency.medications.strength', { strength: data.strength })]} />
      <Text variant="title">{t('emergency.medications.dose', { dosing: dosingOf(data) })}</Text>
      <Remarks remarks={[...scheduleRemarks(entry), ...medicationRemarks(data)]} />
    </Line>
  );
}
