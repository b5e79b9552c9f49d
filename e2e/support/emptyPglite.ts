import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';

const { dependencies } = createRequire(import.meta.url)('../../package.json');
const kept = resolve(import.meta.dirname, `../../test-results/pglite-${dependencies['@electric-sql/pglite']}`);

async function makeAndKeep(): Promise<void> {
  const { PGlite } = await import('@electric-sql/pglite');
  await mkdir(dirname(kept), { recursive: true });
  const draft = await mkdtemp(`${kept}-`);
  await (await PGlite.create(draft)).close();
  // Another worker may have finished first.
  await rename(draft, kept).catch(() => rm(draft, { recursive: true }));
}

/** Gives a data folder a database with no tables, and resolves to its path. Making one is most of a first start. */
export async function copyEmptyPglite(dataDir: string): Promise<string> {
  const folder = join(dataDir, 'database');
  if (!existsSync(kept)) await makeAndKeep();
  if (!existsSync(folder)) await cp(kept, folder, { recursive: true });
  return folder;
}
