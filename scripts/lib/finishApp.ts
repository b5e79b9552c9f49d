import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { root } from './run';
import { filesUnder } from './stale';

/** Writes the service worker that holds every file now in `folder`, lazy chunks included. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { manifestEntries: files } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.br', 'sw.js', 'metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  const id = createHash('sha1').update(JSON.stringify(files)).digest('hex').slice(0, 12);
  await build({
    entryPoints: [join(root, 'mobile/serviceWorker/index.ts')],
    outfile: join(folder, 'sw.js'),
    define: { RELEASE: JSON.stringify({ id, files }) },
    bundle: true,
    minify: true,
  });
}

/** The best compression is slow, so only what the first screen waits for gets it. */
export async function addCompressedCopies(folder: string): Promise<void> {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const files = ['_expo', 'assets'].flatMap((name) => filesUnder(join(folder, name)));
  await Promise.all(
    files
      .filter((file) => /\.(js|css|wasm|ttf)$/.test(file))
      .map(async (file) => {
        const quality = page.includes(file.slice(folder.length)) ? constants.BROTLI_MAX_QUALITY : 6;
        const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
        await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
      }),
  );
}
