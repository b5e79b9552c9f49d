import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { RESET_CODE_LENGTH, type ConfirmResetRequest } from '@care-binder/core/api';

import type { Services } from '.';
import { Refusal } from '../errors';
import type { User } from '../generated/client';
import { later, MINUTE } from '../utils/time';
import { replacePassword } from './accounts';
import { countAttempt, forgetAttempts, limitFailures, limitsFor } from './attempts';
import { endOtherSessions } from './sessions';
import { lockAccount } from './sync/account';
import type { Session } from './tokens';

const LIFE_MINUTES = 30;
/** A new code leaves the earlier ones valid, so a stranger asking for codes cannot void the one in the inbox. */
const MOST_LIVE_CODES = 3;
/** More than one address can make in a code's life, so that a single stranger cannot use them up. */
const MOST_TRIES = 20;
/** Both calls take at least this long, which hides the work that only a real account causes. */
const EVEN_REPLY_MS = 200;

async function storeCode({ db, tokens, now }: Services, user: User, code: string): Promise<boolean> {
  return db.transaction(async (sql) => {
    await lockAccount(sql, user.id);
    const stored = await sql.query(
      `INSERT INTO reset_codes (user_id, digest, expires_at) SELECT $1, $2, $4
       WHERE (SELECT count(*) FROM reset_codes WHERE user_id = $1 AND expires_at > $3) < $5
       RETURNING digest`,
      [user.id, tokens.digest(user.id + code), now(), later(now(), LIFE_MINUTES * MINUTE), MOST_LIVE_CODES],
    );
    return stored.length > 0;
  });
}

async function mailCode(services: Services, email: string): Promise<void> {
  const { db, mailer, tokens } = services;
  const user = await db.prisma.user.findUnique({ where: { email } });
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  if (!user || !(await storeCode(services, user, code))) return;
  const text = [
    `Your Care Binder reset code is ${code}`,
    `Enter it in the app within ${LIFE_MINUTES} minutes. It works once.`,
    'If you did not ask for it, ignore this mail. Your password has not changed.',
  ].join('\n\n');
  try {
    await mailer.send(user, { subject: 'Your Care Binder reset code', text });
  } catch (error) {
    // A code that never arrived must not hold one of the places.
    await db.prisma.resetCode.deleteMany({ where: { userId: user.id, digest: tokens.digest(user.id + code) } });
    throw error;
  }
}

export async function requestReset(services: Services, email: string, address: string): Promise<void> {
  await countAttempt(services, limitsFor('reset', address, email));
  void services.background.run('send a reset code', () => mailCode(services, email));
  await sleep(EVEN_REPLY_MS);
}

/** Each guess uses one try of every live code. */
async function userWithCode({ db, tokens, now }: Services, email: string, code: string): Promise<User | undefined> {
  const user = await db.prisma.user.findUnique({ where: { email } });
  if (!user) return undefined;
  const live = await db.query<{ digest: string }>(
    'UPDATE reset_codes SET tries = tries + 1 WHERE user_id = $1 AND expires_at > $2 AND tries < $3 RETURNING digest',
    [user.id, now(), MOST_TRIES],
  );
  return live.some(({ digest }) => digest === tokens.digest(user.id + code)) ? user : undefined;
}

/** `caller` is the session that this device last had. It ends like the rest, but is not among the "other devices". */
export async function confirmReset(
  services: Services,
  request: ConfirmResetRequest,
  address: string,
  caller?: Session,
): Promise<void> {
  const { email, code, password, eraseOthers } = request;
  await limitFailures(services, limitsFor('resetCode', address, email), async () => {
    const [user] = await Promise.all([userWithCode(services, email, code), sleep(EVEN_REPLY_MS)]);
    if (!user) throw new Refusal('reset_code_invalid');
    const passwordHash = await services.passwords.hash(password);
    await services.db.transaction(async (sql) => {
      if (!(await replacePassword(sql, user, passwordHash))) throw new Refusal('reset_code_invalid');
      await endOtherSessions(sql, user.id, undefined);
      if (eraseOthers) await endOtherSessions(sql, user.id, caller?.id, true);
      await forgetAttempts(services, sql, email);
    });
  });
}
