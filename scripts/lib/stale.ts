import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run';

const NEVER_BUILT_FROM = /[\\/](__tests__|generated)[\\/]/;

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

interface Target {
  output: string;
  inputs: string[];
  build: () => Promise<void>;
}

/** Compares contents, because a checkout or a rebase changes the times of files that did not change. */
export async function buildIfStale({ output, inputs, build }: Target): Promise<void> {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(join(root, input)))) {
    const name = file.slice(root.length);
    if (!NEVER_BUILT_FROM.test(name)) hash.update(name).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(root, output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building ${output}`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
