import { calendarDateOf, type Instant } from '../../dates';
import { sectionLabel, type ExportSection } from '../../exporting';
import { withoutProfilePhoto } from '../../files';
import { choiceLabel, describeFields, fieldLabel, formatMoment, joinParts, type CountryCode } from '../../format';
import { t } from '../../i18n';
import { coverageOf, plansByCoverage } from '../../insurance';
import { groupMedications, medicationStatus, neverStarted, type Medication } from '../../medications';
import type { AnyRecord, BinderRecord, Kind } from '../../records';
import type { Snapshot } from '../../store';
import { emergencySummary, entryOf, listingOf, reviewNote, type Entry, type Listing } from '../../summaries';
import { visitStatus } from '../../visits';
import { allergiesOnPaper } from '../allergies';
import type { Html } from '../html';
import { cautionsOf, listingSection } from '../listing';
import { facts, note, section } from '../parts';
import { stepsOnPaper } from '../steps';
import { recordOnPaper, type RecordLayout } from './records';

type PlainSection = Exclude<ExportSection, 'journalEntry'>;

export interface BinderContext {
  /** Everything but the journal. */
  records: Snapshot<Exclude<Kind, 'journalEntry'>>;
  profile: BinderRecord<'profile'>;
  sections: readonly ExportSection[];
  now: Instant;
  homeCountry: CountryCode;
}

/** The page's head has the first two, and the others mean something only beside their lists. */
const NOT_IN_PROFILE = ['name', 'dateOfBirth', 'noKnownAllergies', 'noMedications', 'medicationsReviewedOn'];

function profileDetails(profile: Entry<'profile'>, homeCountry: CountryCode): Html {
  const fields = describeFields('profile', profile.data, homeCountry).filter(
    ({ name }) => !NOT_IN_PROFILE.includes(name),
  );
  return section(
    sectionLabel('profile'),
    cautionsOf(profile),
    fields.length > 0 ? facts(fields) : t('exporting.nothing'),
  );
}

/** What is worked out when a record is read, and so is not among its fields. */
function layoutOf({ kind, data }: AnyRecord, { records, sections, now }: BinderContext): RecordLayout {
  switch (kind) {
    case 'insurance': {
      const coverage = coverageOf(data, calendarDateOf(now));
      return coverage === 'current' ? {} : { standing: t(`exporting.coverage.${coverage}`) };
    }
    case 'visit':
      return {
        without: ['status', 'timeZone'],
        extra: [{ label: fieldLabel('visit', 'status'), value: choiceLabel(visitStatus(data, now)) }],
      };
    case 'question':
    case 'document': {
      // A visit that was not ticked is not named either.
      const visit = sections.includes('visit') && records.visit.records.find(({ id }) => id === data.visitId)?.data;
      const value = visit ? joinParts(visit.provider, formatMoment(visit.startsAt, visit.timeZone)) : '';
      return { without: ['pinned'], extra: [{ label: t('exporting.visit'), value }] };
    }
    default:
      return {};
  }
}

function recordsOnPaper(entries: readonly Entry<Kind>[], context: BinderContext): Html[] {
  return entries.map((entry) => recordOnPaper(entry, context.homeCountry, layoutOf(entry as AnyRecord, context)));
}

/** Current ones first, with the summary's flags, then those to come, then those no longer taken. */
function medications(current: Listing<'medication'>, context: BinderContext): Html {
  const { records, profile, now, homeCountry } = context;
  const today = calendarDateOf(now);
  const { entries } = listingOf('medication', records.medication, records.conflict.records);
  const others = (['later', 'past'] as const).flatMap((status) =>
    entries.filter(({ data }) => medicationStatus(data, today) === status),
  );
  const finished = new Set(groupMedications(entries, today).past.map(({ id }) => id));

  function standingOf({ id, data }: Medication): string {
    const status = medicationStatus(data, today);
    if (neverStarted(data)) return t('medications.timing.neverStarted');
    return t(`exporting.medications.${status === 'past' && !finished.has(id) ? 'earlier' : status}`);
  }

  return listingSection(
    sectionLabel('medication'),
    current,
    current.entries.length > 0 && note(reviewNote(profile.data)),
    [...current.entries, ...others].map((entry) => recordOnPaper(entry, homeCountry, { standing: standingOf(entry) })),
  );
}

function inReadingOrder(kind: PlainSection, { records, profile, now }: BinderContext): BinderRecord[] {
  if (kind === 'insurance')
    return Object.values(plansByCoverage(records.insurance.records, calendarDateOf(now))).flat();
  if (kind === 'document') return withoutProfilePhoto(records.document.records, profile.data);
  return kind === 'assistantMessage' ? [...records[kind].records].reverse() : records[kind].records;
}

export function sectionOnPaper(kind: PlainSection, context: BinderContext): Html {
  const { records, profile, now, homeCountry } = context;
  const summary = (): ReturnType<typeof emergencySummary> => emergencySummary(records, calendarDateOf(now));
  if (kind === 'profile') return profileDetails(entryOf(profile, records.conflict.records), homeCountry);
  if (kind === 'allergy') return allergiesOnPaper(summary());
  if (kind === 'medication') return medications(summary().medications, context);
  if (kind === 'escalationStep') return stepsOnPaper(summary().steps);

  const shown = inReadingOrder(kind, context);
  const { unreadable } = records[kind];
  const listing = listingOf<Kind>(kind, { records: shown, unreadable }, records.conflict.records, {
    whenEmpty: t('exporting.nothing'),
  });
  return listingSection(sectionLabel(kind), listing, recordsOnPaper(listing.entries, context));
}
