import type { CalendarDate } from '../dates';
import { formatDate, joinParts } from '../format';
import { t } from '../i18n';
import {
  dosingWithStrength,
  doubledEntries,
  eventfulHistories,
  historyInDispute,
  isCurrent,
  medicationStatus,
  openEntries,
  overlappingEntries,
  periodOf,
  rivalsOf,
  type Medication,
} from '../medications';
import { medicationStanding } from '../profiles';
import type { RecordData } from '../records';
import type { Snapshot } from '../store';
import { listingOf, type Entry, type Listing } from './listing';

/** A current medication, with the doses that are planned to follow it. */
export type MedicationEntry = Entry<'medication'> & { planned: Medication[] };

export interface MedicationListing extends Listing<'medication'> {
  entries: MedicationEntry[];
}

type Records = Snapshot<'medication' | 'conflict'>;

/** A dose change edits one entry and adds another, so a conflict on any entry puts its whole history in doubt. */
export function disputedIds({ medication, conflict }: Records): Set<string> {
  const linked = conflict.records.flatMap(({ data }) => historyInDispute(data, medication.records));
  return new Set([...conflict.records.map(({ data }) => data.recordId), ...linked.map(({ id }) => id)]);
}

/** A gap between two doses must not look like the end of the medication. */
function pauseWarnings(history: readonly Medication[], today: CalendarDate): string[] {
  const { name, startDate } = openEntries(history, today)[0]!.data;
  const isPaused =
    history.some(({ data }) => medicationStatus(data, today) === 'past') &&
    !history.some((entry) => isCurrent(entry, today));
  return isPaused ? [t('emergency.cautions.paused', { name, date: formatDate(startDate!) })] : [];
}

export function medicationListing(
  records: Records,
  today: CalendarDate,
  profile?: RecordData<'profile'>,
): MedicationListing {
  const isNone = profile && medicationStanding(profile, 0) === 'none';
  const listing = listingOf('medication', records.medication, records.conflict.records, {
    belongs: (data) => medicationStatus(data, today) === 'current',
    essentials: dosingWithStrength,
    whenEmpty: t(`emergency.medications.${isNone ? 'none' : 'notRecorded'}`),
  });
  const all = records.medication.records;
  const isPlanned = ({ data }: Medication): boolean => medicationStatus(data, today) === 'later';
  const histories = eventfulHistories(all, today);
  const [disputed, doubled] = [disputedIds(records), doubledEntries(listing.entries)];

  const entries = listing.entries.map((entry) => {
    const history = histories.find((each) => each.some(({ id }) => id === entry.id)) ?? [];
    const rivals = rivalsOf(entry, history, today);
    const cautions = [
      ...(disputed.has(entry.id) ? [t('emergency.cautions.conflict')] : []),
      ...(doubled.has(entry.id) ? [joinParts(t('emergency.cautions.doubled'), periodOf(entry.data))] : []),
      ...(overlappingEntries(history, today).some(isPlanned) ? [t('emergency.cautions.plannedTwice')] : []),
    ];
    return { ...entry, cautions, planned: history.filter((each) => isPlanned(each) && !rivals.includes(each)) };
  });
  return {
    ...listing,
    entries,
    warnings: [...listing.warnings, ...histories.flatMap((each) => pauseWarnings(each, today))],
  };
}

/** A dose's last day must not read as the medication's, above all on paper that is kept for weeks. */
export function scheduleRemarks({ data, planned }: MedicationEntry): string[] {
  const doses = [data, ...planned.map((each) => each.data)];
  return doses.flatMap((dose, index) => {
    const [from, until] = [dose.startDate, dose.endDate].map((date) => date && formatDate(date));
    const ending = index < planned.length ? 'medications.timing.lastDay' : 'emergency.medications.until';
    return (
      joinParts(
        index > 0 && t('emergency.medications.from', { date: from, dosing: dosingWithStrength(dose) }),
        until && t(ending, { date: until }),
      ) || []
    );
  });
}

export function medicationRemarks({ purpose, notes }: RecordData<'medication'>): string[] {
  return [purpose && t('emergency.medications.purpose', { purpose }), notes].flatMap((remark) => remark || []);
}
