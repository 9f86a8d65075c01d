import Big from 'big.js';
import type { FuelType } from '../contracts/common.ts';
import { expenseCategorySchema, type Expense, type ExpenseCategory } from '../contracts/log.ts';

export type EnergyCategory = 'fuel' | 'charging';

export function isEnergy(category: ExpenseCategory): category is EnergyCategory {
  return category === 'fuel' || category === 'charging';
}

/** What a car runs on, the main one first. */
export function energiesOf(fuelType: FuelType): [EnergyCategory, ...EnergyCategory[]] {
  if (fuelType === 'electric') return ['charging'];
  return fuelType === 'hybrid' ? ['fuel', 'charging'] : ['fuel'];
}

export function categoriesFor(fuelType: FuelType): ExpenseCategory[] {
  const energies = energiesOf(fuelType);
  return expenseCategorySchema.options.filter(
    (category) => !isEnergy(category) || energies.includes(category),
  );
}

/** Won per litre or kWh, to one decimal. */
export function unitPrice(amountKrw: number, quantity: number): number {
  return Big(amountKrw).div(quantity).round(1).toNumber();
}

/** "Full tank" starts as it was last chosen for the car. */
export function lastFullTankChoice(expenses: readonly Expense[]): boolean {
  let latest: Expense | undefined;
  for (const expense of expenses) {
    if (expense.category === 'fuel' && expense.createdAt >= (latest?.createdAt ?? '')) latest = expense;
  }
  return latest?.fullTank ?? true;
}

/** Letter case, spaces and full-width forms make no difference to a search. */
export function searchable(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Past merchants that hold what was typed, latest first. With nothing typed, those of the category. */
export function suggestMerchants(
  oldestFirst: readonly Expense[],
  category: ExpenseCategory,
  typed: string,
  most = 4,
): string[] {
  const wanted = searchable(typed);
  const newestFirst = [...oldestFirst].reverse();
  const ofCategory = newestFirst.filter((expense) => expense.category === category);
  const names = new Set(
    (wanted ? ofCategory.concat(newestFirst) : ofCategory).map(({ merchant }) => merchant ?? ''),
  );
  return [...names]
    .filter((name) => name && name !== typed.trim() && searchable(name).includes(wanted))
    .slice(0, most);
}
