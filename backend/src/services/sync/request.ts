import { syncRecord, type RefusalCode, type SyncRecord } from '@care-binder/core/api';
import { isKnownKind, LIMITS, problemsOf } from '@care-binder/core/records';
import * as z from 'zod';

import { Refusal } from '../../errors';

const DEEPEST_DATA = 32;
/** A conflict wraps a record that may itself be at the limits. */
const CONFLICT_ALLOWANCE = { bytes: 1024, depth: 1 };

export interface Fault {
  code: RefusalCode;
  fields?: Record<string, string>;
}

/** One change as it arrived. Without `record` it cannot even be compared with what is stored. */
export interface SentChange {
  id: string;
  record?: SyncRecord;
  fault?: Fault;
}

const outline = z.object({
  cursor: z.string().nullable().default(null),
  changes: z.custom<{ id: string }[]>(
    (changes) => Array.isArray(changes) && changes.every((change) => typeof change?.id === 'string'),
    'Send a list of records, each with an id.',
  ),
});

const compiledRecord = z.compile(syncRecord);

function fieldsOf({ issues }: z.core.$ZodError): Record<string, string> {
  return Object.fromEntries(issues.map(({ path, message }) => [String(path[0] ?? 'body'), message]));
}

/** Deep nesting would overflow the stack of whatever walks it next, on the server or on a phone. */
function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || !value) return false;
  return depth === 0 || Object.values(value).some((each) => isDeeperThan(depth - 1, each));
}

function faultOf({ id, kind, profileId, deleted, data, clock }: SyncRecord): Fault | undefined {
  const allowance = kind === 'conflict' ? CONFLICT_ALLOWANCE : { bytes: 0, depth: 0 };
  if ((kind === 'profile') !== (profileId === id))
    return { code: 'record_invalid', fields: { profileId: 'Only a profile, and every profile, has its own id here.' } };
  if (isDeeperThan(DEEPEST_DATA + allowance.depth, data))
    return { code: 'record_invalid', fields: { data: `Nest at most ${DEEPEST_DATA} levels.` } };
  if ([data, clock].some((part) => Buffer.byteLength(JSON.stringify(part)) > LIMITS.recordBytes + allowance.bytes))
    return { code: 'record_too_large' };
  const fields = !deleted && isKnownKind(kind) ? problemsOf(kind, data) : undefined;
  return fields && { code: 'record_invalid', fields };
}

function readChange(change: { id: string }): SentChange {
  const parsed = compiledRecord.safeParse(change);
  if (!parsed.success) return { id: change.id, fault: { code: 'record_invalid', fields: fieldsOf(parsed.error) } };
  // The data as it came, since the parser's copy leaves out a field named __proto__.
  const record = parsed.data;
  record.data = record.deleted ? {} : (change as SyncRecord).data;
  return { id: record.id, record, fault: faultOf(record) };
}

export function readRequest(body: unknown): { cursor: string | null; changes: SentChange[] } {
  const parsed = outline.safeParse(body);
  if (!parsed.success) throw new Refusal('invalid', fieldsOf(parsed.error));
  if (parsed.data.changes.length > LIMITS.syncChanges) throw new Refusal('too_large');
  return { cursor: parsed.data.cursor, changes: parsed.data.changes.map(readChange) };
}
