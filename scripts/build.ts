// `npm run build [app|server]` builds whatever is stale.
import { expoEnv, run } from './lib/run';
import { buildIfStale } from './lib/stale';

const shared = ['package-lock.json', 'tsconfig.base.json', 'packages/core/src'];
const inFolder = (folder: string, names: string[]): string[] => names.map((name) => `${folder}/${name}`);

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
      ...inFolder('mobile', ['src', 'assets', 'public', 'index.ts', 'app.config.ts', 'metro.config.js']),
      ...inFolder('mobile', ['babel.config.js', 'package.json']),
    ],
    build: () => run('expo export --platform web', { cwd: 'mobile', env: expoEnv }),
  },
};

const only = process.argv[2];
for (const [name, target] of Object.entries(targets)) {
  if (!only || only === name) await buildIfStale(target);
}
