import { Author, type AuthorOptions } from './author';
import type { Binder } from './binder';
import { Database, type ChangeListener } from './database';
import { createFileStates, type FileStates } from './fileStates';
import { createQueries } from './queries';
import { createReplica, type Replica } from './replica';
import * as schema from './schema';
import type { SqlConnection } from './sql';
import { writeChanges } from './write';

export interface StoreOptions extends AuthorOptions {
  connect(): Promise<SqlConnection>;
}

export interface Store {
  binder: Binder;
  replica: Replica;
  /** The shape of a file's state is the caller's own. */
  fileStates<State>(): FileStates<State>;
  /** Fires after each commit that changed records or what is pending. */
  onChange(listener: ChangeListener): () => void;
}

/** Starts to open the database and returns at once. Calls wait their turn until it is open. */
export function openStore(options: StoreOptions): Store {
  const database = new Database(options.connect, schema);
  const author = new Author(options);
  return {
    binder: { ...createQueries(database), write: (changes) => writeChanges(database, author, changes) },
    replica: createReplica(database, author),
    fileStates: () => createFileStates(database),
    onChange: (listener) => database.onChange(listener),
  };
}
