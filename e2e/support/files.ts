import { createHash, randomBytes } from 'node:crypto';

import { PDFDocument, PDFString, StandardFonts, type PDFContext, type PDFPageLeaf } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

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
// A stencil whose left half is inked: a page segment, and a region of Group 4 fax data.
const JBIG2 = Buffer.from(
  'AAAAADAAAQAAABMAAABAAAAAQAAAAAAAAAAAAAAAAAAAASYAAQAAADAAAABAAAAAQAAAAAAAAAAAAAEmoNX///////////////////////////////gAgAg=',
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

async function onePagePdf(draw: (context: PDFContext, page: PDFPageLeaf) => string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage([600, 600]);
  node.addContentStream(context.register(context.stream(draw(context, node))));
  return Buffer.from(await pdf.save());
}

/** One page that is all picture, in the encodings that scanners write. */
export function makeScannedPdf(encoding: 'JPEG 2000' | 'JBIG2'): Promise<Buffer> {
  const [bytes, format] =
    encoding === 'JBIG2'
      ? [JBIG2, { Filter: 'JBIG2Decode', ImageMask: true }]
      : [JPEG_2000, { Filter: 'JPXDecode', ColorSpace: 'DeviceRGB' }];
  return onePagePdf((context, page) => {
    const image = context.stream(bytes, { Subtype: 'Image', Width: 64, Height: 64, ...format });
    const name = page.newXObject('Scan', context.register(image));
    return `0 0 1 rg 0 0 600 600 re f 1 0 0 rg 600 0 0 600 0 0 cm ${name} Do`;
  });
}

/** Its font is named and not embedded, so the text can be read only through character maps. */
export function makeChinesePdf(text: string): Promise<Buffer> {
  return onePagePdf((context, page) => {
    const font = { Type: 'Font', BaseFont: 'STSong-Light' };
    const glyphs = {
      ...font,
      Subtype: 'CIDFontType0',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('GB1'), Supplement: 2 },
      FontDescriptor: { Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 6 },
    };
    const named = context.obj({ ...font, Subtype: 'Type0', Encoding: 'UniGB-UCS2-H', DescendantFonts: [glyphs] });
    const codes = Buffer.from(text, 'utf16le').swap16().toString('hex');
    return `BT ${page.newFontDictionary('Song', context.register(named))} 40 Tf 60 500 Td <${codes}> Tj ET`;
  });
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
