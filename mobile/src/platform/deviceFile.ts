import { Paths, type File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

/** A file whose bytes stay where they are until they are asked for: expo-file-system's on a phone, a Blob in a browser. */
export type DeviceFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export function uriOf(file: DeviceFile): string {
  return (file as File).uri;
}

/** Only the legacy API encodes part of a file natively. */
export function readBase64(file: DeviceFile, start: number, end: number): Promise<string> {
  return readAsStringAsync(uriOf(file), { encoding: 'base64', position: start, length: end - start });
}

/** Drops a working copy. A picker can also hand over someone's own file, which is left alone. */
export function discard(file: DeviceFile): void {
  const copy = file as File;
  if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}
