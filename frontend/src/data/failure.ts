import type { ErrorCode } from '@chageun/domain/contracts/errors';

export type FailureCode = ErrorCode | 'network' | 'timeout' | 'cancelled';

export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** Null when no answer came. */
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(code);
  }

  /** Whether the same request may succeed later. */
  get temporary(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function failedWith(error: unknown, code: FailureCode): boolean {
  return error instanceof RequestFailure && error.code === code;
}
