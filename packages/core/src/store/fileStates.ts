import type { Instant } from '../dates';
import type { BinderRecord } from '../records';
import { touch, type Database } from './database';
import { parseBodies, readRecord } from './rows';
import type { SqlConnection } from './sql';

export interface FileEntry<State> {
  id: string;
  state: State;
  /** The live record, with its `file` once the server holds the bytes. */
  document: BinderRecord<'document'> | null;
  /** When its delete marker was made. */
  deletedAt: Instant | null;
  /** There is neither record nor marker: its profile was deleted, or it is not written yet. */
  gone: boolean;
  /** The server holds this version of the record, so it will take the bytes. */
  synced: boolean;
}

/** What this device alone knows about each document's file. It never syncs, and is wiped with the binder. */
export interface FileStates<State> {
  get(id: string): Promise<State | null>;
  put(id: string, state: State): Promise<void>;
  /** Does nothing if there is no state. */
  patch(id: string, fields: Partial<State>): Promise<void>;
  remove(id: string): Promise<void>;
  all(): Promise<FileEntry<State>[]>;
}

interface EntryRow {
  id: string;
  state: string;
  body: string | null;
  pending: number;
}

export function createFileStates<State>(database: Database): FileStates<State> {
  async function load(sql: SqlConnection, id: string): Promise<State | null> {
    const [row] = await sql.all<{ state: string }>('SELECT state FROM file_states WHERE id = ?', [id]);
    return row ? JSON.parse(row.state) : null;
  }

  function save(sql: SqlConnection, id: string, state: State): Promise<unknown> {
    return sql.all('REPLACE INTO file_states VALUES (?, ?)', [id, JSON.stringify(state)]);
  }

  function change(task: (sql: SqlConnection) => Promise<unknown>): Promise<void> {
    return database.write('sync', async (transaction) => {
      await task(transaction.sql);
      touch(transaction, [{ kind: 'document' }]);
    });
  }

  function entryOf({ id, state, body, pending }: EntryRow): FileEntry<State> {
    const [record] = body === null ? [] : parseBodies([{ body }]);
    return {
      id,
      state: JSON.parse(state),
      document: body === null ? null : readRecord('document', body),
      deletedAt: record?.deleted ? record.updatedAt : null,
      gone: body === null,
      synced: body !== null && !pending,
    };
  }

  return {
    get: (id) => database.read(({ sql }) => load(sql, id)),
    put: (id, state) => change((sql) => save(sql, id, state)),
    patch: (id, fields) =>
      change(async (sql) => {
        const state = await load(sql, id);
        if (state) await save(sql, id, { ...state, ...fields });
      }),
    remove: (id) => change((sql) => sql.all('DELETE FROM file_states WHERE id = ?', [id])),
    async all() {
      const rows = await database.read(({ sql }) =>
        sql.all<EntryRow>(
          `SELECT id, file_states.state, body, turn IS NOT NULL AS pending
           FROM file_states LEFT JOIN records USING (id) LEFT JOIN outbox USING (id)`,
        ),
      );
      return rows.map(entryOf);
    },
  };
}
