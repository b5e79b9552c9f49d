import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { discard, uriOf, type DeviceFile } from './deviceFile';
import { temporaryFile } from './temporaryFiles';

export const HAS_PHOTO_LIBRARY: boolean = true;

/** Asks only to add photos, never to read them. */
export async function saveToPhotoLibrary(picture: DeviceFile, extension: string): Promise<'saved' | 'denied'> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return 'denied';
  // Other apps can read this name, so it is not the document's title. The library tells the type by its extension.
  const copy = temporaryFile(`care-binder.${extension}`);
  try {
    await new File(uriOf(picture)).copy(copy);
    await Asset.create(copy.uri);
    return 'saved';
  } finally {
    discard(copy);
  }
}
