import type { ChangePasswordRequest, SessionReply, SignInRequest, SignUpRequest } from '@care-binder/core/api';

import type { Services } from '.';
import type { Sql } from '../db/database';
import { codesOf, Refusal } from '../errors';
import type { User } from '../generated/client';
import { countAttempt, forgetAttempts, limitFailures, limitsFor, limitsForSession } from './attempts';
import { removeLooseFiles } from './files';
import { endOtherSessions, missingAccount, startSession } from './sessions';
import type { Session } from './tokens';

const UNIQUE_VIOLATION = 'P2002';

export async function requireUser(services: Services, userId: string): Promise<User> {
  const user = await services.db.prisma.user.findUnique({ where: { id: userId } });
  if (!user) throw await missingAccount(services, userId);
  return user;
}

async function sessionFor(services: Services, user: User): Promise<SessionReply> {
  const { id, email, disclaimerAcceptedAt, createdAt } = user;
  return {
    token: await startSession(services, user),
    user: { id, email, disclaimerAcceptedAt: disclaimerAcceptedAt.toISOString(), createdAt: createdAt.toISOString() },
  };
}

/** Asks neither SIGNUP nor the limits, so commands can use it. The email must be in its normal form. */
export async function createUser({ db, passwords, now }: Services, request: SignUpRequest): Promise<User> {
  const createdAt = now();
  // A phone's wrong clock must not block a sign-up, and the disclaimer cannot have been accepted later than this.
  const acceptedAt = Math.max(0, Math.min(Date.parse(request.disclaimerAcceptedAt), createdAt.getTime()));
  const passwordHash = await passwords.hash(request.password);
  try {
    return await db.prisma.user.create({
      data: { email: request.email, passwordHash, disclaimerAcceptedAt: new Date(acceptedAt), createdAt },
    });
  } catch (error) {
    throw codesOf(error).includes(UNIQUE_VIOLATION) ? new Refusal('email_taken') : error;
  }
}

export async function signUp(services: Services, request: SignUpRequest, address: string): Promise<SessionReply> {
  const { SIGNUP } = services.config;
  await countAttempt(services, limitsFor('signUp', address));
  if (SIGNUP !== 'open' && !SIGNUP.includes(request.email)) throw new Refusal('signup_closed');
  return sessionFor(services, await createUser(services, request));
}

export function signIn(services: Services, { email, password }: SignInRequest, address: string): Promise<SessionReply> {
  return limitFailures(services, limitsFor('signIn', address, email), async () => {
    const user = await services.db.prisma.user.findUnique({ where: { email } });
    if (!(await services.passwords.matches(password, user?.passwordHash)) || !user)
      throw new Refusal('wrong_credentials');
    return sessionFor(services, user);
  });
}

/** Someone holding an unlocked phone has a session, but not the password. */
async function provePassword(services: Services, session: Session, password: string): Promise<User> {
  const user = await requireUser(services, session.userId);
  await limitFailures(services, limitsForSession(session.id, user.email), async () => {
    if (!(await services.passwords.matches(password, user.passwordHash))) throw new Refusal('wrong_password');
  });
  return user;
}

/** Sets a password and voids every reset code. False if the password has changed since `user` was read. */
export async function replacePassword(sql: Sql, user: User, passwordHash: string): Promise<boolean> {
  const changed = await sql.query(
    'UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2 RETURNING id',
    [user.id, user.passwordHash, passwordHash],
  );
  await sql.query('DELETE FROM reset_codes WHERE user_id = $1', [user.id]);
  return changed.length > 0;
}

export async function changePassword(
  services: Services,
  session: Session,
  request: ChangePasswordRequest,
): Promise<void> {
  const user = await provePassword(services, session, request.current);
  const passwordHash = await services.passwords.hash(request.password);
  await services.db.transaction(async (sql) => {
    if (!(await replacePassword(sql, user, passwordHash))) throw new Refusal('wrong_password');
    await endOtherSessions(sql, user.id, session.id, request.eraseOthers);
  });
}

export async function deleteAccount(services: Services, session: Session, password: string): Promise<void> {
  const { id, email } = await provePassword(services, session, password);
  await services.db.transaction(async (sql) => {
    await sql.query('DELETE FROM users WHERE id = $1', [id]);
    await sql.query('INSERT INTO deleted_users (id) VALUES ($1) ON CONFLICT DO NOTHING', [id]);
    await forgetAttempts(services, sql, email);
  });
  // The account is gone either way, and the jobs finish whatever fails here.
  await services.background.run("remove a deleted account's files", () => removeLooseFiles(services, id));
  await services.background.run("remove a deleted account's mail", () => services.mailer.forget(id));
}
