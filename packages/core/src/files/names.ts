import type { DocumentType } from './sniff';

export const EXTENSIONS: Record<DocumentType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** At four bytes a character, this and an extension still fit the 255 bytes that file systems allow. */
const LONGEST_NAME = 60;

/** A name that every file system takes, made from whatever someone typed. */
export function fileNameOf(title: string, extension: string): string {
  const plain = title.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\s/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '');
  // Android's file API takes a name as part of an address, in which a square bracket is an error.
  const stem = [...plain.replaceAll('[', '(').replaceAll(']', ')')]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || 'file'}.${extension}`;
}
