import type { HeldFile } from '@care-binder/core/files';
import { StorageFullError } from '@care-binder/core/store';
import { create } from 'zustand';

import { fileStates } from '@/db';
import { fileStore } from '@/platform/fileStore';

type ById<Value> = Record<string, Value | undefined>;

interface Files {
  /** Until then, a file that is missing from `held` may yet be on the device. */
  isLoaded: boolean;
  /** Mirrors the device's table, so that a list of any length needs no query for each row. */
  held: ById<HeldFile>;
  /** Progress, from 0 to 1. */
  sending: ById<number>;
  fetching: ById<number>;
}

export const NO_FILES = { held: {}, sending: {}, fetching: {} };

export const useFiles = create<Files>(() => ({ isLoaded: false, ...NO_FILES }));

export const heldFiles = fileStates<HeldFile>();

export function note<Part extends keyof typeof NO_FILES>(part: Part, id: string, value: Files[Part][string]): void {
  useFiles.setState((files) => ({ [part]: { ...files[part], [id]: value } }));
}

/** A file is stored under its document's id, and each picture made from it under that id and a suffix. */
export function documentIdOf(storedName: string): string {
  return storedName.split('.')[0]!;
}

/** The bytes come first, so that a state never stands for a file that is not there. */
export async function hold(id: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await fileStore.put(id, bytes).catch((cause: unknown) => Promise.reject(new StorageFullError(cause)));
  const state = { sizeBytes: bytes.length };
  await heldFiles.put(id, state);
  note('held', id, state);
}

export async function letGo(ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const id of ids) {
    await heldFiles.remove(id);
    note('held', id, undefined);
  }
  const dropped = new Set(ids);
  await fileStore.remove((await fileStore.names()).filter((name) => dropped.has(documentIdOf(name))));
}

export async function noteFailure(id: string, failure: string | undefined): Promise<void> {
  await heldFiles.patch(id, { failure });
  note('held', id, (await heldFiles.get(id)) ?? undefined);
}
