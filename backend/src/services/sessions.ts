import { randomUUID } from 'node:crypto';

import type { Services } from '.';
import type { Sql } from '../db/database';
import { lookUp } from '../db/lookUp';
import { Refusal } from '../errors';
import { DAY, later } from '../utils/time';
import type { Session } from './tokens';

const IDLE_LIMIT = 90 * DAY;

/** Refuses if the password has changed since it was checked, so that a sign-in cannot slip past a reset. */
export async function startSession(
  { db, tokens, now }: Services,
  user: { id: string; passwordHash: string },
): Promise<string> {
  const [session] = await db.query<Session>(
    `INSERT INTO sessions (id, user_id, last_used_at)
     SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE
     RETURNING id, user_id AS "userId"`,
    [randomUUID(), now(), user.id, user.passwordHash],
  );
  if (!session) throw new Refusal('wrong_credentials');
  return tokens.sign(session);
}

/** Why an account cannot be found. Only a remembered deletion may wipe a device: the server may have been restored. */
export async function missingAccount({ db }: Services, userId: string): Promise<Refusal> {
  const deleted = await db.prisma.deletedUser.findUnique({ where: { id: userId } });
  return new Refusal(deleted ? 'account_deleted' : 'session_expired');
}

const findSession = lookUp<{ lastUsedAt: Date; endedAs: 'session_expired' | 'device_erased' | null }>(`
  SELECT place::int, last_used_at AS "lastUsedAt", ended_as AS "endedAs"
  FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS asked (id, user_id, place),
    LATERAL (SELECT * FROM sessions WHERE id = asked.id LIMIT 1) session
  WHERE session.user_id = asked.user_id`);

export async function requireLiveSession(services: Services, { id, userId }: Session): Promise<void> {
  const { db, now, background } = services;
  const row = await findSession(db, [id, userId]);
  if (!row) throw await missingAccount(services, userId);
  if (row.endedAs) throw new Refusal(row.endedAs);
  if (later(row.lastUsedAt, IDLE_LIMIT) <= now()) throw new Refusal('session_expired');
  // Renewing once a day keeps a write off every other call.
  if (later(row.lastUsedAt, DAY) <= now())
    await background.run('renew a session', () =>
      db.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [id, now()]),
    );
}

export async function endSession({ db }: Services, { id }: Session): Promise<void> {
  await db.prisma.session.deleteMany({ where: { id } });
}

/** Erasing reaches sessions that had already ended, since their devices still hold the binder. It is never undone. */
export async function endOtherSessions(
  sql: Sql,
  userId: string,
  keptId: string | undefined,
  erase = false,
): Promise<void> {
  await sql.query(
    `UPDATE sessions SET ended_as = $3
     WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND ended_as IS DISTINCT FROM 'device_erased'`,
    [userId, keptId ?? null, erase ? 'device_erased' : 'session_expired'],
  );
}
