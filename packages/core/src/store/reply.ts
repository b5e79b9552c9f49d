import type { SyncRecord, SyncReply, SyncResult } from '../api/sync';
import { isProfileMarker } from '../sync/merge';
import type { Author } from './author';
import type { Batch } from './batch';
import { touch, type Transaction } from './database';
import type { Meta } from './meta';
import { emptyProfile, saveRecords, STATE } from './rows';
import { JSON_LIST, type SqlConnection } from './sql';

async function idsOf(sql: SqlConnection, statement: string, ...parameters: string[]): Promise<Set<string>> {
  return new Set((await sql.all<{ id: string }>(statement, parameters)).map(({ id }) => id));
}

/** Matching by turn leaves alone any record that was edited again while the request was out. */
export async function settle(transaction: Transaction, batch: Batch, results: readonly SyncResult[]): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const accepted: number[] = [];
  const refused: [turn: number, code: string][] = [];
  batch.request.changes.forEach(({ id }, index) => {
    const turn = batch.turns[index]!;
    const result = resultsById.get(id);
    if (result && result.status !== 'refused') accepted.push(turn);
    else refused.push([turn, result?.code ?? 'invalid']);
  });

  const { sql } = transaction;
  if (accepted.length > 0) await sql.all(`DELETE FROM outbox WHERE turn IN ${JSON_LIST}`, [JSON.stringify(accepted)]);
  if (refused.length > 0) {
    await sql.all('UPDATE outbox SET refusal = value ->> 1 FROM json_each(?) WHERE turn = value ->> 0', [
      JSON.stringify(refused),
    ]);
  }
  touch(transaction, batch.request.changes);
}

/** The server's version of every record that a reply speaks of, and which of them the device does not hold already. */
function versionsIn({ request }: Batch, reply: SyncReply): { versions: Map<string, SyncRecord>; news: SyncRecord[] } {
  const storedAsSent = new Set(reply.results.filter(({ status }) => status === 'stored').map(({ id }) => id));
  // The server reads `changes` after it has judged, so they may be newer than a result.
  const carried = [...reply.results.flatMap(({ record }) => record ?? []), ...reply.changes];
  const byId = (records: SyncRecord[]): Map<string, SyncRecord> => new Map(records.map((one) => [one.id, one]));
  return {
    versions: byId([...request.changes.filter(({ id }) => storedAsSent.has(id)), ...carried]),
    news: [...byId(carried).values()],
  };
}

/** A profile's delete marker is final, so it takes pending and refused records with it. */
async function applyProfileMarkers(transaction: Transaction, markers: readonly SyncRecord[]): Promise<void> {
  for (const { id } of markers) {
    await emptyProfile(transaction, id);
    await transaction.sql.all('DELETE FROM outbox WHERE id = ?', [id]);
  }
  await saveRecords(transaction, markers);
}

function progressed(meta: Meta, reply: SyncReply, now: number): Meta {
  const { done, received } = meta.firstSync;
  return {
    ...meta,
    cursor: reply.cursor,
    clockOffset: Date.parse(reply.serverTime) - now,
    lastSyncedAt: reply.more ? meta.lastSyncedAt : reply.serverTime,
    firstSync: done
      ? meta.firstSync
      : { emergencyReady: true, done: !reply.more, received: received + reply.changes.length },
  };
}

/** Saves a reply's results, its records and its cursor. */
export async function saveReply(
  transaction: Transaction,
  author: Author,
  batch: Batch,
  reply: SyncReply,
): Promise<void> {
  const { sql } = transaction;
  transaction.meta = progressed(transaction.meta, reply, author.now());
  await settle(transaction, batch, reply.results);
  const { versions, news } = versionsIn(batch, reply);
  if (versions.size === 0) return;
  await applyProfileMarkers(transaction, news.filter(isProfileMarker));

  const pending = await idsOf(
    sql,
    `SELECT id FROM outbox WHERE id IN ${JSON_LIST}`,
    JSON.stringify([...versions.keys()]),
  );
  if (pending.size > 0) {
    await sql.all('UPDATE outbox SET base = value ->> 1 FROM json_each(?) WHERE outbox.id = value ->> 0', [
      JSON.stringify([...pending].map((id) => [id, JSON.stringify(versions.get(id))])),
    ]);
  }
  if (news.length === 0) return;

  const deletedProfiles = await idsOf(
    sql,
    `SELECT id FROM records WHERE kind = 'profile' AND state = ${STATE.deleted}`,
  );
  const arrivals = news.filter(({ id, profileId }) => !pending.has(id) && !deletedProfiles.has(profileId));
  await saveRecords(transaction, arrivals);
  transaction.onCommit = () => arrivals.forEach((record) => author.notice(record));
}
