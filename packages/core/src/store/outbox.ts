import type { SyncRecord } from '../api/sync';
import { EMERGENCY_KINDS } from '../records';
import type { Transaction } from './database';
import { STATE } from './rows';

/**
 * The order of sending. A profile must be stored before its records. A kept version goes no later than the edit that
 * replaced it, and a dismissal no earlier than the restore that goes with it, so a cut connection loses neither.
 */
function rank(kind: string, deleted: string): string {
  return `CASE
    WHEN ${kind} = 'profile' THEN 0
    WHEN ${kind} = 'conflict' THEN iif(${deleted}, 4, 1)
    WHEN ${kind} IN (${EMERGENCY_KINDS.map((name) => `'${name}'`).join(', ')}) THEN 2
    ELSE 3 END`;
}

/** Call it before the records are saved, while their rows still hold the versions that were edited. */
export async function markPending({ sql }: Transaction, records: readonly SyncRecord[]): Promise<void> {
  await sql.all(
    `REPLACE INTO outbox (id, rank, base)
     SELECT value ->> 0, ${rank('value ->> 1', 'value ->> 2')}, iif(outbox.id IS NULL, records.body, outbox.base)
     FROM json_each(?)
     LEFT JOIN records ON records.id = value ->> 0
     LEFT JOIN outbox ON outbox.id = value ->> 0`,
    [JSON.stringify(records.map(({ id, kind, deleted }) => [id, kind, deleted]))],
  );
}

/** For a server that may hold none of this binder: it is offered everything, and asked for everything. */
export async function markAllPending(transaction: Transaction): Promise<void> {
  await transaction.sql.exec(`
    DELETE FROM outbox;
    INSERT INTO outbox (id, rank) SELECT id, ${rank('kind', `state = ${STATE.deleted}`)} FROM records;`);
  transaction.meta = { ...transaction.meta, cursor: null };
  transaction.touched = 'all';
}
