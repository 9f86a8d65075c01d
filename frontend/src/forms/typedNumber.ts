import { groupDigits, readWholeNumber } from '@chageun/domain/rules/typed-number';
import { z } from 'zod';

type Read = (typed: string) => number | null;

/** The field put the commas there, and an edit in the middle leaves them out of place for a while. */
export function readGrouped(typed: string): number | null {
  return readWholeNumber(groupDigits(typed));
}

/** A number typed as text, held to the contract's own rule. `message` is the key of what to say otherwise. */
export function typedNumber(read: Read, rule: z.ZodType<number>, message: string): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const checked = rule.safeParse(read(typed));
    if (checked.success) return checked.data;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

export function orBlank(number: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(number.nullable());
}
