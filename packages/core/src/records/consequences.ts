import { v5 as derivedId } from 'uuid';

import { create, type Change } from './change';
import type { AnyRecord } from './record';

/**
 * What must be written together with a record that was edited on this device, whichever screen edited it.
 * `isNew` is true when the record did not exist or was deleted before the edit.
 */
export function consequencesOf(record: AnyRecord, isNew: boolean): Change[] {
  const { profileId } = record;
  if (record.kind === 'allergy' && isNew) {
    return [{ action: 'update', kind: 'profile', id: profileId, fields: { noKnownAllergies: undefined } }];
  }
  if (record.kind === 'medication' && isNew) {
    return [{ action: 'update', kind: 'profile', id: profileId, fields: { noMedications: undefined } }];
  }
  if (record.kind === 'journalEntry' && record.data.category === 'question' && record.data.note) {
    return [
      create('question', questionIdOf(record.id), profileId, {
        text: record.data.note,
        status: 'open',
        source: 'journal',
      }),
    ];
  }
  return [];
}

/** Derived from the entry, so that however often and wherever it is saved, it makes one question. */
export function questionIdOf(journalEntryId: string): string {
  return derivedId(`question:${journalEntryId}`, derivedId.URL);
}
