import { documentTypeOf, SNIFF_BYTES } from '@care-binder/core/files';

import type { Redrawing } from './redraw';

async function decode(picture: Blob): Promise<ImageBitmap> {
  const type = await documentTypeOf(new Uint8Array(await picture.slice(0, SNIFF_BYTES).arrayBuffer()));
  if (type !== 'image/heic') return createImageBitmap(picture);
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob: picture, type: 'bitmap' });
}

/** expo-image-manipulator resizes pixel by pixel in JavaScript here, which holds the page up for seconds. */
export async function redraw(picture: Blob, { longestSide, quality }: Redrawing): Promise<Blob> {
  const bitmap = await decode(picture);
  const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const pen = canvas.getContext('2d')!;
  // A JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
