import type { DOCUMENT_TYPES } from '../records';

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** How much of a file's beginning tells its type. */
export const SNIFF_BYTES = 4100;

const DOCUMENT_TYPE_OF: Record<string, DocumentType | undefined> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/apng': 'image/png',
  'image/heic': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heic',
  'image/heif-sequence': 'image/heic',
};

/** The type by content, since names and reported types are often wrong. Undefined for what a binder does not take. */
export async function documentTypeOf(bytes: Uint8Array): Promise<DocumentType | undefined> {
  // Loaded at first use, so that the app's first screen does not carry it.
  const { fileTypeFromBuffer } = await import('file-type/core');
  // An archive that is cut off after its beginning makes the detector throw.
  const found = await fileTypeFromBuffer(bytes.subarray(0, SNIFF_BYTES)).catch(() => undefined);
  return found && DOCUMENT_TYPE_OF[found.mime];
}
