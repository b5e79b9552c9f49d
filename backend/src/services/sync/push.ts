import type { SyncRecord } from '@care-binder/core/api';
import { isProfileMarker } from '@care-binder/core/sync';

import type { Services } from '..';
import type { Sql } from '../../db/database';
import { removeLooseFiles } from '../files';
import type { Account } from './account';
import { commit, type Head } from './commit';
import type { Judgement } from './judge';

export interface Pushed extends Head {
  /** How many of the newest records the sender has already, from its own request or its results. */
  settled: number;
}

/** A conflict that exists, even dismissed, is left alone. */
async function newConflicts(
  { db }: Services,
  { userId }: Account,
  { conflicts, changed }: Judgement,
): Promise<SyncRecord[]> {
  const byId = new Map(conflicts.filter(({ id }) => !changed.has(id)).map((conflict) => [conflict.id, conflict]));
  if (byId.size === 0) return [];
  const stored = await db.query<{ id: string }>('SELECT id FROM records WHERE user_id = $1 AND id = ANY ($2)', [
    userId,
    [...byId.keys()],
  ]);
  for (const { id } of stored) byId.delete(id);
  return [...byId.values()];
}

async function emptyProfiles(sql: Sql, userId: string, profileIds: string[]): Promise<void> {
  await sql.query(
    `WITH gone AS (DELETE FROM records WHERE user_id = $1 AND profile_id = ANY ($2) AND id <> profile_id RETURNING id),
       gone_files AS (DELETE FROM files WHERE user_id = $1 AND profile_id = ANY ($2))
     UPDATE users SET record_count = record_count - (SELECT count(*) FROM gone) WHERE id = $1`,
    [userId, profileIds],
  );
}

/** A deleted document's file is unreadable at once, and an undo brings it back. */
async function followDocuments(sql: Sql, userId: string, documents: SyncRecord[], now: Date): Promise<void> {
  await sql.query(
    `UPDATE files SET deleted_at = CASE WHEN document_id = ANY ($3) THEN $4::timestamptz END
     WHERE user_id = $1 AND document_id = ANY ($2)`,
    [userId, documents.map(({ id }) => id), documents.filter(({ deleted }) => deleted).map(({ id }) => id), now],
  );
}

/** Writes what was judged, and all that follows from it, in one commit. */
export async function push(services: Services, account: Account, judgement: Judgement): Promise<Pushed> {
  const { userId, counter, mark } = account;
  const changed = [...judgement.changed.values()];
  if (changed.length === 0) return { counter, mark, settled: 0 };
  // Deleting is how a family makes room.
  if (changed.some(({ deleted }) => !deleted)) services.db.requireRoom();

  const conflicts = await newConflicts(services, account, judgement);
  const deletedProfiles = changed.filter(isProfileMarker).map(({ id }) => id);
  const toggled = changed.filter(({ id, file, deleted }) => file && deleted !== account.records.get(id)?.deleted);

  async function consequences(sql: Sql): Promise<void> {
    if (deletedProfiles.length > 0) await emptyProfiles(sql, userId, deletedProfiles);
    if (toggled.length > 0) await followDocuments(sql, userId, toggled, services.now());
  }

  const write = {
    records: [...conflicts, ...changed],
    recordCount: judgement.recordCount + conflicts.length,
    profileCount: judgement.profileCount,
  };
  const head = await commit(
    services,
    account,
    write,
    deletedProfiles.length + toggled.length > 0 ? consequences : undefined,
  );
  if (deletedProfiles.length > 0)
    await services.background.run("remove a deleted profile's files", () => removeLooseFiles(services, userId));
  return { ...head, settled: changed.length };
}
