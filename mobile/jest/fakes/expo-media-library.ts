import { File } from './expo-file-system';

export const library = { isAllowed: true, photos: [] as { name: string; bytes: Uint8Array }[] };

/** The app's configuration blocks the permissions to read, so asking for them fails. */
export async function requestPermissionsAsync(writeOnly = false): Promise<{ granted: boolean }> {
  return { granted: writeOnly && library.isAllowed };
}

export const Asset = {
  async create(uri: string): Promise<void> {
    if (!library.isAllowed) throw new Error('Missing permission');
    if (!/\.(jpg|png|heic)$/.test(uri)) throw new Error('The file’s extension does not tell its type');
    const file = new File(uri);
    library.photos.push({ name: file.name, bytes: await file.bytes() });
  },
};
