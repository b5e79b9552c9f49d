import { jsonOf } from '../api/errors';
import type { SyncRecord, SyncRequest } from '../api/sync';
import type { Reading } from './database';
import { JSON_LIST, LIMIT } from './sql';

/** A place in the order of sending. */
export interface Position {
  rank: number;
  turn: number;
}

export interface BatchQuery {
  maxRecords: number;
  /** A single record goes whatever its size. */
  maxBytes: number;
  /** Refused records are retried after the others, from this position on. */
  retriedUpTo: Position;
  /** The turns of a batch that is on its way. What is read to follow it holds no refused record. */
  following?: readonly number[];
}

export interface Batch {
  request: SyncRequest;
  /** For each change, the outbox turn that names its version. */
  turns: number[];
  bytes: number;
  /** Whether a limit ended it before every record was tried for the first time. */
  isCutShort: boolean;
  retriedUpTo: Position;
}

interface WaitingRow extends Position {
  bytes: number;
  refused: number;
}

const WAITING = `SELECT rank, turn, octet_length(body) AS bytes, refusal IS NOT NULL AS refused
  FROM outbox JOIN records USING (id)`;

// While its profile is refused, a record would only be refused again.
const NOT_WAITING_ON_PROFILE = `NOT (refusal = 'profile_missing'
  AND EXISTS (SELECT 1 FROM outbox AS profile WHERE profile.id = profile_id AND profile.refusal IS NOT NULL))`;

async function waitingRows(
  { sql }: Reading,
  { maxRecords, retriedUpTo, following }: BatchQuery,
): Promise<WaitingRow[]> {
  // One more than fits shows whether any are left.
  const limit = maxRecords + 1;
  return sql.all<WaitingRow>(
    `SELECT * FROM (${WAITING} WHERE (refusal IS NOT NULL) = 0 AND +turn NOT IN ${JSON_LIST} ORDER BY rank, turn ${LIMIT})
     UNION ALL
     SELECT * FROM (${WAITING} WHERE (refusal IS NOT NULL) = 1 AND (rank, turn) > (?, ?) AND ${NOT_WAITING_ON_PROFILE}
       ORDER BY rank, turn ${LIMIT})
     ${LIMIT}`,
    [JSON.stringify(following ?? []), limit, retriedUpTo.rank, retriedUpTo.turn, following ? 0 : limit, limit],
  );
}

export async function readBatch(reading: Reading, query: BatchQuery): Promise<Batch> {
  const taken: WaitingRow[] = [];
  let bytes = 0;
  const waiting = await waitingRows(reading, query);
  for (const row of waiting) {
    if (taken.length === query.maxRecords || (taken.length > 0 && bytes + row.bytes > query.maxBytes)) break;
    taken.push(row);
    bytes += row.bytes + 1;
  }

  const batch: Batch = {
    request: { cursor: reading.meta.cursor, changes: [] },
    turns: [],
    bytes,
    isCutShort: waiting[taken.length]?.refused === 0,
    retriedUpTo: taken.filter(({ refused }) => refused).pop() ?? query.retriedUpTo,
  };
  if (taken.length === 0) return batch;

  const rows = await reading.sql.all<{ turn: number; body: string }>(
    `SELECT turn, body FROM json_each(?) CROSS JOIN outbox ON turn = value CROSS JOIN records ON records.id = outbox.id`,
    [JSON.stringify(taken.map(({ turn }) => turn))],
  );
  for (const { turn, body } of rows) {
    const record = jsonOf(body) as SyncRecord | undefined;
    if (!record) continue;
    batch.request.changes.push(record);
    batch.turns.push(turn);
  }
  return batch;
}
