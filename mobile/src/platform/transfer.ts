import type { Endpoint } from '@care-binder/core/api';
import { randomUUID } from 'expo-crypto';
import { File, UploadType } from 'expo-file-system';

import { discard, type DeviceFile } from './deviceFile';
import { temporaryFile } from './temporaryFiles';

export interface TransferWatch {
  signal: AbortSignal;
  onProgress: (bytesSoFar: number) => void;
}

/** Resolves with any reply, a refusal too. Rejects when there is none. */
export function upload(
  { url, headers }: Endpoint,
  id: string,
  file: DeviceFile,
  { signal, onProgress }: TransferWatch,
): Promise<{ status: number; body: string }> {
  return (file as File).upload(url, {
    headers,
    signal,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: { id },
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

/** Rejects unless the reply is a success. */
export async function download(
  { url, headers }: Endpoint,
  { signal, onProgress }: TransferWatch,
): Promise<Uint8Array<ArrayBuffer>> {
  const partial = temporaryFile(randomUUID());
  try {
    await File.downloadFileAsync(url, partial, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return await partial.bytes();
  } finally {
    discard(partial);
  }
}
