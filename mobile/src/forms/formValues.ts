import { definitionOf, type Field, type FieldType, type Kind } from '@care-binder/core/records';

/** An empty field is null here, since the form library reads `undefined` as "use the default". */
export type FormValues = Record<string, unknown>;

export function toFormValues(kind: Kind, data: object): FormValues {
  const blanks = Object.entries<Field>(definitionOf(kind).fields).map(([name, { type }]) => [name, blankOf(type)]);
  const filled = Object.entries(data).filter(([, value]) => value !== undefined);
  return Object.fromEntries([...blanks, ...filled]);
}

function blankOf(type: FieldType): unknown {
  if (type === 'flag') return false;
  return type === 'line' || type === 'paragraph' ? '' : null;
}

function clean(value: unknown): unknown {
  const trimmed = typeof value === 'string' ? value.trim() : value;
  return trimmed === '' || trimmed === null ? undefined : trimmed;
}

/** The record's data: text trimmed, and empty fields left out. */
export function toData(values: FormValues): Record<string, unknown> {
  const cleaned = Object.entries(values).map(([name, value]) => [name, clean(value)]);
  return Object.fromEntries(cleaned.filter(([, value]) => value !== undefined));
}

/** The fields that differ, with `undefined` for one that was cleared. */
export function changedFields(
  before: Record<string, unknown>,
  after: Record<string, unknown>,
): Record<string, unknown> {
  const names = Object.keys({ ...before, ...after }).filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  return Object.fromEntries(names.map((name) => [name, after[name]]));
}
