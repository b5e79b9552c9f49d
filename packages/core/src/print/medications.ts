import { fieldLabel } from '../format';
import { t } from '../i18n';
import { medicationRemarks, medicationsByUse, reviewNote, type EmergencySummary, type Entry } from '../summaries';
import type { Content, Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { note, strong, subheading, table } from './parts';

function row(entry: Entry<'medication'>): Content[] {
  const { name, strength, dose, route, frequency } = entry.data;
  return [
    [strong(name), cautionsOf(entry)],
    strength,
    strong(dose),
    route,
    frequency,
    medicationRemarks(entry.data).map(note),
  ];
}

export function medicationsOnPaper({ medications, profile }: EmergencySummary): Html {
  const headings = ['strength', 'dose', 'route', 'frequency', 'notes'].map((name) => fieldLabel('medication', name));
  return listingSection(
    t('emergency.medications.title'),
    medications,
    medications.entries.length > 0 && note(reviewNote(profile?.data)),
    // The group's name is in the table's head, so that it is repeated when the table runs on to another page.
    medicationsByUse(medications.entries).map(({ label, entries }) =>
      table([subheading(label), ...headings], entries.map(row), [22, 13, 13, 11, 22, 19]),
    ),
  );
}
