import { readBytes } from './readBytes';
import type { Paper, Sheet, ViewerProps } from './types';

/** An image element turns a photo upright by its EXIF orientation. */
export async function openPicture({ read, sizeBytes }: ViewerProps, signal: AbortSignal): Promise<Paper> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([await readBytes(read, 0, sizeBytes)]));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  signal.throwIfAborted();

  const sheet: Sheet = {
    shape: image.naturalHeight / image.naturalWidth,
    async draw(canvas, turns) {
      const pen = canvas.getContext('2d')!;
      const [width, height] = turns % 2 ? [canvas.height, canvas.width] : [canvas.width, canvas.height];
      pen.imageSmoothingQuality = 'high';
      pen.translate(canvas.width / 2, canvas.height / 2);
      pen.rotate((turns * Math.PI) / 2);
      pen.drawImage(image, -width / 2, -height / 2, width, height);
    },
    text: async () => '',
    release() {},
  };
  return { sheetCount: 1, sheet: async () => sheet };
}
