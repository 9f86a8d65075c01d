import { z } from 'zod';
import { calendarDateSchema, idParamsSchema, idSchema, listOf, text } from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const USUAL_RADIUS_KM = 10;
export const WIDEST_RADIUS_KM = 100;
export const NEAREST_SHOPS = 50;

/** A kind of work that shops are filtered by. */
export const tradeSchema = z.enum([
  'oil',
  'brakes',
  'ev',
  'tyres',
  'alignment',
  'battery',
  'climate',
  'engine',
  'transmission',
  'body',
  'inspection',
]);
export type Trade = z.infer<typeof tradeSchema>;

const positionSchema = z.object({ lat: z.number(), lng: z.number() });
export type Position = z.infer<typeof positionSchema>;

const districtSchema = z.object({ name: z.string(), nameEn: z.string().nullable(), shopCount: z.int() });
export type District = z.infer<typeof districtSchema>;

export const shopSchema = positionSchema.extend({
  id: idSchema,
  name: z.string(),
  district: z.string(),
  districtEn: z.string().nullable(),
  address: z.string(),
  phone: z.string(),
  /** In the operator's words. */
  services: z.array(z.string()),
  certified: z.boolean(),
  rating: z.number().nullable(),
  /** In Seoul time: `mon-fri 09:00-18:00|sat 09:00-13:00`. */
  hours: z.string(),
  /** From today on. */
  closedDates: z.array(calendarDateSchema),
});
export type Shop = z.infer<typeof shopSchema>;

const foundShopSchema = shopSchema.extend({ distanceKm: z.number().nullable() });
export type FoundShop = z.infer<typeof foundShopSchema>;

const foundShopsSchema = listOf(foundShopSchema).extend({
  /** What the typed district can mean. With more than one, `items` is empty until one is chosen. */
  districts: z.array(districtSchema),
});
export type FoundShops = z.infer<typeof foundShopsSchema>;

function queryNumber(min: number, max: number): z.ZodOptional<z.ZodType<number | undefined>> {
  const figure = z.coerce.number().min(min).max(max).optional();
  // Coercion alone would read `?lat=` as the equator.
  return z.preprocess((sent) => (sent === '' ? undefined : sent), figure).optional();
}

const shopSearchSchema = z
  .object({
    lat: queryNumber(-90, 90),
    lng: queryNumber(-180, 180),
    radiusKm: queryNumber(1, WIDEST_RADIUS_KM),
    district: text(LIMITS.nameLength).optional(),
    /** Separated by commas. A shop must do them all. */
    trades: z
      .string()
      .transform((list) => list.split(',').filter(Boolean))
      .pipe(z.array(tradeSchema))
      .optional(),
  })
  .refine(
    ({ lat, lng, district }) => district || (lat !== undefined && lng !== undefined),
    'Send lat and lng, or a district',
  );
export type ShopSearch = z.infer<typeof shopSearchSchema>;

export const shopRoutes = {
  find: route({
    summary: 'Certified shops: all those of a district, or the nearest within a radius',
    method: 'GET',
    path: '/shops',
    access: ['owner'],
    query: shopSearchSchema,
    response: foundShopsSchema,
  }),
  districts: route({
    summary: 'Suggest districts that have certified shops',
    method: 'GET',
    path: '/districts',
    access: ['owner'],
    query: z.object({ typed: text(LIMITS.nameLength).default('') }),
    response: listOf(districtSchema),
  }),
  get: route({
    summary: 'One shop',
    method: 'GET',
    path: '/shops/:id',
    access: ['owner', 'shop'],
    params: idParamsSchema,
    response: shopSchema,
  }),
};
