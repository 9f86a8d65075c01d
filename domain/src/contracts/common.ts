import { z } from 'zod';
import { LIMITS } from './limits.ts';

export const EVERY_ROLE = ['owner', 'engineer', 'shop'] as const;
export const roleSchema = z.enum(EVERY_ROLE);
export type Role = z.infer<typeof roleSchema>;

export const localeSchema = z.enum(['ko', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const fuelTypeSchema = z.enum(['gasoline', 'diesel', 'lpg', 'hybrid', 'electric']);
export type FuelType = z.infer<typeof fuelTypeSchema>;

export const bodyTypeSchema = z.enum(['sedan', 'hatchback', 'suv', 'van']);
export type BodyType = z.infer<typeof bodyTypeSchema>;

/** Any UUID that PostgreSQL stores. Callers make their own ids, and not every maker sets the version bits. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

// ISO 8601 allows the year 0000, which PostgreSQL refuses.
const PLAUSIBLE_YEAR = /^(19|2\d)/;

/** A day with no time or zone: `2027-01-07`. */
export const calendarDateSchema = z.iso.date().regex(PLAUSIBLE_YEAR);
export const instantSchema = z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR);

export const amountKrwSchema = z.int().min(1).max(LIMITS.amountKrw);
export const odometerKmSchema = z.int().min(0).max(LIMITS.odometerKm);

/** Where the API serves a photo, relative to its own address. */
export const photoUrlSchema = z.string().regex(/^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const photoUrlsSchema = z.array(photoUrlSchema).max(LIMITS.photosPerRecord);

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Text that a person typed. Add `.min(1)` where it is required. */
export function text(maxLength: number = LIMITS.textLength): z.ZodString {
  return z
    .string()
    .overwrite((typed) => typed.replace(UNSTORABLE, '').normalize('NFC').trim())
    .max(maxLength);
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** A page of a long list. Send `nextCursor` back as `cursor` for the next one. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(300).optional() });
