import { t } from '../i18n';
import { LIMITS } from '../records';
import { documentTypeOf, type DocumentType } from './sniff';

const KILOBYTE = 1024;
const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

/** Its message names the cause and is fit to show. */
export class FileRefusedError extends Error {
  override name = 'FileRefusedError';
}

/** Rounds up, so that a file just over a limit never reads as the limit itself. */
export function formatBytes(bytes: number): string {
  if (bytes < MEGABYTE) return t('documents.size.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
  const tenths = (unit: number): number => Math.ceil((bytes / unit) * 10) / 10;
  return bytes < GIGABYTE
    ? t('documents.size.megabytes', { size: tenths(MEGABYTE) })
    : t('documents.size.gigabytes', { size: tenths(GIGABYTE) });
}

/** Needs no bytes, so that a huge file is refused without being read. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new FileRefusedError(t('documents.refused.empty'));
  if (sizeBytes > LIMITS.fileBytes) {
    const sizes = { size: formatBytes(sizeBytes), limit: formatBytes(LIMITS.fileBytes) };
    throw new FileRefusedError(t('documents.refused.tooLarge', sizes));
  }
}

/** The type of a file that a binder takes. */
export async function checkFile(bytes: Uint8Array): Promise<DocumentType> {
  checkFileSize(bytes.length);
  const type = await documentTypeOf(bytes);
  if (!type) throw new FileRefusedError(t('documents.refused.wrongType'));
  return type;
}
