import { Directory, File, Paths } from 'expo-file-system';

const OUR_FOLDER = 'passing';

/** Libraries leave their copies in the others, as when the app is closed during a print or an upload. */
const FOLDERS = [OUR_FOLDER, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print', 'uploads'];

/** A place in the cache, with nothing at it yet. Phones only. */
export function temporaryFile(name: string): File {
  const folder = new Directory(Paths.cache, OUR_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export function clearTemporaryFiles(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
