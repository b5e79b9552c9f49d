import { isUnsent, type HeldFile } from '@care-binder/core/files';
import type { FileEntry } from '@care-binder/core/store';

import { keptDocuments } from './downloads';
import { heldFiles, letGo } from './state';

export interface Space {
  fileCount: number;
  unsentCount: number;
  usedBytes: number;
  spareBytes: number;
}

function bytesIn(entries: readonly FileEntry<HeldFile>[]): number {
  return entries.reduce((sum, { state }) => sum + state.sizeBytes, 0);
}

/** Copies of what the server also has, and that no device has to keep. */
async function spareAmong(entries: readonly FileEntry<HeldFile>[]): Promise<FileEntry<HeldFile>[]> {
  const kept = new Set((await keptDocuments()).map(({ id }) => id));
  // After a server is restored every record is unsynced, and its `file` is not to be trusted until that is settled.
  return entries.filter(({ id, document, synced }) => document?.file && synced && !kept.has(id));
}

export async function measureSpace(): Promise<Space> {
  const entries = await heldFiles.all();
  return {
    fileCount: entries.length,
    unsentCount: entries.filter(isUnsent).length,
    usedBytes: bytesIn(entries),
    spareBytes: bytesIn(await spareAmong(entries)),
  };
}

/** Answers how many bytes it freed. */
export async function freeSpace(): Promise<number> {
  const spare = await spareAmong(await heldFiles.all());
  await letGo(spare.map(({ id }) => id));
  return bytesIn(spare);
}
