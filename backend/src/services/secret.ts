import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import { OperatorError } from '../errors';
import { moveDurably } from '../utils/durable';

const pathOf = ({ DATA_DIR }: Config): string => join(DATA_DIR, 'secret');

export async function saveSecret(config: Config, secret: string): Promise<void> {
  const path = pathOf(config);
  await writeFile(`${path}.new`, secret, { mode: 0o600, flush: true });
  await moveDurably(`${path}.new`, path);
}

/** The setting, or else a secret that is made once and kept in the data folder. */
export async function loadSecret(config: Config): Promise<string> {
  if (config.TOKEN_SECRET) return config.TOKEN_SECRET;
  const path = pathOf(config);
  if (!existsSync(path)) await saveSecret(config, randomBytes(32).toString('hex'));
  const secret = (await readFile(path, 'utf8')).trim();
  if (secret.length < 32)
    throw new OperatorError(`${path} is damaged. Delete it; everyone will need to sign in again.`);
  return secret;
}
