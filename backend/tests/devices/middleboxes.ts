import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/** Answers every call in the server's place. */
export function wifiPortal(status, type, page) {
  return listen((request, response) =>
    request.resume().on('end', () => response.writeHead(status, { 'content-type': type }).end(page)),
  );
}

/** Refuses large bodies as nginx does, with a page of its own, and passes on the rest. */
export async function proxyWithBodyLimit(serverUrl, limit) {
  const proxy = { url: '', refusals: 0 };
  proxy.url = await listen(async (request, response) => {
    const body = await buffer(request);
    if (body.length > limit) {
      proxy.refusals += 1;
      return response.writeHead(413, { 'content-type': 'text/html' }).end('<h1>413 Request Entity Too Large</h1>');
    }
    forward(serverUrl + request.url, { method: request.method, headers: request.headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    ).end(body);
  });
  return proxy;
}
