import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

interface RunOptions {
  /** Relative to the repository. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Runs a shell command with the workspace's tools on the path, and throws if it fails. */
export async function run(command: string, { cwd = '.', env }: RunOptions = {}): Promise<void> {
  const PATH = join(root, 'node_modules/.bin') + delimiter + process.env.PATH;
  const child = spawn(command, {
    shell: true,
    stdio: 'inherit',
    cwd: resolve(root, cwd),
    env: { ...process.env, PATH, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`"${command}" failed`);
}
