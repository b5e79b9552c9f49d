import { isIP } from 'node:net';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { isExposed, type Config } from '../config';
import { Refusal } from '../errors';

const FORWARDING_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip'];

function isLocalName(hostname: string): boolean {
  return /(^|\.)localhost$/i.test(hostname) || isIP(hostname.replace(/^\[|\]$/g, '')) !== 0;
}

/**
 * A server set up for one machine has open sign-up and sees one address. Reached through a proxy, or by a web page
 * that points its own name at this machine, it would be open to strangers without anyone having decided so.
 */
export function registerGate(app: FastifyInstance, config: Config): void {
  const isPrivate = !isExposed(config);

  function refusalOf({ headers, hostname }: FastifyRequest): Refusal | undefined {
    if (FORWARDING_HEADERS.some((name) => name in headers)) return new Refusal('proxy_not_trusted');
    return isPrivate && !isLocalName(hostname) ? new Refusal('host_not_allowed') : undefined;
  }

  if (!config.TRUST_PROXY) app.addHook('onRequest', (request, _reply, done) => done(refusalOf(request)));
}
