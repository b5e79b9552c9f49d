import { randomBytes } from 'node:crypto';

import type { Account } from './account';

export interface AddedDocument {
  id: string;
  bytes: Buffer;
}

/** It passes for a PDF with the server, and does not open. */
const pdfOfSize = (size: number): Buffer => Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size)]);

/** A document whose file has been uploaded. */
export async function addDocument(
  account: Account,
  profileId: string,
  {
    title = 'Blood count',
    size = 2000,
    bytes = pdfOfSize(size),
  }: { title?: string; size?: number; bytes?: Buffer } = {},
): Promise<AddedDocument> {
  const id = await account.add(profileId, 'document', {
    title,
    category: 'lab',
    docDate: '2026-05-04',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
  });
  await account.upload(id, bytes);
  return { id, bytes };
}

export async function serverHas(account: Account, { id, bytes }: AddedDocument): Promise<boolean> {
  const response = await account.fetch(`/documents/${id}/file`);
  return bytes.equals(Buffer.from(await response.arrayBuffer()));
}
