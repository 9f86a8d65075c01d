import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

export type IdentifierKind = 'email' | 'phone';

/** An e-mail address in lower case, or a mobile number in E.164. */
export interface Identifier {
  kind: IdentifierKind;
  value: string;
}

const emailSchema = z.email().max(254);

// Contacts apps wrap a copied number in invisible direction marks.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Gives every spelling of one address or number the same value. A number with no country is Korean. */
export function parseIdentifier(typed: string): Identifier | null {
  const plain = typed.normalize('NFKC').replace(INVISIBLE, '').trim();
  if (plain.includes('@')) {
    const email = emailSchema.safeParse(plain.toLowerCase());
    return email.success ? { kind: 'email', value: email.data } : null;
  }
  const phone = parsePhoneNumberFromString(plain, { defaultCountry: 'KR', extract: false });
  return phone?.isValid() ? { kind: 'phone', value: phone.number } : null;
}

/** A stored number as people write it: `010-1234-5678`, or with its country when it is not Korean. */
export function readablePhone(value: string): string {
  const phone = parsePhoneNumberFromString(value);
  if (!phone) return value;
  return phone.country === 'KR' ? phone.formatNational() : phone.formatInternational();
}
