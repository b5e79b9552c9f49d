import { isKnownKind, type Kind } from '../records';
import { StorageFullError } from './errors';
import { NEW_DATABASE, type Meta } from './meta';
import type { SqlConnection } from './sql';

// A write-ahead log needs one flush for a commit. A browser's SQLite has none, and keeps its rollback journal.
// Deleted text is overwritten, since a wiped device may pass into other hands.
const OPENING = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
  CREATE TABLE IF NOT EXISTS meta (only_row INTEGER PRIMARY KEY, value TEXT NOT NULL);`;

// A browser that is out of quota fails a write with SQLite's I/O error.
const OUT_OF_SPACE = /disk is full|disk I\/O error/;

export type ChangeSource = 'edit' | 'sync' | 'wipe';
export type ChangeListener = (kinds: ReadonlySet<Kind> | 'all', source: ChangeSource) => void;

export interface Reading {
  sql: SqlConnection;
  readonly meta: Meta;
}

export interface Transaction extends Reading {
  /** Assign a new object, and it is saved with the rest. */
  meta: Meta;
  /** The kinds to announce after the commit. */
  touched: Set<string> | 'all';
  /** Runs after the commit, before any other call has its turn. */
  onCommit?: () => void;
}

export function touch({ touched }: Transaction, records: Iterable<{ kind: string }>): void {
  if (touched !== 'all') for (const { kind } of records) touched.add(kind);
}

/** One connection. Reads overlap, and a write has it alone, so that no query lands inside another caller's transaction. */
export class Database {
  private readonly connect: () => Promise<SqlConnection>;
  private readonly upgrade: (transaction: Transaction) => Promise<void>;
  private readonly isCurrent: (meta: Meta) => boolean;
  private readonly listeners = new Set<ChangeListener>();
  private writesDone: Promise<void> = Promise.resolve();
  private allDone: Promise<void> = Promise.resolve();
  private opened?: Promise<Reading>;

  constructor(
    connect: () => Promise<SqlConnection>,
    schema: { isCurrent(meta: Meta): boolean; upgrade(transaction: Transaction): Promise<void> },
  ) {
    this.connect = connect;
    this.isCurrent = schema.isCurrent;
    this.upgrade = schema.upgrade;
    // Opening starts now. If it fails, the next call tries again and reports why.
    void this.read(() => undefined).catch(() => undefined);
  }

  read<Result>(task: (reading: Reading) => Result | Promise<Result>): Promise<Result> {
    return this.after(this.writesDone, task);
  }

  async write<Result>(source: ChangeSource, task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const writing = this.after(this.allDone, async (reading) => {
      const committed = await commit(reading, task);
      this.opened = Promise.resolve({ sql: reading.sql, meta: committed.transaction.meta });
      committed.transaction.onCommit?.();
      // The log still holds the pages as they were.
      if (source === 'wipe') await reading.sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
      return committed;
    });
    this.writesDone = this.allDone;
    const { result, transaction } = await writing;
    const { touched } = transaction;
    const kinds = touched === 'all' ? touched : new Set([...touched].filter(isKnownKind));
    if (kinds === 'all' || kinds.size > 0) for (const listener of this.listeners) listener(kinds, source);
    return result;
  }

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private after<Result>(turn: Promise<void>, task: (reading: Reading) => Result | Promise<Result>): Promise<Result> {
    const result = turn.then(() => this.connection()).then(task);
    this.allDone = Promise.allSettled([this.allDone, result]).then(() => undefined);
    return result;
  }

  private connection(): Promise<Reading> {
    return (this.opened ??= this.open().catch((error: unknown) => {
      this.opened = undefined;
      throw error;
    }));
  }

  private async open(): Promise<Reading> {
    const sql = await this.connect();
    await sql.exec(OPENING);
    const [row] = await sql.all<{ value: string }>('SELECT value FROM meta');
    const meta: Meta = { ...NEW_DATABASE, ...JSON.parse(row?.value ?? '{}') };
    if (this.isCurrent(meta)) return { sql, meta };
    const { transaction } = await commit({ sql, meta }, this.upgrade);
    return { sql, meta: transaction.meta };
  }
}

async function commit<Result>(
  { sql, meta }: Reading,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; transaction: Transaction }> {
  const transaction: Transaction = { sql, meta, touched: new Set() };
  try {
    await sql.exec('BEGIN');
    const result = await task(transaction);
    if (transaction.meta !== meta) await sql.all('REPLACE INTO meta VALUES (1, ?)', [JSON.stringify(transaction.meta)]);
    await sql.exec('COMMIT');
    return { result, transaction };
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw OUT_OF_SPACE.test(String(error)) ? new StorageFullError(error) : error;
  }
}
