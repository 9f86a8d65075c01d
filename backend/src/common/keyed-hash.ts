import { createHmac } from 'node:crypto';

/** For values with too few possibilities to survive a plain hash: codes, phone numbers, addresses. */
export function keyedHash(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
