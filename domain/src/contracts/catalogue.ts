import { z } from 'zod';
import { parsePlate } from '../rules/plate.ts';
import { bodyTypeSchema, EVERY_ROLE, fuelTypeSchema, listOf, text } from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const SPEC_RANGES = {
  year: { min: 1950, max: 2100 },
  displacementCc: { min: 50, max: 20_000 },
  batteryKwh: { min: 0.1, max: 500 },
  seats: { min: 1, max: 60 },
} as const;

/** Takes a plate as people type it and gives it as it is stored. */
export const plateSchema = z
  .string()
  .overwrite((typed) => parsePlate(typed) ?? typed)
  .refine((plate) => parsePlate(plate) !== null, 'Not a Korean plate, such as 123가4567');

const modelSchema = z.object({
  key: z.string(),
  maker: z.string(),
  name: z.string(),
  makerEn: z.string().nullable(),
  nameEn: z.string().nullable(),
  aliases: z.array(z.string()),
  bodyType: bodyTypeSchema,
});
export type Model = z.infer<typeof modelSchema>;

/** What a spec record and an owner's car both say about a car. */
export const carSpecSchema = z.object({
  maker: z.string(),
  model: z.string(),
  /** Null, like the English names, when the catalogue does not list the model. */
  modelKey: z.string().nullable(),
  makerEn: z.string().nullable(),
  modelEn: z.string().nullable(),
  bodyType: bodyTypeSchema,
  trim: z.string().nullable(),
  year: z.int(),
  fuelType: fuelTypeSchema,
  displacementCc: z.int().nullable(),
  batteryKwh: z.number().nullable(),
  transmission: z.string().nullable(),
  seats: z.int().nullable(),
});
export type CarSpec = z.infer<typeof carSpecSchema>;

export const specRecordSchema = carSpecSchema.extend({ plate: z.string() });
export type SpecRecord = z.infer<typeof specRecordSchema>;

function within(number: z.ZodNumber, { min, max }: { min: number; max: number }): z.ZodNumber {
  return number.min(min).max(max);
}

/** A car as an owner or an engineer describes it. */
export const carSpecDraftSchema = z.object({
  maker: text(LIMITS.nameLength).min(1),
  model: text(LIMITS.nameLength).min(1),
  year: within(z.int(), SPEC_RANGES.year),
  fuelType: fuelTypeSchema,
  trim: text(LIMITS.nameLength).nullish(),
  displacementCc: within(z.int(), SPEC_RANGES.displacementCc).nullish(),
  batteryKwh: within(z.number(), SPEC_RANGES.batteryKwh).nullish(),
  transmission: text(LIMITS.nameLength).nullish(),
  seats: within(z.int(), SPEC_RANGES.seats).nullish(),
});
export type CarSpecDraft = z.infer<typeof carSpecDraftSchema>;

export const catalogueRoutes = {
  models: route({
    summary: 'The catalogue of models',
    method: 'GET',
    path: '/models',
    access: EVERY_ROLE,
    response: listOf(modelSchema),
  }),
  lookUp: route({
    summary: 'The spec record for a plate',
    method: 'GET',
    path: '/spec',
    access: ['owner', 'engineer'],
    query: z.object({ plate: plateSchema }),
    response: specRecordSchema,
  }),
};
