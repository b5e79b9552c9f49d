import { FileRefusedError, formatBytes } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';
import { LIMITS } from '@care-binder/core/records';

import { discard, type DeviceFile } from '@/platform/deviceFile';
import { redraw, type Redrawing } from '@/platform/redraw';

import { bytesOf } from './bytes';

export interface ScannedPage {
  /** An upright JPEG. */
  photo: DeviceFile;
  /** Quarter turns to the right. */
  turns: number;
}

/** The long side of A4, in points. */
const PAGE_LENGTH = 842;

/** More than the PDF adds to a page's photo. */
const BYTES_AROUND_A_PAGE = 2048;

/** Tried in order until the pages fit. The last is about 130 dots an inch, below which small print blurs. */
const SMALLER_SIZES: Redrawing[] = [
  { longestSide: 2000, quality: 0.6 },
  { longestSide: 1500, quality: 0.5 },
];

async function shrunk(photo: DeviceFile, size: Redrawing): Promise<Uint8Array> {
  const smaller = await redraw(photo, size);
  return bytesOf(smaller).finally(() => discard(smaller));
}

async function photosThatFit(pages: readonly ScannedPage[]): Promise<Uint8Array[]> {
  for (const size of [undefined, ...SMALLER_SIZES]) {
    const photos: Uint8Array[] = [];
    let room: number = LIMITS.fileBytes;
    for (const { photo } of pages) {
      const bytes = await (size ? shrunk(photo, size) : bytesOf(photo));
      room -= bytes.length + BYTES_AROUND_A_PAGE;
      if (room < 0) break;
      photos.push(bytes);
    }
    if (room >= 0) return photos;
  }
  throw new FileRefusedError(t('documents.refused.scanTooLarge', { limit: formatBytes(LIMITS.fileBytes) }));
}

export async function pagesToPdf(pages: readonly ScannedPage[]): Promise<Uint8Array<ArrayBuffer>> {
  const { degrees, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const [index, photo] of (await photosThatFit(pages)).entries()) {
    const image = await pdf.embedJpg(photo);
    const { width, height } = image.scaleToFit(PAGE_LENGTH, PAGE_LENGTH);
    const page = pdf.addPage([width, height]);
    page.drawImage(image, { width, height });
    page.setRotation(degrees(pages[index]!.turns * 90));
  }
  return (await pdf.save()) as Uint8Array<ArrayBuffer>;
}
