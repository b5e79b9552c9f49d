import { fold } from '../text';
import type { FieldType } from './fields';
import { definitionOf, fieldNamesByKind, type Kind, type RecordData } from './registry';

const SEARCHED_TYPES: ReadonlySet<FieldType> = new Set(['line', 'paragraph', 'tags', 'phone']);
const SEARCHED_FIELDS = fieldNamesByKind(({ type }, name) => SEARCHED_TYPES.has(type) && name !== 'timeZone');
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
  for (const field of SEARCHED_FIELDS.get(kind)!) {
    const value = (data as Record<string, string | string[] | undefined>)[field];
    if (value) values.push({ field, text: Array.isArray(value) ? value.join(', ') : value });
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
