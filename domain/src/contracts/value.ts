import { z } from 'zod';
import { idParamsSchema, idSchema, instantSchema } from './common.ts';
import { route } from './route.ts';

const matchingSaleSchema = z.object({ km: z.int(), priceKrw: z.int() });
export type MatchingSale = z.infer<typeof matchingSaleSchema>;

/** With too few sales, the prices, `medianKm` and `adjustmentPercent` are null. */
const valueEstimateSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  lowKrw: z.int().nullable(),
  midKrw: z.int().nullable(),
  highKrw: z.int().nullable(),
  sampleCount: z.int(),
  mileageKm: z.int(),
  medianKm: z.int().nullable(),
  /** What mileage added to the prices; negative when it lowered them. */
  adjustmentPercent: z.number().nullable(),
  /** The matching sales to plot, thinned evenly when there are many. */
  sales: z.array(matchingSaleSchema),
  computedAt: instantSchema,
});
export type ValueEstimate = z.infer<typeof valueEstimateSchema>;

export const valueRoutes = {
  get: route({
    summary: "A car's value estimate, cached for 7 days",
    method: 'GET',
    path: '/vehicles/:id/value',
    access: ['owner'],
    params: idParamsSchema,
    response: valueEstimateSchema,
  }),
  refresh: route({
    summary: "Recompute a car's value estimate",
    method: 'POST',
    path: '/vehicles/:id/value/refresh',
    access: ['owner'],
    params: idParamsSchema,
    response: valueEstimateSchema,
  }),
};
