import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addServiceWorker } from '../../scripts/lib/finishApp';
import { builtApp } from './server';

const SCRIPTS = '_expo/static/js/web';

export function scriptsOf(app: string): string[] {
  return readdirSync(join(app, SCRIPTS))
    .filter((name) => name.endsWith('.js'))
    .map((name) => `/${SCRIPTS}/${name}`);
}

/** A copy of the built app in which every script has a new name, as after a change to all of them. */
export async function makeRelease(folder: string, name: string): Promise<string> {
  cpSync(builtApp, folder, { recursive: true, filter: (path) => !path.endsWith('.br') });
  const renamed = (text: string): string => text.replace(/(-[0-9a-f]{32})\.js/g, `$1-${name}.js`);
  for (const path of ['index.html', ...scriptsOf(folder)]) {
    const file = join(folder, path);
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, join(folder, renamed(path)));
  }
  await addServiceWorker(folder);
  return folder;
}
