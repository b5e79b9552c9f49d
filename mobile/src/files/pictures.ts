import { FileRefusedError } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';

import { discard, type DeviceFile } from '@/platform/deviceFile';
import { fileStore } from '@/platform/fileStore';
import { redraw, type Redrawing } from '@/platform/redraw';

import { bytesOf } from './bytes';

export const PICTURE_SIZES = {
  thumbnail: { longestSide: 320, quality: 0.8 },
  portrait: { longestSide: 640, quality: 0.85 },
  card: { longestSide: 1400, quality: 0.85 },
  /** About 200 dots an inch across a sheet of paper. */
  page: { longestSide: 2400, quality: 0.8 },
  full: { longestSide: 4096, quality: 0.88 },
} satisfies Record<string, Redrawing>;

export type PictureSize = keyof typeof PICTURE_SIZES;

/** Takes the picker's copy, which may hold a location, and leaves a redrawn one. */
export async function redrawPhoto(photo: DeviceFile, size: Redrawing): Promise<DeviceFile> {
  try {
    return await redraw(photo, size);
  } catch {
    throw new FileRefusedError(t('documents.refused.notAPhoto'));
  } finally {
    discard(photo);
  }
}

async function makePicture(id: string, name: string, size: Redrawing): Promise<DeviceFile | null> {
  const [made, original] = await Promise.all([fileStore.get(name), fileStore.get(id)]);
  if (made || !original) return made;
  const picture = await redraw(original, size);
  try {
    await fileStore.put(name, await bytesOf(picture));
  } catch {
    // On a full device it is still shown, only not kept.
    return picture;
  }
  discard(picture);
  // The file may have been wiped while this was drawn.
  if (!(await fileStore.get(id))) await fileStore.remove([name]);
  return fileStore.get(name);
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** An upright JPEG of an image that the device holds. It is made once, and one at a time, since a decoded photo is large. */
export async function pictureOf(id: string, size: PictureSize): Promise<DeviceFile | null> {
  const name = `${id}.${size}.jpg`;
  const made = await fileStore.get(name);
  if (made) return made;
  const making = lastInLine.then(() => makePicture(id, name, PICTURE_SIZES[size]));
  lastInLine = making.catch(() => {});
  return making;
}
