import { createHmac } from 'node:crypto';

import bcrypt from 'bcrypt';

import { createTurns } from '../utils/turns';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** With no hash it takes just as long, so that timing does not tell who has an account. */
  matches(password: string, hash: string | undefined): Promise<boolean>;
}

/** Half of Node's threads, which file transfers and compression need too. */
const LANES = 2;

/** bcrypt ignores everything past 72 bytes, and keyboards differ in how they spell an accented letter. */
function prehash(password: string): string {
  return createHmac('sha256', 'care-binder password').update(password.normalize('NFKC')).digest('base64');
}

export function createPasswords(cost = 11): Passwords {
  const inTurn = createTurns();
  let calls = 0;
  const inLane = <Result>(work: () => Promise<Result>): Promise<Result> => inTurn(String(calls++ % LANES), work);
  const nobodysHash = bcrypt.genSaltSync(cost).padEnd(60, '.');
  return {
    hash: (password) => inLane(() => bcrypt.hash(prehash(password), cost)),
    matches: (password, hash = nobodysHash) => inLane(() => bcrypt.compare(prehash(password), hash)),
  };
}
