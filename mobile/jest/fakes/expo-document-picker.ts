import { randomUUID } from 'node:crypto';

import { leaveInCache } from './expo-file-system';

/** What the next pick gives. With nothing here, the person backs out. */
export const nextFiles: { name: string; bytes: Uint8Array }[] = [];

/** Reports a wrong type and size, as real providers do. */
export async function getDocumentAsync(): Promise<object> {
  const assets = nextFiles.splice(0).map(({ name, bytes }) => ({
    name,
    uri: leaveInCache(`DocumentPicker/${randomUUID()}`, bytes),
    mimeType: 'image/png',
    size: 1,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
