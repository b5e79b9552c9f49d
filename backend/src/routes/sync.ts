import { createGunzip } from 'node:zlib';

import { syncReply, syncRequest } from '@care-binder/core/api';
import { LIMITS } from '@care-binder/core/records';

import { sync } from '../services/sync';
import type { Routes } from './routes';

/** Below this, compressing a reply costs more than sending it. */
const WORTH_COMPRESSING = 1400;
/** Each piece is a trip to another thread, and zlib's own are 16 KB. */
const INFLATED_PIECE = 256 * 1024;

export const syncRoutes: Routes = async (app, { services }) => {
  app.post(
    '/sync',
    {
      schema: { summary: 'Send changes and receive newer records', body: syncRequest, response: { 200: syncReply } },
      // The limit applies after inflating.
      bodyLimit: LIMITS.syncBytes,
      decompress: {
        requestEncodings: ['gzip'],
        zlib: { createGunzip: () => createGunzip({ chunkSize: INFLATED_PIECE }) },
      },
      // The service checks each change alone, so that one bad record cannot hold back the rest.
      validatorCompiler: () => () => true,
    },
    async ({ session, body }, reply) => {
      const json = await sync(services, session.userId, body);
      reply.type('application/json');
      // It is JSON already, so Fastify passes it through.
      if (json.length < WORTH_COMPRESSING) return reply.send(json as never);
      reply.compress(json);
      return reply;
    },
  );
};
