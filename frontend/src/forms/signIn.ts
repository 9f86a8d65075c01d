import { codeSchema, displayNameSchema } from '@chageun/domain/contracts/auth';
import { parseIdentifier } from '@chageun/domain/rules/identifier';
import { z } from 'zod';

export interface IdentifierValues {
  identifier: string;
}

export function identifierForm(smsOffered: boolean): z.ZodType<IdentifierValues, IdentifierValues> {
  return z.object({
    identifier: z
      .string()
      .refine((typed) => parseIdentifier(typed) !== null, smsOffered ? 'auth.badIdentifier' : 'auth.badEmail')
      .refine(
        (typed) => smsOffered || parseIdentifier(typed)?.kind !== 'phone',
        'auth.errors.sms_not_offered',
      ),
  });
}

export function isWholeCode(typed: string): boolean {
  return codeSchema.safeParse(typed).success;
}

export const codeForm = z.object({ code: z.string().refine(isWholeCode, 'auth.badCode') });

export const displayNameForm = z.object({ displayName: displayNameSchema });
