import type { LoggerService } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { redact, redactError } from './redact.ts';

const FRAMEWORK_CHATTER = [
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'NestApplication',
];

/** Writes one JSON line per event to standard output, and hands errors on to crash reporting. */
export class JsonLogger implements LoggerService {
  private readonly output = pino({
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  });

  constructor(private readonly reportCrash: (error: Error) => void) {}

  log(message: unknown, context?: string): void {
    if (context && FRAMEWORK_CHATTER.includes(context)) return;
    this.output.info({ context }, redact(String(message)));
  }

  warn(message: unknown, context?: string): void {
    this.output.warn({ context }, redact(String(message)));
  }

  error(failure: unknown): void {
    const error = redactError(failure);
    this.output.error(error);
    this.reportCrash(error);
  }

  flush(): Promise<unknown> {
    return new Promise((resolve) => this.output.flush(resolve));
  }

  /** Names the route's pattern, never its address: paths and queries hold plates and positions. */
  logRequestsOf(fastify: FastifyInstance): void {
    fastify.addHook('onResponse', (request, reply, next) => {
      this.output.info({
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      });
      next();
    });
  }
}
