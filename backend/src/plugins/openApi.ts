import { refusalReply } from '@care-binder/core/api';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { VERSION } from '../release';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Care Binder', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...route }) {
      const response = { ...(schema?.response as object | undefined), default: refusalReply };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
