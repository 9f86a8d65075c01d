import { LIMITS } from '@chageun/domain/contracts/limits';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError, notFound } from '../common/api-error.ts';
import { isForeignKeyViolation, sqlStateOf } from '../database/errors.ts';

const MEGABYTE = 1024 * 1024;
// Lost connections, deadlocks, exhausted resources and a server that is stopping.
const PASSING_SQL_STATES = /^(08|40|53|57)/;
// node-postgres and TypeORM give these no code of their own.
const LOST_CONNECTION =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|trying to connect|not queryable|already released/;

const log = new Logger('Http');

/** Gives every failure the one error shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}

export function sendError(error: unknown, reply: FastifyReply): void {
  const answer = toApiError(error);
  logFailure(error, answer);
  if (answer.retryAfterSeconds) reply.header('Retry-After', answer.retryAfterSeconds);
  void reply
    .status(answer.status)
    .type('application/json')
    .header('Cache-Control', 'no-store')
    .send(answer.body);
}

/** Errors become crash reports. A busy spell or a race fails many requests alike, so it only warns. */
function logFailure(error: unknown, answer: ApiError): void {
  const isOurs = answer.status >= 500;
  if (isOurs && !answer.retryAfterSeconds) log.error(error);
  else if (isOurs || isForeignKeyViolation(error))
    log.warn(String(answer.cause instanceof Error ? answer.cause : error));
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = frameworkStatusOf(error);
  if (status === 404) return notFound('route');
  if (status === 413) {
    return new ApiError(
      'too_large',
      `A JSON body is at most ${LIMITS.jsonBytes / MEGABYTE} MB, and a photo ${LIMITS.photoBytes / MEGABYTE} MB`,
    );
  }
  if (status && status < 500 && error instanceof Error) return new ApiError('invalid_request', error.message);
  // What the request named was deleted between its check and its write.
  if (isForeignKeyViolation(error)) return notFound('record');
  if (isPassing(error)) {
    return new ApiError('unavailable', 'The service is briefly unavailable. Try again', {
      retryAfterSeconds: 1,
    });
  }
  return new ApiError('internal', 'Something went wrong on the server');
}

function frameworkStatusOf(error: unknown): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : undefined;
}

function isPassing(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isPassing);
  return (
    PASSING_SQL_STATES.test(sqlStateOf(error) ?? '') ||
    (error instanceof Error && LOST_CONNECTION.test(error.message))
  );
}
