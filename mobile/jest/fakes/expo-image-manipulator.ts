import { randomUUID } from 'node:crypto';

import { File, leaveInCache } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** Every photo is taken to be this large. */
const PHOTO = { width: 3024, height: 4032 };

/** How much a pixel weighs at the best quality. */
export const encoder = { bytesPerPixel: 0 };

/** Only the header of a JPEG, which is all that a PDF writer reads, and then its weight in zeros. */
function jpegOf(width: number, height: number, quality: number): Uint8Array {
  const header = Buffer.from('ffd8ffc00011080000000003012200021101031101', 'hex');
  header.writeUInt16BE(height, 7);
  header.writeUInt16BE(width, 9);
  return Buffer.concat([header, Buffer.alloc(Math.round(width * height * quality * encoder.bytesPerPixel))]);
}

function manipulate(uri: string): object {
  let scale = 1;
  return {
    resize: ({ width, height }: Partial<typeof PHOTO>) =>
      (scale = width ? width / PHOTO.width : height! / PHOTO.height),
    release() {},
    async renderAsync() {
      await new File(uri).bytes();
      const [width, height] = [Math.round(PHOTO.width * scale), Math.round(PHOTO.height * scale)];
      return {
        width,
        height,
        release() {},
        saveAsync: async ({ compress }: { compress: number }) => ({
          uri: leaveInCache(`ImageManipulator/${randomUUID()}.jpg`, jpegOf(width, height, compress)),
        }),
      };
    },
  };
}

export const ImageManipulator = { manipulate };
