import { createHash, randomBytes } from 'node:crypto';

import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { RecordData } from '@care-binder/core/records';
import type { Page } from '@playwright/test';

import type { Account } from './account';

export const MEGABYTE = 1024 * 1024;

// Every picture here is red on the left and blue on the right. Neither Node nor Chromium can encode these two formats,
// so they are the output of `convert -size 32x64 xc:red xc:blue +append FILE`.
export const HEIC = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAAJQAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAtbWRhdAAAACEoAa8ZgPd8hTf/+KGH/nCC/6/Evf/3Ha1+uDV/4cTO8zg=',
  'base64',
);
const JPEG_2000 = Buffer.from(
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAQAAAAEAAAwcHAAAAAAAPY29scgEAAAAAABAAAAD0anAyY/9P/1EALwAAAAAAQAAAAEAAAAAAAAAAAAAAAEAAAABAAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAQUEBAAB/1wAE0BASEhQSEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAbQAB/5PPpBgIkIreDAz73f6QoAKL1NoQgMfAGAgYn8fAGAFgi4DGIBcq4TjGIBfW4ziAz4BgIW4MZFcJzhAiGg5kgM+AUDXyP+N9z4BQNp5B432AxKBe+sU/m8+8GF+mxz//Cv/Z',
  'base64',
);

export const LOCATION = 'GPS 47.6062 N';

interface PdfOptions {
  pages?: number;
  /** Roughly. No two PDFs have the same bytes. */
  sizeBytes?: number;
  password?: string;
}

/** Each page reads "Sheet 1", "Sheet 2" and so on. */
export async function makePdf({ pages = 1, sizeBytes = 16, password }: PdfOptions = {}): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pages; number++) pdf.addPage().drawText(`Sheet ${number}`, { font, x: 60, y: 760 });
  pdf.context.register(pdf.context.stream(randomBytes(sizeBytes)));
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** One page that is all JPEG 2000, as many scanners write. */
export async function makeScannedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const image = { Subtype: 'Image', Width: 64, Height: 64, ColorSpace: 'DeviceRGB', Filter: 'JPXDecode' };
  const { node } = pdf.addPage([600, 600]);
  const name = node.newXObject('Scan', context.register(context.stream(JPEG_2000, image)));
  node.addContentStream(context.register(context.stream(`600 0 0 600 0 0 cm ${name} Do`)));
  return Buffer.from(await pdf.save());
}

/** Twice as wide as it is high. */
export async function makePicture(page: Page, type: 'image/jpeg' | 'image/png'): Promise<Buffer> {
  const address = await page.evaluate((wanted) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 200 });
    const pen = canvas.getContext('2d')!;
    for (const [index, colour] of ['red', 'blue'].entries()) {
      pen.fillStyle = colour;
      pen.fillRect(index * 200, 0, 200, 200);
    }
    return canvas.toDataURL(wanted);
  }, type);
  return Buffer.from(address.split(',')[1]!, 'base64');
}

/** As a camera held upright writes it: the EXIF block turns red to the top, and holds a location. */
export async function makeCameraPhoto(page: Page): Promise<Buffer> {
  const jpeg = await makePicture(page, 'image/jpeg');
  const orientation6 = Buffer.from('4d4d002a000000080001011200030000000100060000' + '00000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), orientation6, Buffer.from(LOCATION)]);
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif, jpeg.subarray(2)]);
}

export function sha256Of(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A document with its file, as another device would have left it on the server. Resolves to its id. */
export async function addDocument(
  account: Account,
  profileId: string,
  fields: Partial<RecordData<'document'>> & { title: string },
  bytes?: Buffer,
): Promise<string> {
  const file = bytes ?? (await makePdf());
  const id = await account.add(profileId, 'document', {
    category: 'letter',
    docDate: '2026-05-04',
    mimeType: 'application/pdf',
    sizeBytes: file.length,
    sha256: sha256Of(file),
    ...fields,
  });
  await account.upload(id, file);
  return id;
}

/** The server's copy of a document's file. */
export async function storedFile(account: Account, id: string): Promise<Buffer> {
  return Buffer.from(await (await account.fetch(`/documents/${id}/file`)).arrayBuffer());
}
