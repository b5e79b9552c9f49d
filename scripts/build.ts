// `npm run build [app|server]` builds whatever is stale.
import { join } from 'node:path';

import { expoEnv, root, run } from './lib/run';
import { buildIfStale } from './lib/stale';

const shared = ['package-lock.json', 'tsconfig.base.json', 'packages/core/src'];
const inFolder = (folder: string, names: string[]): string[] => names.map((name) => `${folder}/${name}`);

async function buildApp(): Promise<void> {
  await run('expo export --platform web', { cwd: 'mobile', env: expoEnv });
  const { addCompressedCopies, addServiceWorker } = await import('./lib/finishApp');
  const folder = join(root, 'mobile/dist');
  await Promise.all([addServiceWorker(folder), addCompressedCopies(folder)]);
}

const targets = {
  server: {
    output: 'backend/dist',
    inputs: [...shared, ...inFolder('backend', ['src', 'prisma', 'scripts', 'package.json'])],
    build: () => run('npm run build --silent', { cwd: 'backend' }),
  },
  app: {
    output: 'mobile/dist',
    inputs: [
      ...shared,
      'scripts/lib/finishApp.ts',
      ...inFolder('mobile', ['src', 'assets', 'public', 'index.ts', 'app.config.ts', 'metro.config.js']),
      ...inFolder('mobile', ['serviceWorker', 'babel.config.js', 'package.json']),
    ],
    build: buildApp,
  },
};

const only = process.argv[2];
for (const [name, target] of Object.entries(targets)) {
  if (!only || only === name) await buildIfStale(target);
}
