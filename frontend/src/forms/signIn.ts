import { codeSchema, displayNameSchema } from '@chageun/domain/contracts/auth';
import { parseIdentifier, type IdentifierKind } from '@chageun/domain/rules/identifier';
import { z } from 'zod';

export interface IdentifierValues {
  identifier: string;
}

export type AcceptedIdentifier = IdentifierKind | 'either';

export function identifierForm(accepted: AcceptedIdentifier): z.ZodType<IdentifierValues, IdentifierValues> {
  return z.object({
    identifier: z.string().refine((typed) => {
      const kind = parseIdentifier(typed)?.kind;
      return accepted === 'either' ? kind !== undefined : kind === accepted;
    }, `auth.${accepted}.refused`),
  });
}

export function isWholeCode(typed: string): boolean {
  return codeSchema.safeParse(typed).success;
}

export const codeForm = z.object({ code: z.string().refine(isWholeCode, 'auth.badCode') });

export const displayNameForm = z.object({ displayName: displayNameSchema });
