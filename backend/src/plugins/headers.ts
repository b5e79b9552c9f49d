import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';

const SELF = "'self'";
const ON_DEVICE = [SELF, 'blob:', 'data:'];

export async function registerHeaders(app: FastifyInstance, { PUBLIC_URL }: Config): Promise<void> {
  await app.register(helmet, {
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
  // Only the browser app's own files say otherwise.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    done();
  });
}
