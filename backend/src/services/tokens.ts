import { createHmac } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

export interface Session {
  id: string;
  userId: string;
}

export interface Tokens {
  sign(session: Session): Promise<string>;
  /** Proves only that this server signed it. Whether the session is live is for the database to say. */
  read(token: string): Promise<Session | undefined>;
  /** A stand-in for a value that must be recognised but not stored. */
  digest(value: string): string;
}

const MOST_REMEMBERED = 10_000;

export function createTokens(secret: string): Tokens {
  const key = Buffer.from(secret);
  // A key of its own, so that no digest can double as a signature.
  const digestKey = createHmac('sha256', key).update('digests').digest();
  // Verifying queues for the threads that bcrypt uses, so a burst of sign-ins would slow every sync.
  const verified = new Map<string, Session>();

  return {
    sign: ({ id, userId }) =>
      new SignJWT().setProtectedHeader({ alg: 'HS256' }).setSubject(userId).setJti(id).sign(key),
    async read(token) {
      if (verified.has(token)) return verified.get(token);
      const result = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
      if (!result?.payload.jti || !result.payload.sub) return undefined;
      const session = { id: result.payload.jti, userId: result.payload.sub };
      if (verified.size >= MOST_REMEMBERED) verified.clear();
      verified.set(token, session);
      return session;
    },
    digest: (value) => createHmac('sha256', digestKey).update(value).digest('base64url'),
  };
}
