import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFile } from './deviceFile';
import { temporaryFile } from './temporaryFiles';

export interface FileStore {
  /** All of it or none of it. */
  put(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  get(name: string): Promise<DeviceFile | null>;
  names(): Promise<string[]>;
  remove(names: readonly string[]): Promise<void>;
}

// Found anew each time, since iOS moves the app's container at an update.
const folder = (): Directory => new Directory(Paths.document, 'documents');

export const fileStore: FileStore = {
  async put(name, bytes) {
    const partial = temporaryFile(`${name}.part`);
    try {
      partial.write(bytes);
      folder().create({ idempotent: true });
      await partial.move(new File(folder(), name), { overwrite: true });
    } catch (error) {
      if (partial.exists) partial.delete();
      throw error;
    }
  },

  async get(name) {
    const file = new File(folder(), name);
    return file.exists ? file : null;
  },

  async names() {
    return folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
  },

  async remove(names) {
    for (const file of names.map((name) => new File(folder(), name))) if (file.exists) file.delete();
  },
};
