import { sales } from '../../backend/src/operator/kinds/sales.ts';
import { serviceItems } from '../../backend/src/operator/kinds/service-items.ts';
import { importRows } from '../import-rows.ts';
import type { SampleContext } from './context.ts';
import { inventSales, NEW_PRICE_MANWON } from './invented-sales.ts';
import { SAMPLE_SERVICES } from './service-guide.ts';

const LARGE_FROM_MANWON = 3_000;

/** Gives every sample model its guide. The catalogue must be loaded first. */
export async function loadServiceItems({ database }: Pick<SampleContext, 'database'>): Promise<void> {
  const rows = Object.entries(NEW_PRICE_MANWON).flatMap(([model, newPrice]) =>
    SAMPLE_SERVICES.map(({ manwon, fuelTypes, ...service }) => {
      const [low, high] = manwon[newPrice < LARGE_FROM_MANWON ? 'small' : 'large'];
      return {
        model,
        ...service,
        fuelTypes: fuelTypes?.join('|'),
        priceLowKrw: low * 10_000,
        priceHighKrw: high * 10_000,
      };
    }),
  );
  await importRows(database, serviceItems, rows);
}

export async function loadSales({ database, now }: Pick<SampleContext, 'database' | 'now'>): Promise<void> {
  await importRows(database, sales, inventSales(now));
}

export async function load(context: SampleContext): Promise<void> {
  await loadServiceItems(context);
  await loadSales(context);
}
