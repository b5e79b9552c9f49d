import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { copyEmptyPglite } from './emptyPglite';
import { requireCleanLog } from './leaks';

export const builtCommand = resolve(import.meta.dirname, '../../backend/dist/cli.js');
export const builtApp = resolve(import.meta.dirname, '../../mobile/dist');

export type Settings = Record<string, string>;

/** The built `care-binder` command as a real process, on loopback and a folder of its own. */
export class Server {
  url = '';
  /** Everything that it has printed, across restarts. */
  log = '';
  private readonly folder = mkdtempSync(join(tmpdir(), 'care-binder-'));
  private process?: ChildProcess;
  private settings: Settings;

  constructor(
    settings: Settings = {},
    private readonly cli = builtCommand,
  ) {
    this.settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: join(this.folder, 'data'), ...settings };
  }

  get dataDir(): string {
    return this.settings.DATA_DIR!;
  }

  get pid(): number | undefined {
    return this.process?.pid;
  }

  /** Does nothing while it runs. After a stop it comes back on the same port, with any further settings. */
  async start(settings: Settings = {}): Promise<this> {
    if (this.process) return this;
    this.settings = { ...this.settings, ...settings };
    const child = spawn(process.execPath, [this.cli, 'serve'], this.processOptions());
    this.process = child;
    const from = this.log.length;
    const port = await new Promise<string>((listening, failed) => {
      const collect = (chunk: Buffer): void => {
        this.log += chunk.toString();
        const address = /http:\/\/(?:127\.0\.0\.1|localhost):([1-9]\d*)/.exec(this.log.slice(from));
        if (address) listening(address[1]!);
      };
      child.stdout.on('data', collect);
      child.stderr.on('data', collect);
      child.once('close', () => {
        this.process = undefined;
        failed(new Error(`The server did not start:\n${this.log.slice(from)}`));
      });
    });
    this.settings.PORT = port;
    this.url = `http://127.0.0.1:${port}`;
    return this;
  }

  /** As `start`, for a test that is not about the first start. */
  async startQuickly(): Promise<this> {
    if (!this.settings.DATABASE_URL) await copyEmptyPglite(this.dataDir);
    return this.start();
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.process) return;
    const closed = once(this.process, 'close');
    this.process.kill(signal);
    await closed;
  }

  kill(): Promise<void> {
    return this.stop('SIGKILL');
  }

  /** Runs another command with the same settings, and resolves to what it printed. */
  async command(...args: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(process.execPath, [this.cli, ...args], this.processOptions());
    return stdout;
  }

  async dispose(): Promise<void> {
    await this.kill();
    rmSync(this.folder, { recursive: true, force: true });
    requireCleanLog(this.log, this.settings);
  }

  // Neither the developer's environment nor a .env file may point a test at a real database.
  private processOptions(): { cwd: string; env: NodeJS.ProcessEnv } {
    return { cwd: this.folder, env: { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, ...this.settings } };
  }
}
