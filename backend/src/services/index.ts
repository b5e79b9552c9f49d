import type { Config } from '../config';
import type { Database } from '../db/database';
import type { Log } from '../log';
import { createBackground, type Background } from '../utils/background';
import { createTurns, type Turns } from '../utils/turns';
import { createMailer, type Mailer } from './mail';
import { createPasswords, type Passwords } from './passwords';
import type { FileTotals } from './quota';
import { loadSecret } from './secret';
import { openFileStore, type FileStore } from './storage';
import { createTokens, type Tokens } from './tokens';

/** All that the server's functions depend on. Each takes it as its first argument. */
export interface Services {
  config: Config;
  db: Database;
  log: Log;
  now(): Date;
  files: FileStore;
  fileTotals: FileTotals;
  mailer: Mailer;
  passwords: Passwords;
  tokens: Tokens;
  background: Background;
  /** Orders work within this process. Only the database orders it between instances. */
  inTurn: Turns;
}

type Given = Pick<Services, 'config' | 'db' | 'log'> & Partial<Services>;

export async function createServices(given: Given): Promise<Services> {
  const { config, log } = given;
  return {
    now: () => new Date(),
    files: await openFileStore(config),
    fileTotals: new Map(),
    mailer: createMailer(config),
    passwords: createPasswords(),
    tokens: createTokens(await loadSecret(config)),
    background: createBackground(log),
    inTurn: createTurns(),
    ...given,
  };
}
