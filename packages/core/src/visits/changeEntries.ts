import type { CalendarDate } from '../dates';
import { joinParts } from '../format';
import { t } from '../i18n';
import { dosingOf, type Medication } from '../medications';
import { titleOf, type BinderRecord } from '../records';
import type { MedicationEvent } from './medicationChanges';

export interface ChangeEntry {
  record: Pick<BinderRecord, 'id' | 'kind' | 'profileId'>;
  /** Absent for a record that was saved in this time but has no date of its own. */
  date?: CalendarDate;
  title: string;
  details: string[];
}

export function entryOf(
  record: BinderRecord,
  date: string | undefined,
  ...details: (string | undefined)[]
): ChangeEntry {
  const { id, kind, profileId } = record;
  return {
    record: { id, kind, profileId },
    date,
    title: titleOf(record),
    details: details.filter((one) => !!one) as string[],
  };
}

function givenAs({ data }: Medication, withName = false): string {
  return joinParts(withName && data.name, data.strength, dosingOf(data));
}

export function medicationEntry({ event, date, medication, before }: MedicationEvent): ChangeEntry {
  const was = before && givenAs(before, before.data.name !== medication.data.name);
  return entryOf(
    medication,
    date,
    t(`visits.changes.${event}`, { dosing: givenAs(medication) }),
    was && t('visits.changes.was', { dosing: was }),
  );
}

export function diagnosisEntries(diagnosis: BinderRecord<'diagnosis'>): ChangeEntry[] {
  return (['diagnosedOn', 'resolvedOn'] as const).flatMap((field) =>
    diagnosis.data[field] ? entryOf(diagnosis, diagnosis.data[field], t(`visits.changes.${field}`)) : [],
  );
}
