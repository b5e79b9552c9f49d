import { calendarDateOf, shiftDate, startOfDate, utcInstant, type CalendarDate, type Instant } from '../dates';
import { withoutProfilePhoto } from '../files';
import { choiceLabel, formatDate, kindLabel } from '../format';
import { t } from '../i18n';
import { JOURNAL_CATEGORIES, type BinderRecord, type Kind } from '../records';
import type { Binder } from '../store';
import { diagnosisEntries, entryOf, medicationEntry, type ChangeEntry } from './changeEntries';
import { medicationEvents } from './medicationChanges';
import { previousVisitOf } from './providers';
import { isOver, visitDate, type Visit } from './status';
import { formatVisitEnd, formatVisitPurpose } from './wording';

/** How far back to look for a provider that the binder has no earlier visit with. */
const FIRST_VISIT_DAYS = 90;

export interface ChangeGroup {
  label: string;
  /** Newest first. */
  entries: ChangeEntry[];
}

/** Facts with their dates, and no reading of them. */
export interface Changes {
  previous: Visit | null;
  /** Both days count, so that a dose changed at the last visit is listed. */
  from: CalendarDate;
  through: CalendarDate;
  /** Those with entries. */
  groups: ChangeGroup[];
  /** "Sleep: 12", for each category that has entries. */
  journal: string[];
  unreadable: number;
}

/** What changed between the last visit with this provider and now, or this visit's day once it is over. */
export async function readChanges(binder: Binder, visit: Visit, now: Instant): Promise<Changes> {
  const { profileId } = visit;
  const today = calendarDateOf(now);
  const previous = await previousVisitOf(binder, visit, now);
  const isPast = isOver(visit.data, now);
  const through = isPast ? visitDate(visit.data) : today;
  const from = previous ? visitDate(previous.data) : shiftDate(through, -FIRST_VISIT_DAYS);
  const dayAfter = shiftDate(through, 1);
  const moments = { from: utcInstant(startOfDate(from)), before: utcInstant(startOfDate(dayAfter)) };

  const [{ profile, medication, diagnosis }, visits, stays, documents, journal] = await Promise.all([
    binder.snapshot(profileId, ['profile', 'medication', 'diagnosis']),
    binder.list(profileId, 'visit', { ...moments, before: utcInstant(isPast ? visit.data.startsAt : now) }),
    binder.list(profileId, 'visit', { facet: 'admission', before: moments.from, limit: 1 }),
    binder.list(profileId, 'document', { from, before: dayAfter }),
    binder.facetCounts(profileId, 'journalEntry', moments),
  ]);

  const group = (kind: Kind, entries: ChangeEntry[]): ChangeGroup => ({
    label: kind === 'visit' ? t('visits.changes.otherVisits') : kindLabel(kind, 'many'),
    entries: entries.sort((one, other) => (other.date ?? '').localeCompare(one.date ?? '')),
  });
  const isWithin = ({ date = '' }: { date?: CalendarDate }): boolean => from <= date && date <= through;
  // Records do not say when they were made, so one without a date may be new. It is listed, not left out.
  const undated = (records: BinderRecord[], detail: string): ChangeEntry[] =>
    records
      .filter(({ updatedAt }) => isWithin({ date: calendarDateOf(updatedAt) }))
      .map((record) => entryOf(record, undefined, detail));
  // An admission that began earlier belongs here if it was still going on.
  const stillIn = stays.records.filter(({ data }) => data.endsAt && utcInstant(data.endsAt) >= moments.from);

  const groups = [
    group('medication', [
      ...medicationEvents(medication.records, today).filter(isWithin).map(medicationEntry),
      ...undated(
        medication.records.filter(({ data }) => !data.startDate && !data.endDate && !data.stoppedAt),
        t('visits.changes.noStartDate'),
      ),
    ]),
    group('diagnosis', [
      ...diagnosis.records.flatMap(diagnosisEntries).filter(isWithin),
      ...undated(
        diagnosis.records.filter(({ data }) => !data.diagnosedOn && !data.resolvedOn),
        t('visits.changes.noDate'),
      ),
    ]),
    group(
      'visit',
      [...visits.records, ...stillIn]
        .filter(({ id, data }) => id !== visit.id && id !== previous?.id && data.status !== 'cancelled')
        .map((other) =>
          entryOf(other, visitDate(other.data), formatVisitPurpose(other.data), formatVisitEnd(other.data)),
        ),
    ),
    group(
      'document',
      withoutProfilePhoto(documents.records, profile.records[0]?.data).map((document) =>
        entryOf(document, document.data.docDate, choiceLabel(document.data.category)),
      ),
    ),
  ];

  return {
    previous,
    from,
    through,
    groups: groups.filter(({ entries }) => entries.length > 0),
    journal: JOURNAL_CATEGORIES.flatMap((category) =>
      journal[category] ? t('visits.changes.tally', { category: choiceLabel(category), count: journal[category] }) : [],
    ),
    unreadable: medication.unreadable + diagnosis.unreadable + visits.unreadable + documents.unreadable,
  };
}

/** The heading of the changes, and the line under it that says which days they cover. */
export function describePeriod({ previous, from, through, groups, journal }: Changes): {
  title: string;
  detail: string;
} {
  const days = { from: formatDate(from), through: formatDate(through) };
  const period = previous ? 'sinceLast' : 'recent';
  const content = groups.length + journal.length > 0 ? 'covers' : 'nothing';
  return {
    title: t(`visits.changes.${period}`, { count: FIRST_VISIT_DAYS }),
    detail: `${t(`visits.changes.${period}Detail`, days)} ${t(`visits.changes.${content}`, days)}`,
  };
}
