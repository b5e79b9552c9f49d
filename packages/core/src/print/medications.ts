import { fieldLabel } from '../format';
import { t } from '../i18n';
import { medicationRemarks, medicationsByUse, reviewNote, type EmergencySummary, type Entry } from '../summaries';
import type { Content, Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { line, note, strong, subheading, table } from './parts';

function row(entry: Entry<'medication'>): Content[] {
  const { name, strength, dose, route, frequency } = entry.data;
  return [
    [strong(name), note(line(...medicationRemarks(entry.data))), cautionsOf(entry)],
    strength,
    strong(dose),
    route,
    frequency,
  ];
}

export function medicationsOnPaper({ medications, profile }: EmergencySummary): Html {
  const headings = ['name', 'strength', 'dose', 'route', 'frequency'].map((name) => fieldLabel('medication', name));
  return listingSection(
    t('emergency.medications.title'),
    medications,
    medications.entries.length > 0 && note(reviewNote(profile?.data)),
    medicationsByUse(medications.entries).map(({ label, entries }) => [
      subheading(label),
      table(headings, entries.map(row), [32, 15, 15, 13, 25]),
    ]),
  );
}
