import type { RefusalCode } from '@care-binder/core/api';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { faultOf, Refusal } from '../errors';

/** Any other code is a 400. */
const STATUS: Partial<Record<RefusalCode, number>> = {
  session_expired: 401,
  account_deleted: 401,
  device_erased: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  signup_closed: 403,
  subscription_required: 403,
  billing_by_operator: 403,
  file_limit: 403,
  proxy_not_trusted: 403,
  host_not_allowed: 403,
  not_found: 404,
  document_missing: 404,
  email_taken: 409,
  cursor_unknown: 409,
  too_large: 413,
  file_too_large: 413,
  file_type: 415,
  file_mismatch: 422,
  too_many_tries: 429,
  assistant_limit: 429,
  internal: 500,
  assistant_unavailable: 502,
  unavailable: 503,
  storage_full: 507,
};

const MOST_FIELDS = 20;

function refusalOf(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MOST_FIELDS)
      .map(({ instancePath, message = '' }) => [instancePath.slice(1).replaceAll('/', '.') || 'body', message]);
    return new Refusal('invalid', Object.fromEntries(fields.reverse()) as Record<string, string>);
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal('not_found');
  return new Refusal(error.statusCode && error.statusCode < 500 ? 'invalid' : faultOf(error));
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = refusalOf(error);
  const status = STATUS[code] ?? 400;
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url, code }, 'A call failed');
  // Hanging up on a sender in mid-body would hide the refusal from it, so the rest is read and dropped.
  request.raw.unpipe().resume();
  void reply
    .removeHeader('connection')
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify({ code, message, fields }));
}

export function registerErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  if (app.log.level !== 'debug') return;
  app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
    log.debug({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
  });
}
