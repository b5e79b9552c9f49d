import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { codesOf } from '../errors';

/**
 * The lock on a data folder is a listening socket inside it. Unlike a process id in a file, it dies with its holder,
 * means the same from another container, and is also the way to reach that holder.
 */
export interface FolderLock {
  release(): Promise<void>;
}

const LONGEST_SOCKET_PATH = 100;
const isWindows = process.platform === 'win32';

const socketsFolder = (dataDir: string): string => join(dataDir, 'run');

/** A socket's path has a small limit, so a deep folder is reached through a short-lived link. */
async function throughShortPath<Result>(path: string, use: (path: string) => Promise<Result>): Promise<Result> {
  if (isWindows || Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);
  const links = await mkdtemp(join(tmpdir(), 'binder-'));
  try {
    await symlink(dirname(path), join(links, 'run'));
    return await use(join(links, 'run', basename(path)));
  } finally {
    await rm(links, { recursive: true });
  }
}

async function pipeName(dataDir: string): Promise<string> {
  return `\\\\.\\pipe\\care-binder-${createHash('sha256')
    .update(await realpath(dataDir))
    .digest('hex')}`;
}

async function socketPaths(dataDir: string): Promise<string[]> {
  if (isWindows) return [await pipeName(dataDir)];
  return (await readdir(socketsFolder(dataDir))).map((name) => join(socketsFolder(dataDir), name));
}

function reach(path: string): Promise<Socket | undefined> {
  return throughShortPath(path, async (shortPath) => {
    const socket = connect(shortPath);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (codesOf(error).some((code) => /^(ECONNREFUSED|ECONNRESET|ENOENT)$/.test(code))) return undefined;
      throw error;
    }
  });
}

/** A connection to whichever process holds the lock. */
export async function reachHolder(dataDir: string): Promise<Socket | undefined> {
  for (const path of await socketPaths(dataDir)) {
    const socket = await reach(path);
    if (socket) return socket;
  }
  return undefined;
}

/** Clears away the sockets of dead processes as it looks. */
async function isAlone(dataDir: string, ownPath: string): Promise<boolean> {
  for (const path of (await socketPaths(dataDir)).filter((each) => each !== ownPath)) {
    if ((await reach(path))?.destroy()) return false;
    await rm(path, { force: true });
  }
  return isWindows || existsSync(ownPath);
}

async function listen(server: Server, path: string): Promise<boolean> {
  try {
    await throughShortPath(path, (shortPath) => once(server.listen(shortPath), 'listening'));
    return true;
  } catch (error) {
    if (codesOf(error).includes('EADDRINUSE')) return false;
    throw error;
  }
}

/** Each contender listens first and looks for others second, so at most one finds itself alone. */
async function contend(dataDir: string, onCaller: (socket: Socket) => void): Promise<FolderLock | undefined> {
  const path = isWindows ? await pipeName(dataDir) : join(socketsFolder(dataDir), randomBytes(6).toString('hex'));
  const callers = new Set<Socket>();
  const server = createServer((socket) => {
    callers.add(socket);
    socket.on('close', () => callers.delete(socket)).on('error', () => {});
    onCaller(socket);
  });
  if (!(await listen(server, path))) return undefined;

  async function release(): Promise<void> {
    server.close();
    for (const socket of callers) socket.destroySoon();
    if (!isWindows) await rm(path, { force: true });
  }

  if (await isAlone(dataDir, path)) return { release };
  await release();
  return undefined;
}

/** Resolves to nothing if another process holds the folder. */
export async function lockFolder(dataDir: string, onCaller: (socket: Socket) => void): Promise<FolderLock | undefined> {
  await mkdir(socketsFolder(dataDir), { recursive: true, mode: 0o700 });
  // Two that start together may both give way, so each tries again after a pause of its own.
  for (let tries = 0; tries < 4; tries++) {
    const lock = await contend(dataDir, onCaller);
    if (lock) return lock;
    await sleep(randomInt(10, 80));
  }
  return undefined;
}
