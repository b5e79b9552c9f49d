import type { Instant } from '../dates';
import { isKnownKind, titleOf } from '../records';
import type { Transaction } from './database';
import { emptyProfile, parseBodies, readRecord, saveRecords } from './rows';
import { LIMIT, type SqlConnection } from './sql';

/** A change that the server does not hold yet. */
export interface PendingRecord {
  id: string;
  kind: string;
  profileId: string;
  updatedAt: Instant;
  deleted: boolean;
  /** For a delete, the title that the server last held. */
  title: string | null;
  /** The server's code, if it refused the record. */
  refusal: string | null;
}

interface PendingRow {
  body: string;
  base: string | null;
  refusal: string | null;
}

function titleIn(kind: string, body: string | null): string | null {
  const record = body !== null && isKnownKind(kind) && readRecord(kind, body);
  return record ? titleOf(record) : null;
}

async function listOutbox(sql: SqlConnection, clauses: string, limit: number): Promise<PendingRecord[]> {
  const rows = await sql.all<PendingRow>(
    `SELECT body, base, refusal FROM outbox CROSS JOIN records USING (id) ${clauses} ${LIMIT}`,
    [limit],
  );
  return rows.flatMap((row) =>
    parseBodies([row]).map(({ id, kind, profileId, updatedAt, deleted }) => ({
      id,
      kind,
      profileId,
      updatedAt,
      deleted,
      title: titleIn(kind, deleted ? row.base : row.body),
      refusal: row.refusal,
    })),
  );
}

export function listPending(sql: SqlConnection, limit: number): Promise<PendingRecord[]> {
  return listOutbox(sql, 'ORDER BY turn DESC', limit);
}

export function listRefused(sql: SqlConnection, limit: number): Promise<PendingRecord[]> {
  return listOutbox(sql, "WHERE (refusal IS NOT NULL) = 1 ORDER BY refusal = 'profile_missing', rank, turn", limit);
}

/** Puts back the server's version of a refused record, or removes one that the server never held. */
export async function discardRefused(transaction: Transaction, id: string): Promise<boolean> {
  const { sql } = transaction;
  const [entry] = await sql.all<{ base: string | null }>(
    'DELETE FROM outbox WHERE id = ? AND refusal IS NOT NULL RETURNING base',
    [id],
  );
  if (!entry) return false;
  if (entry.base === null) {
    await emptyProfile(transaction, id);
    await sql.all('DELETE FROM records WHERE id = ?', [id]);
  } else {
    await saveRecords(transaction, parseBodies([{ body: entry.base }]));
  }
  return true;
}
