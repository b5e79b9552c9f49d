import { errorOfReply, OfflineError, type Endpoint } from '@care-binder/core/api';

import type { OutgoingFile } from './shareFile';

export const SHARE_ACTION = 'download';

/** Safari reads the address some time after the click. */
const ADDRESS_LIFE_MS = 60_000;

async function fetched({ url, headers }: Endpoint, mimeType: string): Promise<Blob> {
  const reply = await fetch(url, { headers }).catch(() => Promise.reject(new OfflineError()));
  // A Wi-Fi portal answers with a page of its own, and calls that a success.
  const isTheFile = reply.ok && reply.headers.get('content-type')?.startsWith(mimeType);
  if (!isTheFile) throw errorOfReply(reply.status, await reply.text());
  return reply.blob();
}

async function addressOf({ mimeType, content }: OutgoingFile): Promise<string> {
  const isInline = typeof content === 'string' || content instanceof Uint8Array;
  if (!isInline && 'uri' in content) return content.uri;
  const part = isInline ? (content as BlobPart) : await fetched(content, mimeType);
  const address = URL.createObjectURL(new Blob([part], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
  return address;
}

/** Saves the file to the browser's downloads. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: await addressOf(file), download: file.name }).click();
}
