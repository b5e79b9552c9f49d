import type { CalendarDate } from '../dates';
import { choiceLabel, joinParts } from '../format';
import { t } from '../i18n';
import { coverageOf } from '../insurance';
import { allergyStanding } from '../profiles';
import type { EMERGENCY_KINDS, RecordData } from '../records';
import type { Snapshot } from '../store';
import { entryOf, listingOf, type Entry, type Listing } from './listing';
import { medicationListing, type MedicationListing } from './medications';

export type EmergencyRecords = Snapshot<(typeof EMERGENCY_KINDS)[number]>;

/** The entries are those marked critical. */
export interface CriticalListing<K extends 'diagnosis' | 'equipment'> extends Listing<K> {
  others: Entry<K>[];
}

export interface EmergencySummary {
  today: CalendarDate;
  /** Absent when it cannot be read. The rest is still worth showing. */
  profile?: Entry<'profile'>;
  /** About the summary as a whole. */
  warnings: string[];
  allergies: Listing<'allergy'>;
  diagnoses: CriticalListing<'diagnosis'>;
  equipment: CriticalListing<'equipment'>;
  medications: MedicationListing;
  steps: Listing<'escalationStep'>;
  contacts: Listing<'contact'>;
  insurance: Listing<'insurance'>;
}

function isCritical({ critical, resolvedOn }: { critical?: boolean; resolvedOn?: CalendarDate }): boolean {
  return !!critical && !resolvedOn;
}

function criticalListing<K extends 'diagnosis' | 'equipment'>(
  kind: K,
  records: EmergencyRecords,
  whenNoRecords?: string,
): CriticalListing<K> {
  const list = (records as Snapshot<K>)[kind];
  const conflicts = records.conflict.records;
  const others = list.records
    .filter(({ data }) => !isCritical(data))
    .sort((a, b) => Number('resolvedOn' in a.data) - Number('resolvedOn' in b.data))
    .map((record) => entryOf(record, conflicts));
  const whenEmpty = others.length > 0 ? t('emergency.diagnoses.noneCritical') : whenNoRecords;
  return { ...listingOf(kind, list, conflicts, { belongs: isCritical, whenEmpty }), others };
}

function allergyListing(records: EmergencyRecords, profile?: RecordData<'profile'>): Listing<'allergy'> {
  const isNone = profile && allergyStanding(profile, 0) === 'none';
  return listingOf('allergy', records.allergy, records.conflict.records, {
    essentials: ({ severity, reaction }) => joinParts(choiceLabel(severity), reaction),
    whenEmpty: t(`binder.allergies.${isNone ? 'none' : 'notRecorded'}`),
  });
}

/** `records` are one profile's, each kind in its own order. */
export function emergencySummary(records: EmergencyRecords, today: CalendarDate): EmergencySummary {
  const conflicts = records.conflict.records;
  const [profile] = records.profile.records;
  return {
    today,
    profile: profile && entryOf(profile, conflicts),
    warnings: [
      ...(profile ? [] : [t('emergency.unreadableProfile')]),
      ...(records.conflict.unreadable > 0 ? [t('emergency.cautions.unreadableConflict')] : []),
    ],
    allergies: allergyListing(records, profile?.data),
    diagnoses: criticalListing('diagnosis', records, t('emergency.diagnoses.empty')),
    equipment: criticalListing('equipment', records),
    medications: medicationListing(records, today, profile?.data),
    steps: listingOf('escalationStep', records.escalationStep, conflicts, { whenEmpty: t('emergency.steps.empty') }),
    contacts: listingOf('contact', records.contact, conflicts, {
      belongs: ({ emergency }) => !!emergency,
      whenEmpty: t('emergency.contacts.empty'),
    }),
    insurance: listingOf('insurance', records.insurance, conflicts, {
      belongs: (data) => coverageOf(data, today) === 'current',
    }),
  };
}
