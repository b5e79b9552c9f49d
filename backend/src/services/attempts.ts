import type { Services } from '.';
import type { Sql } from '../db/database';
import { Refusal } from '../errors';
import { isLoopback, networkOf } from '../utils/addresses';
import { later, MINUTE } from '../utils/time';

const WINDOW = 15 * MINUTE;

/**
 * How often one source may try something in a quarter of an hour. No limit is on an email alone, so nobody elsewhere
 * can lock its owner out.
 */
export interface Limit {
  /** The email that is being tried, if the limit is for one. */
  email?: string;
  source: string;
  most: number;
}

const MOST = { signIn: 10, reset: 10, resetCode: 5, signUp: 30, anyEmail: 100 } as const;

/** The limits on a call that needs no session. */
export function limitsFor(
  action: 'signIn' | 'reset' | 'resetCode' | 'signUp',
  address: string,
  email?: string,
): Limit[] {
  const source = `${action} ${networkOf(address)}`;
  const forEmail = email ? [{ email, source, most: MOST[action] }] : [];
  // Whoever is on the server's own machine may make as many accounts as they like.
  const forAddress =
    isLoopback(address) && action === 'signUp' ? [] : [{ source, most: MOST[email ? 'anyEmail' : action] }];
  return [...forEmail, ...forAddress];
}

/** The limit on proving the password from within a session. */
export function limitsForSession(sessionId: string, email: string): Limit[] {
  return [{ email, source: sessionId, most: MOST.signIn }];
}

function keyOf({ tokens }: Services, { email = '', source }: Limit): string[] {
  return [tokens.digest(email), tokens.digest(source)];
}

/** Counts one try against each limit, or refuses. */
export async function countAttempt(services: Services, limits: Limit[]): Promise<void> {
  const now = services.now();
  for (const limit of limits) {
    const counted = await services.db.query(
      `INSERT INTO attempts AS held (subject, source, count, resets_at) VALUES ($1, $2, 1, $4)
       ON CONFLICT (subject, source) DO UPDATE SET
         count = CASE WHEN held.resets_at <= $3 THEN 1 ELSE held.count + 1 END,
         resets_at = CASE WHEN held.resets_at <= $3 THEN $4 ELSE held.resets_at END
       WHERE held.resets_at <= $3 OR held.count < $5
       RETURNING count`,
      [...keyOf(services, limit), now, later(now, WINDOW), limit.most],
    );
    if (counted.length === 0) throw new Refusal('too_many_tries');
  }
}

/**
 * Runs a guess that counts only if it throws. It is counted first and given back after, so that guesses sent at once
 * cannot outrun the limit.
 */
export function limitFailures<Result>(
  services: Services,
  limits: Limit[],
  guess: () => Promise<Result>,
): Promise<Result> {
  // In turn, so that many right passwords at once are not taken for as many wrong ones.
  return services.inTurn(`guess ${limits[0]?.source}`, async () => {
    await countAttempt(services, limits);
    const result = await guess();
    for (const limit of limits)
      await services.db.query(
        'UPDATE attempts SET count = count - 1 WHERE subject = $1 AND source = $2 AND count > 0',
        keyOf(services, limit),
      );
    return result;
  });
}

export async function forgetAttempts({ tokens }: Services, sql: Sql, email: string): Promise<void> {
  await sql.query('DELETE FROM attempts WHERE subject = $1', [tokens.digest(email)]);
}
