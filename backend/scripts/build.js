// Bundles the `care-binder` command into dist.
import './generate.js';

import { cpSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  // These two load files of their own: wasm and a native addon.
  external: ['@electric-sql/pglite', 'bcrypt'],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
cpSync('src/migrations', 'dist/migrations', { recursive: true });
