import { choiceLabel, fieldLabel, kindLabel } from '../format';
import type { EmergencySummary } from '../summaries';
import type { Html } from './html';
import { cautionsOf, listingSection } from './listing';
import { note, strong, table } from './parts';

export function allergiesOnPaper({ allergies }: EmergencySummary): Html {
  const headings = ['substance', 'severity', 'reaction'].map((name) => fieldLabel('allergy', name));
  const rows = allergies.entries.map((entry) => {
    const { substance, severity, reaction, notes } = entry.data;
    return [
      strong(substance),
      severity === 'severe' ? strong(choiceLabel(severity).toUpperCase()) : choiceLabel(severity),
      [reaction, note(notes), cautionsOf(entry)],
    ];
  });
  return listingSection(kindLabel('allergy', 'many'), allergies, table(headings, rows, [25, 15, 60]));
}
