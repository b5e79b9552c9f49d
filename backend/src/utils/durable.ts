import { statfsSync } from 'node:fs';
import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Refusal } from '../errors';

/** The embedded database stops if it cannot extend its log, so writes give up while this much is still free. */
const RESERVED_BYTES = 64 * 1024 * 1024;

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

function flushFile(path: string): Promise<void> {
  return flush(path, 'r+');
}

/** Windows cannot flush a folder, and journals its entries anyway. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await flush(path, 'r');
}

export async function flushTree(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { withFileTypes: true }))
    await (entry.isDirectory() ? flushTree : flushFile)(join(folder, entry.name));
  await flushFolder(folder);
}

/** A rename that survives a power cut. What is renamed must be flushed already. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  await flushFolder(dirname(to));
}

export function requireRoom(folder: string): void {
  // The call takes microseconds, and a trip to another thread would cost every small write far more.
  const { bavail, bsize } = statfsSync(folder);
  if (bavail * bsize < RESERVED_BYTES) throw new Refusal('storage_full');
}
