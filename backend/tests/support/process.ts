import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import type { SyncRecord } from '@care-binder/core/api';
import { onTestFinished, vi } from 'vitest';

import { Account } from '../../../e2e/support/account';
import { Server, type Settings } from '../../../e2e/support/server';
import { startPostgres } from '../../../scripts/lib/services';
import { createPostgresDatabase, POSTGRES_URL, TOKEN_SECRET } from './databases';
import { document, pdf, profile, uploadForm } from './records';

export const sam = profile();

export const until = (isSo: () => unknown) => vi.waitUntil(isSo, { timeout: 100_000, interval: 5 });

export const idsOf = (records: SyncRecord[]) => records.map(({ id }) => id);

export const namesIn = ({ dataDir }: Server, folder: string) =>
  existsSync(join(dataDir, folder)) ? readdirSync(join(dataDir, folder)) : [];

/** The built command, not yet started. It is killed when the test ends. */
export function newServer(settings: Settings = {}) {
  const NODE_OPTIONS = `--import=${new URL('disk.js', import.meta.url)}`;
  const server = new Server({ NODE_OPTIONS, LOG_LEVEL: 'debug', ...settings });
  onTestFinished(() => server.dispose());
  return server;
}

/** The settings for a database of this test's own, of the kind that this run is for. */
export async function newDatabase(): Promise<Settings> {
  if (!POSTGRES_URL) return {};
  const { settings, drop } = await createPostgresDatabase();
  onTestFinished(async () => void (await drop()));
  return settings;
}

/** A whole PostgreSQL that this test may stop or starve. Its programs must be on the path. */
export async function newPostgres(parentFolder?: string) {
  const postgres = await startPostgres(parentFolder);
  onTestFinished(postgres.stop);
  return { ...postgres, settings: { DATABASE_URL: postgres.url, TOKEN_SECRET } };
}

/** Starts the server, and makes an account that holds `sam`. */
export async function accountOn(server: Server) {
  const account = await new Account(await server.startQuickly()).signUp();
  await account.push([sam]);
  return account;
}

/** Sends half of a new document's bytes, and resolves once the server is writing them. */
export async function beginUpload(server: Server, account: Account) {
  const bytes = pdf(2_000_000);
  const scan = document(sam, bytes);
  await account.push([scan]);
  const { headers, body } = uploadForm(scan.id, bytes);
  const call = request(`${server.url}/documents`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${account.token}` },
  });
  const status = new Promise((answered) => call.once('response', (reply) => answered(reply.resume().statusCode)));
  call.on('error', () => {}).write(body.subarray(0, 1_000_000));
  await until(() => namesIn(server, 'incoming').length > 0);
  return {
    id: scan.id,
    bytes,
    abandon: () => call.destroy(),
    finish() {
      call.end(body.subarray(1_000_000));
      return status;
    },
  };
}
