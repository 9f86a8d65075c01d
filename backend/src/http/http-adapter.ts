import { LIMITS } from '@chageun/domain/contracts/limits';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../common/settings.ts';
import { sendError } from './error.filter.ts';
import { serveWebBuild } from './web-build.ts';

const SMALLEST_COMPRESSED_BYTES = 16 * 1024;
// Long enough for the largest photo on a weak mobile signal.
const REQUEST_TIMEOUT_MS = 120_000;

const CONTENT_POLICY = {
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:', 'https://*.sentry.io'],
  'frame-src': ["'self'", 'blob:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  // TLS ends at the operator's proxy, and a first try on localhost has none.
  'upgrade-insecure-requests': null,
};

/** Fastify, with everything that applies to all routes. */
export async function createHttpAdapter(settings: Settings): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    // While draining, answer what still arrives on open connections.
    return503OnClosing: false,
    frameworkErrors: (error: unknown, _: unknown, reply: unknown) => sendError(error, reply as FastifyReply),
    multipart: false,
    skipMiddie: true,
  });
  adapter.enableCors({
    origin: settings.webOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Date', 'Retry-After'],
    maxAge: 7_200,
  });

  const fastify = adapter.getInstance<FastifyInstance>();
  await fastify.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await fastify.register(compress, {
    encodings: ['gzip'],
    threshold: SMALLEST_COMPRESSED_BYTES,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await fastify.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10 } });
  acceptJson(fastify);
  if (settings.webDirectory) await serveWebBuild(fastify, settings.webDirectory);
  return adapter;
}

/** Many clients name JSON on a DELETE that has no body, which Fastify's own parser refuses. */
function acceptJson(fastify: FastifyInstance): void {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parse(request, body, done);
  });
}
