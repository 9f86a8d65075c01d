import { LIMITS } from '@chageun/domain/contracts/limits';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Settings } from '../common/settings.ts';
import { sendError } from './error.filter.ts';
import { serveWebBuild } from './web-build.ts';

const SMALLEST_COMPRESSED_BYTES = 16 * 1024;
const SMALLEST_STREAMED_BYTES = 64 * 1024;
// Long enough for the largest photo on a weak mobile signal.
const REQUEST_TIMEOUT_MS = 120_000;

// All that an answer needs when it is not a page. A phone that polls pays for every byte of them.
const DATA_HEADERS = new Map([
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['X-Content-Type-Options', 'nosniff'],
  ['Cache-Control', 'no-store'],
]);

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
  if (settings.webOrigins.length > 0) {
    adapter.enableCors({
      origin: settings.webOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Date', 'Retry-After'],
      maxAge: 7_200,
    });
  }

  const fastify = adapter.getInstance<FastifyInstance>();
  await fastify.register(compress, {
    encodings: ['gzip'],
    threshold: SMALLEST_COMPRESSED_BYTES,
    syncThreshold: SMALLEST_STREAMED_BYTES,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await fastify.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10 } });
  acceptJson(fastify);
  if (settings.webDirectory) await serveWebBuild(fastify, settings.webDirectory);
  fastify.addHook('onRequest', (_, reply, next) => {
    reply.raw.setHeaders(DATA_HEADERS);
    next();
  });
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
