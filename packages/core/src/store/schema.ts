import { definitionOf, KINDS, type Field, type Kind } from '../records';
import type { Transaction } from './database';
import { NewerDatabaseError } from './errors';
import type { Meta } from './meta';
import { MIGRATIONS } from './migrations';
import { loadRecords, saveRecords, STATE } from './rows';

/** Raise a kind's, from 1, when its sort key, facet or search text changes. A change of fields is noticed by itself. */
const INDEX_REVISIONS: Partial<Record<Kind, number>> = { allergy: 2, contact: 2, insurance: 2, medication: 2 };
const REINDEX_PAGE = 2000;

function shapeOf(kind: Kind): string {
  const fields = Object.entries<Field>(definitionOf(kind).fields);
  return [
    INDEX_REVISIONS[kind] ?? 1,
    ...fields.map(([name, { type, optional, choices = [] }]) => `${name}${optional ? '?' : ':'}${type}(${choices})`),
  ].join(' ');
}

function reshapedKinds({ shapes }: Meta): Kind[] {
  return KINDS.filter((kind) => shapes[kind] !== shapeOf(kind));
}

/** Derives a kind's columns again, which also brings back records that an older release could not read. */
async function reindex(transaction: Transaction, kind: Kind): Promise<void> {
  const { sql } = transaction;
  const ids = await sql.all<{ id: string }>(`SELECT id FROM records WHERE kind = ? AND state <> ${STATE.deleted}`, [
    kind,
  ]);
  for (let start = 0; start < ids.length; start += REINDEX_PAGE) {
    const page = ids.slice(start, start + REINDEX_PAGE).map(({ id }) => id);
    await saveRecords(transaction, [...(await loadRecords(sql, page)).values()]);
  }
}

export function isCurrent(meta: Meta): boolean {
  return meta.version === MIGRATIONS.length && reshapedKinds(meta).length === 0;
}

export async function upgrade(transaction: Transaction): Promise<void> {
  const { sql, meta } = transaction;
  if (meta.version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const migration of MIGRATIONS.slice(meta.version)) await sql.exec(migration);
  if (meta.version > 0) for (const kind of reshapedKinds(meta)) await reindex(transaction, kind);
  const shapes = Object.fromEntries(KINDS.map((kind) => [kind, shapeOf(kind)]));
  transaction.meta = { ...meta, version: MIGRATIONS.length, shapes };
}
