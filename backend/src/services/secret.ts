import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import { OperatorError } from '../errors';
import { moveDurably } from '../utils/durable';

/** The setting, or else a secret that is made once and kept in the data folder. */
export async function loadSecret({ TOKEN_SECRET, DATA_DIR }: Config): Promise<string> {
  if (TOKEN_SECRET) return TOKEN_SECRET;
  const path = join(DATA_DIR, 'secret');
  if (!existsSync(path)) {
    await writeFile(`${path}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await moveDurably(`${path}.new`, path);
  }
  const secret = (await readFile(path, 'utf8')).trim();
  if (secret.length < 32)
    throw new OperatorError(`${path} is damaged. Delete it; everyone will need to sign in again.`);
  return secret;
}
