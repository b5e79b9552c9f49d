import { randomUUID } from 'node:crypto';

import { leaveInCache } from './expo-file-system';

export const camera = { isAllowed: true };

/** What the next photos are. With nothing here, the person backs out. */
export const nextPhotos: Uint8Array[] = [];

export async function requestCameraPermissionsAsync(): Promise<{ granted: boolean }> {
  return { granted: camera.isAllowed };
}

/** Hands over the photo as it is, with its location, and with no name or type. */
export async function launchImageLibraryAsync(): Promise<object> {
  const assets = nextPhotos
    .splice(0)
    .map((bytes) => ({ uri: leaveInCache(`ImagePicker/${randomUUID()}`, bytes), fileName: null }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export function launchCameraAsync(): Promise<object> {
  return camera.isAllowed ? launchImageLibraryAsync() : Promise.reject(new Error('Missing camera permission'));
}
