import { fieldLabel } from '../format';
import { t } from '../i18n';
import {
  medicationRemarks,
  medicationsByUse,
  reviewNote,
  scheduleRemarks,
  type EmergencySummary,
  type MedicationEntry,
} from '../summaries';
import type { Content, Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { line, note, paragraph, strong, subheading, table } from './parts';

function row(entry: MedicationEntry): Content[] {
  const { name, strength, dose, route, frequency } = entry.data;
  return [
    strong(name),
    strength,
    strong(dose),
    route,
    frequency,
    medicationRemarks(entry.data).map(note),
    [scheduleRemarks(entry).map(paragraph), cautionsOf(entry)],
  ];
}

export function medicationsOnPaper({ medications, profile }: EmergencySummary): Html {
  const headings = ['strength', 'dose', 'route', 'frequency', 'notes'].map((name) => fieldLabel('medication', name));
  const count = medications.entries.length;
  return listingSection(
    t('emergency.medications.title'),
    medications,
    // The count shows that a list which runs on to the next page is not yet whole.
    count > 0 && note(line(strong(t('emergency.medications.count', { count })), reviewNote(profile?.data))),
    // The group's name is in the table's head, so that it is repeated when the table runs on to another page.
    medicationsByUse(medications.entries).map(({ label, entries }) =>
      table([subheading(label), ...headings], entries.map(row), [22, 13, 13, 11, 22, 19]),
    ),
  );
}
