import * as z from 'zod/mini';

import type { Instant } from '../dates';
import { LIMITS, type StoredFile } from '../records';
import type { AnyRefusalCode } from './refusals';

/** How many times each device has edited one record. */
export type Clock = Record<string, number>;

/** A device and its count: the one edit that made a record's content. */
export type Edit = [device: string, count: number];

/** A record as it travels. Its kind and data may come from a newer release. */
export interface SyncRecord {
  id: string;
  kind: string;
  profileId: string;
  updatedAt: Instant;
  deleted: boolean;
  clock: Clock;
  edit: Edit;
  data: Record<string, unknown>;
  file?: StoredFile;
}

export interface SyncResult {
  id: string;
  status: 'stored' | 'superseded' | 'refused';
  /** Why it was refused, with messages by field for `record_invalid`. */
  code?: AnyRefusalCode;
  fields?: Record<string, string>;
  /** The server's version, whenever it differs from what was sent. */
  record?: SyncRecord;
}

export interface SyncRequest {
  cursor: string | null;
  changes: SyncRecord[];
}

export interface SyncReply {
  /** One for each change, in the order sent. */
  results: SyncResult[];
  /** Records newer than the cursor, less those that `results` already settles. */
  changes: SyncRecord[];
  cursor: string;
  more: boolean;
  serverTime: Instant;
}

export const recordId = z.string().check(z.regex(/^[0-9a-f]{8}-([0-9a-f]{4}-){3}[0-9a-f]{12}$/));

const deviceId = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,63}$/));
const count = z.int().check(z.gte(0));
const storedFile = z.object({ sizeBytes: z.int(), sha256: z.string() });

export const syncRecord = z.object({
  id: recordId,
  kind: z.string().check(z.regex(/^[A-Za-z][\w.-]{0,63}$/)),
  profileId: recordId,
  updatedAt: z.iso.datetime({ offset: true }),
  deleted: z.boolean(),
  clock: z.record(deviceId, count),
  edit: z.tuple([deviceId, count]),
  data: z.record(z.string(), z.unknown()),
  file: z.optional(storedFile),
}) satisfies z.ZodMiniType<SyncRecord>;

const syncResult = z.object({
  id: z.string(),
  status: z.enum(['stored', 'superseded', 'refused']),
  code: z.optional(z.string()),
  fields: z.optional(z.record(z.string(), z.string())),
  record: z.optional(syncRecord),
});

export const syncRequest = z.object({
  cursor: z.nullable(z.string()),
  changes: z.array(syncRecord).check(z.maxLength(LIMITS.syncChanges)),
}) satisfies z.ZodMiniType<SyncRequest>;

export const syncReply = z.object({
  results: z.array(syncResult),
  changes: z.array(syncRecord),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: z.iso.datetime(),
}) satisfies z.ZodMiniType<SyncReply>;

const list = z.custom<never[]>(Array.isArray);

/**
 * Proves that a reply is this API's without walking its records. The server checked each one as it came in, and a
 * phone would spend seconds of a first sync checking and copying them again.
 */
export const syncReplyOutline: z.ZodMiniType<SyncReply> = z.extend(syncReply, { results: list, changes: list });

/** What `POST /documents` answers. */
export const uploadReply = z.object({ id: z.string(), file: storedFile });
