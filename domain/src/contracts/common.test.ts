import { describe, expect, it } from 'vitest';
import { idSchema } from './common.ts';

describe('an id', () => {
  it.each([
    ['00000000-0000-0000-0000-000000000001', '00000000-0000-0000-0000-000000000001'],
    ['3247D68B-7C21-4217-9A39-42DD40BD422C', '3247d68b-7c21-4217-9a39-42dd40bd422c'],
  ])('takes %s', (sent, stored) => {
    expect(idSchema.parse(sent)).toBe(stored);
  });

  it.each(['', 'expense-1', '3247d68b-7c21-4217-9a39-42dd40bd422g'])('refuses "%s"', (sent) => {
    expect(idSchema.safeParse(sent).success).toBe(false);
  });
});
