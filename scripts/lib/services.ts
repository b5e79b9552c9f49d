// Throwaway servers on loopback, for the tests that need more than Node.
import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';

import { AwsClient } from 'aws4fetch';

import { output } from './run';

export interface Service {
  /** The settings that point tests at it. */
  env: Record<string, string>;
  stop(): Promise<void>;
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

type Halt = (signal: NodeJS.Signals) => Promise<void>;

interface Daemon extends SpawnOptions {
  cwd: string;
  /** Rejects until it is ready. */
  probe: () => Promise<unknown>;
}

/** Resolves to the way to end it. */
async function start(command: string, args: string[], { probe, ...options }: Daemon): Promise<Halt> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr?.on('data', (chunk: Buffer) => (log = (log + chunk.toString()).slice(-4000)));
  const closed = once(child, 'close').catch((error: Error) => (log += error.message));
  const halt: Halt = async (signal) => {
    child.kill(signal);
    await closed;
  };
  for (let tries = 0; tries < 600 && child.exitCode === null; tries++) {
    try {
      await probe();
      return halt;
    } catch {
      await pause(200);
    }
  }
  await halt('SIGKILL');
  throw new Error(`${command} did not start:\n${log}`);
}

export interface Postgres extends Service {
  url: string;
  /** Ends it and keeps its data. SIGINT is a clean shutdown, and SIGQUIT as good as a crash. */
  halt: Halt;
  /** Starts it again on the same port. */
  resume(): Promise<void>;
}

export async function startPostgres(parentFolder = tmpdir()): Promise<Postgres> {
  const cwd = mkdtempSync(join(parentFolder, 'care-binder-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (user) chownSync(cwd, user.uid, user.gid);
  const initArgs = ['-D', '.', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)('initdb', initArgs, { cwd, ...user });

  const [port] = await freePorts(1);
  const launch = (): Promise<Halt> =>
    start('postgres', ['-D', '.', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300'], {
      cwd,
      ...user,
      probe: () => output(`pg_isready -q -h 127.0.0.1 -p ${port} -U test`),
    });
  let halt = await launch();
  const url = `postgresql://test@127.0.0.1:${port}/postgres`;
  return {
    url,
    env: { TEST_DATABASE_URL: url },
    halt: (signal) => halt(signal),
    resume: async () => void (halt = await launch()),
    stop: () => halt('SIGQUIT').then(() => rm(cwd, { recursive: true })),
  };
}

export async function startSeaweed(): Promise<Service> {
  const cwd = mkdtempSync(join(tmpdir(), 'care-binder-seaweed-'));
  const key = { accessKey: 'test-key', secretKey: 'test-secret' };
  const identities = [{ name: 'test', credentials: [key], actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(cwd, 's3.json'), JSON.stringify({ identities }));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(listeners.length);
  const bucket = `http://127.0.0.1:${ports[0]}/care-binder`;
  const client = new AwsClient({
    accessKeyId: key.accessKey,
    secretAccessKey: key.secretKey,
    service: 's3',
    retries: 0,
  });
  const args = [
    ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-master.volumeSizeLimitMB=64', '-volume.max=50'],
    ...listeners.map((name, index) => `-${name}=${ports[index]}`),
  ];
  const halt = await start('weed', args, {
    cwd,
    async probe() {
      await client.fetch(bucket, { method: 'PUT' });
      const written = await client.fetch(`${bucket}/ready`, { method: 'PUT', body: 'ready' });
      if (!written.ok) throw new Error('No volume yet');
    },
  });
  return {
    env: { TEST_S3_URL: bucket, TEST_S3_ACCESS_KEY: key.accessKey, TEST_S3_SECRET_KEY: key.secretKey },
    stop: () => halt('SIGKILL').then(() => rm(cwd, { recursive: true })),
  };
}
