import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// The health check, and any other file: /openapi.json, /favicon.ico.
const NEVER_A_SCREEN = /^\/health$|\.(?!html$)\w+$/;
const HASHED_FILE_NAME = /[0-9a-f]{32}[^/\\]*$/;

const CONTENT_POLICY = {
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:', 'https://*.sentry.io'],
  'frame-src': ["'self'", 'blob:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  // TLS ends at the operator's proxy, and a first try on localhost has none.
  'upgrade-insecure-requests': null,
};

/** Screens and the API share paths such as `/posts/:id`, so a browser's navigation is told by what it accepts. */
function opensScreen({ method, headers, url }: FastifyRequest): boolean {
  const wantsPage =
    method === 'GET' && (headers.accept ?? '').includes('text/html') && !headers.authorization;
  return wantsPage && !NEVER_A_SCREEN.test(url.replace(/\?.*/, ''));
}

export async function serveWebBuild(fastify: FastifyInstance, directory: string): Promise<void> {
  await fastify.register(helmet, { global: false, contentSecurityPolicy: { directives: CONTENT_POLICY } });
  await fastify.register(fastifyStatic, {
    root: directory,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{map,br}'],
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'Cache-Control',
        HASHED_FILE_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  fastify.addHook('onRequest', (request, reply, next) => {
    reply.header('Vary', 'Accept, Origin, Accept-Encoding');
    if (opensScreen(request)) {
      reply.helmet();
      void reply.sendFile('index.html');
    } else next();
  });
}
