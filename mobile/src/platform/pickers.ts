import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { DeviceFile } from './deviceFile';

export type Source = 'camera' | 'photos' | 'files';

/** The type and size that a picker reports can be missing or wrong, so neither is passed on. */
export interface Picked {
  name: string;
  file: DeviceFile;
}

/** Nothing, if the person backs out. Only the camera needs a permission: the other two are the system's own pickers. */
export async function pick(source: Source, multiple: boolean): Promise<Picked[] | 'denied'> {
  if (source === 'files') {
    // A filter would grey out a good file whose type the phone does not know.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => ({ name, file: new File(uri) }));
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ quality: 1 })
      : await launchImageLibraryAsync({ quality: 1, allowsMultipleSelection: multiple, orderedSelection: true });
  return (assets ?? []).map(({ fileName, uri }) => ({ name: fileName ?? '', file: new File(uri) }));
}
