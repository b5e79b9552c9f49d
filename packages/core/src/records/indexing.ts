import { fold } from '../text';
import type { Field, FieldType } from './fields';
import { definitionOf, type Kind, type RecordData } from './registry';

const SEARCHED_TYPES: ReadonlySet<FieldType> = new Set(['line', 'paragraph', 'tags', 'phone']);
const SORT_KEY_LENGTH = 80;

/** The columns that a device derives from a record, for lists and search. */
export interface RecordIndex {
  sortKey: string;
  facet: string | null;
  searchText: string;
}

/** What people typed into a record, field by field, as search sees it before folding. */
export function searchableValues<K extends Kind>(kind: K, data: RecordData<K>): { field: string; text: string }[] {
  const values: { field: string; text: string }[] = [];
  for (const [field, { type }] of Object.entries<Field>(definitionOf(kind).fields)) {
    const value = (data as Record<string, string | string[] | undefined>)[field];
    if (value && SEARCHED_TYPES.has(type) && field !== 'timeZone')
      values.push({ field, text: Array.isArray(value) ? value.join(', ') : value });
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
