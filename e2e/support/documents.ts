import type { RecordData } from '@care-binder/core/records';

import type { Account } from './account';
import { makePdf, sha256Of } from './files';

interface AddedDocument {
  id: string;
  bytes: Buffer;
}

/** A document with its file, as another device would have left it on the server. Without `bytes` it is a new PDF. */
export async function addDocument(
  account: Account,
  profileId: string,
  { size, bytes: given, ...fields }: Partial<RecordData<'document'>> & { size?: number; bytes?: Buffer } = {},
): Promise<AddedDocument> {
  const bytes = given ?? (await makePdf({ sizeBytes: size }));
  const id = await account.add(profileId, 'document', {
    title: 'Blood count',
    category: 'letter',
    docDate: '2026-05-04',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    sha256: sha256Of(bytes),
    ...fields,
  });
  await account.upload(id, bytes);
  return { id, bytes };
}

/** The server's copy of a document's file. */
export async function storedFile(account: Account, id: string): Promise<Buffer> {
  return Buffer.from(await (await account.fetch(`/documents/${id}/file`)).arrayBuffer());
}

export async function serverHas(account: Account, { id, bytes }: AddedDocument): Promise<boolean> {
  return bytes.equals(await storedFile(account, id));
}
