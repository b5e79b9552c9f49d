import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Config } from '../config';

const SELF = "'self'";
const ON_DEVICE = [SELF, 'blob:', 'data:'];

export function registerHeaders(app: FastifyInstance, { PUBLIC_URL }: Config): void {
  // Built once. Fastify's plugin for it parses these settings again on every request.
  const addSecurityHeaders = helmet({
    // No other host appears here, so the browser itself keeps the app from calling one.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite, and the decoders for scans and HEIC, are WebAssembly in workers.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // react-native-web and the printed pages write their styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: ON_DEVICE,
        fontSrc: ON_DEVICE,
        connectSrc: ON_DEVICE,
        frameSrc: [SELF, 'blob:'],
        frameAncestors: [SELF],
        formAction: [SELF],
        baseUri: [SELF],
        objectSrc: ["'none'"],
      },
    },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Only the browser app's own files say otherwise.
    reply.raw.setHeader('cache-control', 'no-store');
    addSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });
}
