import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { parseConfig, type Config } from '../config';
import { OperatorError } from '../errors';

/** For a command that works on a server's data. With the wrong folder it would otherwise create an empty server. */
export function configOfExistingData(): Config {
  const config = parseConfig(process.env);
  if (!config.DATABASE_URL && !existsSync(join(config.DATA_DIR, 'database')))
    throw new OperatorError(`There is no data in ${config.DATA_DIR}. Set DATA_DIR as the server has it.`);
  return config;
}
