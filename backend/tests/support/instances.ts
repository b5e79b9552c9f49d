import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { requireCleanLog } from '../../../e2e/support/leaks';
import { buildApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { openDatabase } from '../../src/db/open';
import { createLog } from '../../src/log';
import { createServices, type Services } from '../../src/services';
import { createPasswords } from '../../src/services/passwords';
import { openFolderStore } from '../../src/services/storage/folder';
import { newBucket } from './buckets';
import { createPostgresDatabase, openQuickPglite, POSTGRES_URL, TOKEN_SECRET } from './databases';

export interface InstanceOptions extends Partial<Services> {
  /** As in the environment. */
  settings?: Record<string, string>;
}

/**
 * On PostgreSQL there are two instances, which start at once and share only the database and the file storage.
 * On PGlite, or beside another server's `db`, there is one.
 */
export async function openInstances({ settings: chosen, ...given }: InstanceOptions) {
  const folder = await mkdtemp(join(tmpdir(), 'care-binder-test-'));
  const postgres = POSTGRES_URL && !given.db ? await createPostgresDatabase() : undefined;
  const settings = {
    WEB_DIR: folder,
    LOG_LEVEL: 'debug',
    TOKEN_SECRET,
    ...newBucket(),
    ...postgres?.settings,
    ...chosen,
  };
  const filesFolder = join(folder, 'files');
  const storage = 'S3_URL' in settings ? {} : { files: await openFolderStore(filesFolder) };
  const logLines: string[] = [];

  async function open(name: string) {
    const config = parseConfig({ DATA_DIR: join(folder, name), ...settings });
    const log = createLog(config.LOG_LEVEL, { write: (line) => void logLines.push(line) });
    const db = given.db ?? (postgres ? await openDatabase(config, log) : await openQuickPglite(config.DATA_DIR));
    const services = await createServices({ config, log, db, passwords: createPasswords(4), ...storage, ...given });
    const app = await buildApp(services);
    await app.ready();
    return { services, app };
  }

  const instances = await Promise.all((postgres ? ['first', 'second'] : ['only']).map(open));
  let turn = 0;

  return {
    instances,
    filesFolder,
    logLines,
    /** Takes the instances in turn, as a load balancer would. */
    next: () => instances[turn++ % instances.length]!,
    async close() {
      for (const { app, services } of instances) {
        await app.close();
        await services.background.idle();
        if (!given.db) await services.db.close();
      }
      await postgres?.drop();
      await rm(folder, { recursive: true, force: true });
      requireCleanLog(logLines.join(''), settings);
    },
  };
}
