import type { ViewerProps } from './types';

/** Keeps each message to a phone's web view small. */
export const CHUNK_BYTES = 512 * 1024;

export async function readBytes(
  read: ViewerProps['read'],
  start: number,
  end: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(end - start);
  for (let from = start; from < end; from += CHUNK_BYTES) {
    const chunk = atob(await read(from, Math.min(end, from + CHUNK_BYTES)));
    for (let index = 0; index < chunk.length; index++) bytes[from - start + index] = chunk.charCodeAt(index);
  }
  return bytes;
}
