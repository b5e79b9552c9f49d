import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { uriOf, type DeviceFile } from './deviceFile';

export interface Redrawing {
  /** In pixels. A smaller picture keeps its size. */
  longestSide: number;
  /** From 0 to 1. */
  quality: number;
}

/** A working copy as an upright JPEG. It is made from the pixels alone, so it carries no location. */
export async function redraw(picture: DeviceFile, { longestSide, quality }: Redrawing): Promise<DeviceFile> {
  const context = ImageManipulator.manipulate(uriOf(picture));
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > longestSide) {
      context.resize(image.width > image.height ? { width: longestSide } : { height: longestSide });
      image.release();
      image = await context.renderAsync();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    image.release();
    return new File(uri);
  } finally {
    context.release();
  }
}
