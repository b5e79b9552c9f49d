import type { BinderRecord } from './record';
import type { Kind, RecordData } from './registry';

/** One edit to the binder. Rules return lists of these, and a list is written in one transaction. */
export type Change<K extends Kind = Kind> =
  /** Does nothing if the id exists, even as a delete marker, so it is safe to repeat. */
  | { action: 'create'; kind: K; id: string; profileId: string; data: RecordData<K> }
  /**
   * Writes only `fields`, onto the current record; `undefined` clears one, and writing what is there does nothing.
   * `seen` is the version that the person was looking at. With it, a record deleted meanwhile comes back, and a field
   * that another device changed meanwhile is kept as a conflict.
   */
  | { action: 'update'; kind: K; id: string; fields: Partial<RecordData<K>>; seen?: BinderRecord<K> }
  /** Replaces the whole content, of a deleted record too: an undo, or the restoring of a conflict. */
  | { action: 'replace'; kind: K; id: string; profileId: string; data: RecordData<K> }
  | { action: 'delete'; id: string };

export function create<K extends Kind>(kind: K, id: string, profileId: string, data: RecordData<K>): Change {
  return { action: 'create', kind, id, profileId, data };
}

export function update<K extends Kind>(seen: BinderRecord<K>, fields: Partial<RecordData<K>>): Change {
  return { action: 'update', kind: seen.kind, id: seen.id, fields, seen };
}

/** Takes back `update(seen, fields)`, and nothing else. */
export function revert<K extends Kind>({ kind, id, data }: BinderRecord<K>, fields: Partial<RecordData<K>>): Change {
  const before = Object.keys(fields).map((name) => [name, data[name as keyof RecordData<K>]]);
  return { action: 'update', kind, id, fields: Object.fromEntries(before) };
}

export function replace<K extends Kind>({ kind, id, profileId, data }: Omit<BinderRecord<K>, 'updatedAt'>): Change {
  return { action: 'replace', kind, id, profileId, data };
}

export function remove({ id }: { id: string }): Change {
  return { action: 'delete', id };
}
