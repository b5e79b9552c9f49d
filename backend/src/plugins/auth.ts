import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../errors';
import type { Services } from '../services';
import { requireLiveSession } from '../services/sessions';
import type { Session } from '../services/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Present on every route in `SIGNED_IN_ROUTES`. */
    session: Session;
  }
}

/** The session that the request's token names, whether or not it has ended. */
export async function sessionNamedBy({ headers }: FastifyRequest, { tokens }: Services): Promise<Session | undefined> {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  return token ? tokens.read(token) : undefined;
}

/** Guards every route of the scope, before any of a body is read. */
export function requireSession(scope: FastifyInstance, services: Services): void {
  scope.decorateRequest('session');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const session = await sessionNamedBy(request, services);
    if (!session) throw new Refusal('session_expired');
    await requireLiveSession(services, session);
    request.session = session;
  });
}
