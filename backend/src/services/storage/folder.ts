import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { codesOf } from '../../errors';
import { flushFolder, moveDurably } from '../../utils/durable';
import type { FileStore } from './fileStore';

const READ_BYTES = 512 * 1024;

export async function openFolderStore(folder: string): Promise<FileStore> {
  if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushFolder(dirname(folder));
  return {
    put: (key, { path }) => moveDurably(path, join(folder, key)),
    async open(key) {
      try {
        return (await open(join(folder, key))).createReadStream({ highWaterMark: READ_BYTES });
      } catch (error) {
        if (codesOf(error).includes('ENOENT')) return undefined;
        throw error;
      }
    },
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
