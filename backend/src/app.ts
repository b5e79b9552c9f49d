import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { requireSession } from './plugins/auth';
import { answerError, registerErrors } from './plugins/errors';
import { registerGate } from './plugins/gate';
import { registerHeaders } from './plugins/headers';
import { registerOpenApi } from './plugins/openApi';
import { registerWebApp } from './plugins/webApp';
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from './routes';
import type { Services } from './services';
import { MINUTE } from './utils/time';

/** The whole HTTP app, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Fastify's own lines would hold whole addresses.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.config.TRUST_PROXY ?? false,
    bodyLimit: 64 * 1024,
    // A large file on a poor signal may take long, so long as it keeps moving.
    requestTimeout: 60 * MINUTE,
    connectionTimeout: 2 * MINUTE,
    // A record may hold a field of any name. Bodies are never merged into other objects.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');

  registerErrors(app);
  registerHeaders(app, services.config);
  registerGate(app, services.config);
  await registerOpenApi(app);
  await app.register(compress, {
    global: false,
    // Brotli's default is meant for files built ahead of time, and would take seconds on a first sync.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
  });

  for (const routes of OPEN_ROUTES) await app.register(routes, { services });
  await app.register(async (signedIn) => {
    requireSession(signedIn, services);
    for (const routes of SIGNED_IN_ROUTES) await signedIn.register(routes, { services });
  });
  await app.register(registerWebApp, { folder: services.config.WEB_DIR });
  return app;
}
