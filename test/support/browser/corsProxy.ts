import { request as sendRequest } from 'node:http';

import { type LocalServer, startLocalServer } from '../localServer';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-expose-headers': '*',
  'access-control-max-age': '600',
};

/**
 * Lets the preview call the API. The server sends no CORS headers, because a phone needs none.
 * Without `targetUrl`, every request fails as it does when the server is down.
 */
export function startCorsProxy(targetUrl?: string): Promise<LocalServer> {
  return startLocalServer((request, response) => {
    if (!targetUrl) return void response.destroy();
    if (request.method === 'OPTIONS') return void response.writeHead(204, CORS_HEADERS).end();

    const { method, headers, url: path } = request;
    const upstream = sendRequest(targetUrl, { method, headers, path, agent: false }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, { ...reply.headers, ...CORS_HEADERS });
      reply.on('error', () => response.destroy()).pipe(response);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
}
