import { discard } from './deviceFile.web';
import type { FileStore } from './fileStore';

const TABLE = 'files';

let database: Promise<IDBDatabase> | undefined;

/** One Blob for each name, so that a file keeps one address for as long as it is stored. */
const opened = new Map<string, Blob>();

function open(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('care-binder-files');
    request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Strict, because this may be the only copy: the transaction completes once the bytes are on disk. */
async function transact<Result>(mode: IDBTransactionMode, work: (table: IDBObjectStore) => Result): Promise<Result> {
  const transaction = (await (database ??= open())).transaction(TABLE, mode, { durability: 'strict' });
  const result = work(transaction.objectStore(TABLE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error);
  });
}

function forget(name: string): void {
  const file = opened.get(name);
  if (file) discard(file);
  opened.delete(name);
}

export const fileStore: FileStore = {
  async put(name, bytes) {
    await transact('readwrite', (table) => table.put(new Blob([bytes]), name));
    forget(name);
  },

  async get(name) {
    if (!opened.has(name)) {
      const { result } = await transact('readonly', (table) => table.get(name));
      if (result && !opened.has(name)) opened.set(name, result);
    }
    return opened.get(name) ?? null;
  },

  async names() {
    return (await transact('readonly', (table) => table.getAllKeys())).result as string[];
  },

  async remove(names) {
    await transact('readwrite', (table) => names.forEach((name) => table.delete(name)));
    names.forEach(forget);
  },
};
