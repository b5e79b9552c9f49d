import { jsonOf } from '../api/errors';
import type { SyncRecord, SyncRequest } from '../api/sync';
import type { Reading } from './database';
import { LIMIT } from './sql';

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
}

export interface Batch {
  request: SyncRequest;
  /** For each change, the outbox turn that names its version. */
  turns: number[];
  bytes: number;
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

async function waitingRows({ sql }: Reading, { maxRecords, retriedUpTo }: BatchQuery): Promise<WaitingRow[]> {
  return sql.all<WaitingRow>(
    `SELECT * FROM (${WAITING} WHERE (refusal IS NOT NULL) = 0 ORDER BY rank, turn ${LIMIT})
     UNION ALL
     SELECT * FROM (${WAITING} WHERE (refusal IS NOT NULL) = 1 AND (rank, turn) > (?, ?) AND ${NOT_WAITING_ON_PROFILE}
       ORDER BY rank, turn ${LIMIT})
     ${LIMIT}`,
    [maxRecords, retriedUpTo.rank, retriedUpTo.turn, maxRecords, maxRecords],
  );
}

export async function readBatch(reading: Reading, query: BatchQuery): Promise<Batch> {
  const taken: WaitingRow[] = [];
  let bytes = 0;
  for (const row of await waitingRows(reading, query)) {
    if (taken.length > 0 && bytes + row.bytes > query.maxBytes) break;
    taken.push(row);
    bytes += row.bytes + 1;
  }

  const batch: Batch = {
    request: { cursor: reading.meta.cursor, changes: [] },
    turns: [],
    bytes,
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
