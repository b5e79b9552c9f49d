import { calendarDateOf, type CalendarDate, type Instant } from '../../dates';
import {
  EXPORT_SECTIONS,
  journalQuery,
  sectionLabel,
  type DateRange,
  type ExportSection,
  type ExportSelection,
} from '../../exporting';
import { formatLongDate, type CountryCode } from '../../format';
import { t } from '../../i18n';
import { KINDS, LIMITS, type BinderRecord } from '../../records';
import type { Binder } from '../../store';
import { listingOf } from '../../summaries';
import { html, type Html } from '../html';
import { listingSection } from '../listing';
import type { PrintDocument } from '../page';
import { warning } from '../parts';
import { journalOnPaper, type OnProgress } from './journal';
import { sectionOnPaper } from './sections';

export interface BinderPrintOptions extends ExportSelection {
  profileId: string;
  now: Instant;
  homeCountry: CountryCode;
  onProgress?: OnProgress;
}

function titleOfSection(section: ExportSection, { from, to }: DateRange): string {
  const title = sectionLabel(section);
  if (section !== 'journalEntry' || !(from || to)) return title;
  const ends = { from: from && formatLongDate(from), to: to && formatLongDate(to) };
  const range = t(`exporting.range.${from && to ? 'both' : from ? 'from' : 'to'}`, ends);
  return t('exporting.range.titled', { title, range });
}

async function journalSection(
  binder: Binder,
  conflicts: BinderRecord<'conflict'>[],
  { profileId, journal, onProgress = () => undefined }: BinderPrintOptions,
): Promise<Html> {
  const query = journalQuery(journal);
  const entries = Object.values(await binder.facetCounts(profileId, 'journalEntry', query)).reduce((a, b) => a + b, 0);
  const limit = LIMITS.exportJournalEntries;
  // A print engine holds every page in memory at once.
  if (entries > limit) throw new Error(t('exporting.tooManyEntries', { limit, entries }));

  const listing = listingOf('journalEntry', await binder.list(profileId, 'journalEntry', query), conflicts, {
    belongs: ({ occurredAt }) => isWithin(calendarDateOf(occurredAt), journal),
    whenEmpty: t('exporting.noEntries'),
  });
  return listingSection(
    titleOfSection('journalEntry', journal),
    listing,
    await journalOnPaper(listing.entries, onProgress),
  );
}

function isWithin(date: CalendarDate, { from = date, to = date }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Exactly the chosen sections, in the binder's order. */
export async function binderDocument(binder: Binder, options: BinderPrintOptions): Promise<PrintDocument> {
  const { profileId, journal, now, homeCountry } = options;
  const sections = EXPORT_SECTIONS.filter((section) => options.sections.includes(section));
  const records = await binder.snapshot(
    profileId,
    KINDS.filter((kind) => kind !== 'journalEntry'),
  );
  const [profile] = records.profile.records;
  if (!profile) throw new Error(t('common.gone'));

  const content: Html[] = [];
  for (const section of sections) {
    content.push(
      section === 'journalEntry'
        ? await journalSection(binder, records.conflict.records, options)
        : sectionOnPaper(section, { records, profile, sections, now, homeCountry }),
    );
  }

  const isWhole = sections.length === EXPORT_SECTIONS.length && !journal.from && !journal.to;
  const held = sections.map((section) => titleOfSection(section, journal)).join(', ');
  return {
    title: t(isWhole ? 'exporting.whole' : 'exporting.selection'),
    profile: profile.data,
    body: html`${[!isWhole && warning(t('exporting.selectionNote', { sections: held })), content]}`,
  };
}
