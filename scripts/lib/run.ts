import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

interface RunOptions {
  /** Relative to the repository. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

async function shell(command: string, { cwd = '.', env }: RunOptions, stdout: 'inherit' | 'pipe'): Promise<string> {
  const PATH = join(root, 'node_modules/.bin') + delimiter + process.env.PATH;
  const child = spawn(command, {
    shell: true,
    stdio: ['inherit', stdout, 'inherit'],
    cwd: resolve(root, cwd),
    env: { ...process.env, PATH, ...env },
  });
  let printed = '';
  child.stdout?.setEncoding('utf8').on('data', (chunk: string) => (printed += chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`"${command}" failed`);
  return printed;
}

/** Runs a shell command with the workspace's tools on the path, and throws if it fails. */
export async function run(command: string, options: RunOptions = {}): Promise<void> {
  await shell(command, options, 'inherit');
}

/** As `run`, resolving to what the command printed. */
export function output(command: string, options: RunOptions = {}): Promise<string> {
  return shell(command, options, 'pipe');
}
