// Throwaway servers on loopback, for the tests that need more than Node.
import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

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

interface Daemon extends SpawnOptions {
  cwd: string;
  stopSignal: NodeJS.Signals;
  /** Rejects until it is ready. */
  probe: () => Promise<unknown>;
}

async function start(
  command: string,
  args: string[],
  { stopSignal, probe, ...options }: Daemon,
): Promise<Service['stop']> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr?.on('data', (chunk: Buffer) => (log = (log + chunk.toString()).slice(-4000)));
  const closed = once(child, 'close').catch((error: Error) => (log += error.message));
  const stop = async (): Promise<void> => {
    child.kill(stopSignal);
    await closed;
    rmSync(options.cwd, { recursive: true, force: true });
  };
  for (let tries = 0; tries < 240 && child.exitCode === null; tries++) {
    if (
      await probe().then(
        () => true,
        () => false,
      )
    )
      return stop;
    await pause(500);
  }
  await stop();
  throw new Error(`${command} did not start:\n${log}`);
}

export async function startPostgres(): Promise<Service> {
  const cwd = mkdtempSync(join(tmpdir(), 'care-binder-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (user) chownSync(cwd, user.uid, user.gid);
  const init = spawn('initdb', ['-D', '.', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], {
    cwd,
    ...user,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(init, 'close');

  const [port] = await freePorts(1);
  const stop = await start('postgres', ['-D', '.', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300'], {
    cwd,
    ...user,
    stopSignal: 'SIGQUIT',
    probe: () => output(`pg_isready -q -h 127.0.0.1 -p ${port} -U test`),
  });
  return { env: { TEST_DATABASE_URL: `postgresql://test@127.0.0.1:${port}/postgres` }, stop };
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
  const stop = await start('weed', args, {
    cwd,
    stopSignal: 'SIGKILL',
    async probe() {
      await client.fetch(bucket, { method: 'PUT' });
      const written = await client.fetch(`${bucket}/ready`, { method: 'PUT', body: 'ready' });
      if (!written.ok) throw new Error('No volume yet');
    },
  });
  return { env: { TEST_S3_URL: bucket, TEST_S3_ACCESS_KEY: key.accessKey, TEST_S3_SECRET_KEY: key.secretKey }, stop };
}
