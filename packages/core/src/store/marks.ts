import { fieldNamesByKind, type Kind } from '../records';
import { flag, link } from '../records/fields';

const MARKED_FIELDS = fieldNamesByKind((field) => field === link || field === flag);

/** The links and ticked flags among some fields. They are indexed, so finding a visit's documents parses no JSON. */
export function marksOf(kind: Kind, fields: Record<string, unknown>): string[] {
  return MARKED_FIELDS.get(kind)!.flatMap((name) => (fields[name] ? `[${name}=${fields[name]}]` : []));
}
