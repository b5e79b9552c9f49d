import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../errors';

/** The folders where the build puts files that are named after their content. */
const HASHED = /^\/?(_expo|assets)[\\/]/;

/** A missing script must be a 404: an old tab would otherwise run, and cache, the page in its place. */
function isAppPath({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  const wantsPage = !headers.accept?.includes('application/json');
  return (method === 'GET' || method === 'HEAD') && wantsPage && !HASHED.test(path) && !/\.\w+$/.test(path);
}

/** Serves the browser build, and its page for every path of the app's own. */
export async function registerWebApp(app: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  const isBuilt = (): boolean => existsSync(join(folder, 'index.html'));
  if (!isBuilt()) app.log.warn(`There is no browser app in ${folder}, so only the API is served`);
  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      const isHashed = HASHED.test(relative(folder, path));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler(async (request, reply) => {
    if (!isAppPath(request) || !isBuilt()) throw new Refusal('not_found');
    return reply.code(200).sendFile('index.html');
  });
}
