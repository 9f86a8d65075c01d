import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@chageun/domain/contracts/errors';

interface Details extends ErrorOptions {
  fields?: ErrorBody['fields'];
  retryAfterSeconds?: number;
}

/** A refusal that the caller is meant to see. The code decides the HTTP status. */
export class ApiError extends Error {
  readonly fields: Details['fields'];
  readonly retryAfterSeconds: Details['retryAfterSeconds'];

  constructor(
    readonly code: ErrorCode,
    message: string,
    details: Details = {},
  ) {
    super(message, details);
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** The one answer for "missing" and "not yours". */
export function notFound(what: string): ApiError {
  return new ApiError('not_found', `No such ${what}`);
}
