import { join } from 'node:path';

import type { Config } from '../../config';
import type { FileStore } from './fileStore';
import { openFolderStore } from './folder';
import { openS3Store } from './s3';

export type * from './fileStore';

export function openFileStore(config: Config): Promise<FileStore> {
  return config.S3_URL ? openS3Store(config) : openFolderStore(join(config.DATA_DIR, 'files'));
}
