import type { FuelType } from '../contracts/common.ts';
import type { ServiceItem } from '../contracts/maintenance.ts';
import { compareText } from './dated.ts';

/** All that decides which service items a car has. */
export interface ServicedCar {
  modelKey: string | null;
  /** Left out, the items of every fuel type apply. */
  fuelType?: FuelType;
}

const USUAL_KM_A_MONTH = 1_250;

function usualMonthsApart({ intervalKm, intervalMonths }: ServiceItem): number {
  return Math.min((intervalKm ?? Infinity) / USUAL_KM_A_MONTH, intervalMonths ?? Number.MAX_VALUE);
}

/** The items that apply to a car, the most frequent first. */
export function guideFor({ modelKey, fuelType }: ServicedCar, items: readonly ServiceItem[]): ServiceItem[] {
  return items
    .filter(({ model }) => model === modelKey)
    .filter(({ fuelTypes }) => !fuelType || fuelTypes.length === 0 || fuelTypes.includes(fuelType))
    .sort((a, b) => usualMonthsApart(a) - usualMonthsApart(b) || compareText(a.key, b.key));
}
