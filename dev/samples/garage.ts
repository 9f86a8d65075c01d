import { join } from 'node:path';
import { catalogueRoutes } from '@chageun/domain/contracts/catalogue';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import dayjs from 'dayjs';
import { importFile } from '../../backend/src/operator/importer.ts';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { specs } from '../../backend/src/operator/kinds/specs.ts';
import type { SampleContext } from './context.ts';

/** Invented plates that are in no sample garage. */
export const SAMPLE_PLATES = [
  { plate: '12가3456', about: 'Kia Sorento, hybrid' },
  { plate: '234나5678', about: 'Kia Carnival, diesel' },
  { plate: '34다7890', about: 'Hyundai Sonata, LPG' },
  { plate: '56라1234', about: 'Kia Ray, petrol' },
  { plate: '67마2345', about: 'Kia EV6, electric' },
];

const OWNED = [
  { plate: '123가4567', startOdometerKm: 24_800 },
  { plate: '45버8912', startOdometerKm: 5_200 },
];
const MONTHS_OWNED = 18;

export async function load({
  database,
  now,
  owner,
}: Pick<SampleContext, 'database' | 'now' | 'owner'>): Promise<void> {
  await importFile(database, models, join(import.meta.dirname, 'files/models.csv'));
  await importFile(database, specs, join(import.meta.dirname, 'files/specs.csv'));
  const startOdometerDate = dayjs(now).subtract(MONTHS_OWNED, 'month').format('YYYY-MM-DD');
  for (const { plate, startOdometerKm } of OWNED) {
    const spec = await owner.call(catalogueRoutes.lookUp, { query: { plate } });
    await owner.call(vehicleRoutes.create, {
      body: { ...spec, specSource: 'lookup', startOdometerKm, startOdometerDate },
    });
  }
}
