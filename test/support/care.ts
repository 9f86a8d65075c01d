import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import type { CsvRow } from '../../dev/import-rows.ts';
import type { Person } from '../../dev/people.ts';
import { addExpense } from './log.ts';

/** Five sales with a median of 17 million won and 60,000 km. */
export function fiveSales(model: string, soldOn: string): CsvRow[] {
  return [15, 16, 17, 18, 20].map((millions, index) => ({
    id: `${model}-${index}`,
    model,
    year: 2021,
    km: 80_000 - index * 10_000,
    soldOn,
    priceKrw: millions * 1e6,
  }));
}

export function daysAgo(days: number): string {
  return seoulDate(new Date(Date.now() - days * 86_400_000));
}

/** Logs one expense for the service items with these keys. */
export async function addService(
  owner: Person,
  car: Vehicle,
  keys: string[],
  fields: Partial<Parameters<typeof addExpense>[1]>,
) {
  const { items } = await owner.call(maintenanceRoutes.serviceItems, { query: { model: car.model } });
  const serviceItemIds = items.filter(({ key }) => keys.includes(key)).map(({ id }) => id);
  return addExpense(owner, { vehicleId: car.id, category: 'maintenance', serviceItemIds, ...fields });
}
