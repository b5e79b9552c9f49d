import { fold } from '../text';
import type { BinderRecord } from './record';
import type { FieldName, Kind } from './registry';

/**
 * The distinct values of a text or tags field, most used first. Spellings that differ only in case or accents count as
 * one, shown as first met.
 */
export function typedBefore<K extends Kind>(records: readonly BinderRecord<K>[], field: FieldName<K>): string[] {
  const uses = new Map<string, { text: string; count: number }>();
  for (const text of records.flatMap(({ data }): unknown => data[field])) {
    if (typeof text !== 'string' || !text.trim()) continue;
    const key = fold(text);
    const use = uses.get(key) ?? { text, count: 0 };
    uses.set(key, { ...use, count: use.count + 1 });
  }
  return [...uses.values()].sort((one, other) => other.count - one.count).map(({ text }) => text);
}
