import type { Readable } from 'node:stream';

import type { StoredFile } from '@care-binder/core/records';

/** A whole, checked and flushed file on the same disk as the data folder. */
export interface LocalFile extends StoredFile {
  path: string;
}

/** Where documents' bytes live. Keys are random uuids, and what a key holds never changes. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. It may move the file away. */
  put(key: string, file: LocalFile): Promise<void>;
  /** Resolves to nothing if the key is absent. */
  open(key: string): Promise<Readable | undefined>;
  /** An absent key is no error. */
  remove(key: string): Promise<void>;
}
