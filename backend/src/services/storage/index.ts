import { join } from 'node:path';

import type { Config } from '../../config';
import type { FileStore } from './fileStore';
import { openFolderStore } from './folder';

export type * from './fileStore';

export function openFileStore({ DATA_DIR }: Config): Promise<FileStore> {
  return openFolderStore(join(DATA_DIR, 'files'));
}
