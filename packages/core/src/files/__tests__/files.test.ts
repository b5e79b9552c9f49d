import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { categoryFromTitles, checkFile, checkFileSize, documentTypeOf, fileNameOf, titleFromName } from '..';
import { LIMITS } from '../../records';

const bytes = (text: string): Uint8Array => Uint8Array.from(Buffer.from(text.padEnd(64, '\0'), 'latin1'));

describe('a file’s type', () => {
  test.each([
    ['%PDF-1.7\n', 'application/pdf'],
    ['\xff\xd8\xff\xe1', 'image/jpeg'],
    [`\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR${'\0'.repeat(21)}IDAT`, 'image/png'],
    ['\0\0\0\x18ftypheic', 'image/heic'],
    ['\0\0\0\x18ftypmif1', 'image/heic'],
  ])('%j is %s', async (start, type) => {
    expect(await checkFile(bytes(start))).toBe(type);
  });

  test.each([
    ['a Word file', bytes('PK\x03\x04')],
    ['a video', bytes('\0\0\0\x18ftypqt  ')],
    ['a web page', bytes('<html>%PDF-1.7')],
    ['half an archive', gzipSync('%PDF-1.7').subarray(0, 12)],
  ])('%s is refused with the types that are taken', async (_, file) => {
    await expect(checkFile(file)).rejects.toThrow('PDF, JPEG, PNG or HEIC');
  });

  test('is judged without throwing, whatever the bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 7 }), async (tail) => {
        expect(await documentTypeOf(Uint8Array.from([0x50, 0x4b, 3, 4, ...tail]))).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});

test('a file of exactly 25 MB is taken, and one byte more reads as more', () => {
  expect(() => checkFileSize(LIMITS.fileBytes)).not.toThrow();
  expect(() => checkFileSize(LIMITS.fileBytes + 1)).toThrow('This file is 25.1 MB. A document can be up to 25 MB.');
  expect(() => checkFileSize(0)).toThrow('This file is empty.');
});

test.each([
  ['Discharge_summary.PDF', 'Discharge summary'],
  ['Dr. Rao 2.5 mg.jpeg', 'Dr. Rao 2.5 mg'],
  ['左乙拉西坦.pdf', '左乙拉西坦'],
  ['2026-05-04.pdf', '2026-05-04'],
  ['IMG_1.HEIC', undefined],
  ['PXL_20260504_101112.jpg', undefined],
  ['0F8FAD5B-D9CB-469F-A165-70867728950E.jpg', undefined],
  ['.pdf', undefined],
])('the name %s gives the title %s', (name, title) => {
  expect(titleFromName(name)).toBe(title);
});

test('a category is suggested only when every title points to it', () => {
  expect(categoryFromTitles(['CBC May', 'labs2026'])).toBe('lab');
  expect(categoryFromTitles(['Chest X-ray'])).toBe('imaging');
  expect(categoryFromTitles(['CBC May', 'Chest X-ray'])).toBeUndefined();
  expect(categoryFromTitles(['Doctor’s label'])).toBeUndefined();
});

test('any title makes a name that stays in its folder and fits a file system', () => {
  expect(fileNameOf('../CBC 1/2: José?', 'pdf')).toBe('CBC 1 2 José.pdf');
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const name = fileNameOf(title, 'heic');
      expect(name).toMatch(/^[^./\\][^/\\]*\.heic$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
