import type { AssistantSummary } from '../api';
import { ageOn, type CalendarDate } from '../dates';
import { t } from '../i18n';
import { isCurrent } from '../medications';
import { JOURNAL_CATEGORIES } from '../records';
import type { Binder } from '../store';
import { recentJournalQuery } from './trends';

/** Keeps the largest journal within what the server takes in one request. */
const MOST_ENTRIES_A_CATEGORY = 1000;

/** All that the assistant is told about a person: no name, birth date, dose, note or document. */
export async function readAssistantSummary(
  binder: Binder,
  profileId: string,
  today: CalendarDate,
): Promise<AssistantSummary> {
  const [{ profile, diagnosis, medication }, entryCounts] = await Promise.all([
    binder.snapshot(profileId, ['profile', 'diagnosis', 'medication']),
    binder.facetCounts(profileId, 'journalEntry', recentJournalQuery(today)),
  ]);
  const [person] = profile.records;
  if (!person) throw new Error(t('common.gone'));
  const namesOf = (records: { data: { name: string } }[]): string[] => [
    ...new Set(records.map(({ data }) => data.name)),
  ];
  return {
    ageYears: ageOn(today, person.data.dateOfBirth).years,
    diagnoses: namesOf(diagnosis.records.filter(({ data }) => !data.resolvedOn)),
    medications: namesOf(medication.records.filter((record) => isCurrent(record, today))),
    journalCategories: JOURNAL_CATEGORIES.flatMap((category) =>
      Array.from({ length: Math.min(entryCounts[category] ?? 0, MOST_ENTRIES_A_CATEGORY) }, () => category),
    ),
  };
}
