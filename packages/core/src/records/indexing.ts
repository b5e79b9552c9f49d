import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { t } from '../i18n';
import { fold } from '../text';
import type { Choice, FieldType } from './fields';
import { definitionOf, fieldNamesByKind, type Kind, type RecordData } from './registry';

const SEARCHED_TYPES: ReadonlySet<FieldType> = new Set(['line', 'paragraph', 'tags', 'phone']);
/** The choices that people look for by name, such as "rescue" and "severe". Categories have their own filters. */
const SEARCHED_CHOICES = ['use', 'severity', 'rank'];
const SEARCHED_FIELDS = fieldNamesByKind(({ type }, name) =>
  type === 'choice' ? SEARCHED_CHOICES.includes(name) : SEARCHED_TYPES.has(type) && name !== 'timeZone',
);
const SORT_KEY_LENGTH = 80;

/** The columns that a device derives from a record, for lists and search. */
export interface RecordIndex {
  sortKey: string;
  facet: string | null;
  searchText: string;
}

function spellingsOf(field: string, value: string | string[]): string[] {
  if (Array.isArray(value)) return [value.join(', ')];
  if (SEARCHED_CHOICES.includes(field)) return [t(`records.choices.${value as Choice}`)];
  const national = field === 'phone' && parsePhoneNumberFromString(value)?.formatNational();
  if (!national) return [value];
  const groups = national.match(/\d+/g) ?? [];
  return [national, ...['-', '.', ''].map((between) => groups.join(between)), value];
}

/** What people typed into a record, field by field, as search sees it before folding. */
export function searchableValues<K extends Kind>(kind: K, data: RecordData<K>): { field: string; text: string }[] {
  const values: { field: string; text: string }[] = [];
  for (const field of SEARCHED_FIELDS.get(kind)!) {
    const value = (data as Record<string, string | string[] | undefined>)[field];
    if (value) for (const text of spellingsOf(field, value)) values.push({ field, text });
  }
  return values;
}

export function indexOf<K extends Kind>(kind: K, data: RecordData<K>): RecordIndex {
  const definition = definitionOf(kind);
  return {
    sortKey: definition.sortKey(data).slice(0, SORT_KEY_LENGTH),
    facet: definition.facet?.(data) ?? null,
    searchText: fold(
      searchableValues(kind, data)
        .map(({ text }) => text)
        .join(' '),
    ),
  };
}
