import type { User } from '@chageun/domain/contracts/auth';
import { readablePhone, type IdentifierKind } from '@chageun/domain/rules/identifier';

/** The person's e-mail address or mobile number as they would write it. With no kind, whichever they have. */
export function shownIdentifier(
  { email, phone }: User,
  kind: IdentifierKind = email ? 'email' : 'phone',
): string | null {
  return kind === 'email' ? email : phone && readablePhone(phone);
}
