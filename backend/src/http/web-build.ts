import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// The health check, and anything with a file name: /openapi.json, /favicon.ico.
const NEVER_A_SCREEN = /^\/health$|\.\w+$/;
const HASHED_FILE_NAME = /[0-9a-f]{32}[^/\\]*$/;

/** Screens and the API share paths such as `/posts/:id`, so a browser's navigation is told by what it accepts. */
function opensScreen({ method, headers, url }: FastifyRequest): boolean {
  const wantsPage =
    method === 'GET' && (headers.accept ?? '').includes('text/html') && !headers.authorization;
  return wantsPage && !NEVER_A_SCREEN.test(url.replace(/\?.*/, ''));
}

export async function serveWebBuild(fastify: FastifyInstance, directory: string): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: directory,
    wildcard: false,
    globIgnore: ['**/*.map'],
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'Cache-Control',
        HASHED_FILE_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  fastify.addHook('onRequest', (request, reply, next) => {
    reply.header('Vary', 'Accept, Origin');
    if (opensScreen(request)) void reply.sendFile('index.html');
    else next();
  });
}
