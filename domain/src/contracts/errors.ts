import { z } from 'zod';
import { authErrors } from './auth.ts';
import { photoErrors } from './photos.ts';
import { vehicleErrors } from './vehicles.ts';
import { logErrors } from './log.ts';
import { questionErrors } from './questions.ts';
import { quoteErrors } from './quotes.ts';
import { lookupReportErrors } from './lookup-reports.ts';
import { bookingErrors } from './bookings.ts';
import { communityErrors } from './community.ts';

/** Every error code with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  ...authErrors,
  ...photoErrors,
  ...vehicleErrors,
  ...logErrors,
  ...questionErrors,
  ...quoteErrors,
  ...lookupReportErrors,
  ...bookingErrors,
  ...communityErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** The cause for each refused field, by its path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
