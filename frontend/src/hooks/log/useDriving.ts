import type { FuelType } from '@chageun/domain/contracts/common';
import type { Expense } from '@chageun/domain/contracts/log';
import { efficiencyHistory, type EfficiencyHistory } from '@chageun/domain/rules/efficiency';
import { energiesOf } from '@chageun/domain/rules/expense';
import { withoutSlips, type Reading } from '@chageun/domain/rules/odometer';
import { useMemo } from 'react';

interface Driving {
  /** The car's main energy, and a hybrid's charging once it has been plugged in. */
  histories: [EfficiencyHistory, ...EfficiencyHistory[]];
  soundTimeline: Reading[];
}

/** Goes through the whole log once when it changes, so that any period's figures are then a quick look-up. */
export function useDriving(
  fuelType: FuelType,
  expenses: readonly Expense[],
  timeline: readonly Reading[],
): Driving {
  return useMemo(() => {
    const [main, ...others] = energiesOf(fuelType);
    const further = others
      .map((energy) => efficiencyHistory(expenses, energy, timeline))
      .filter(({ fills }) => fills.length > 0);
    return {
      histories: [efficiencyHistory(expenses, main, timeline), ...further],
      soundTimeline: withoutSlips(timeline),
    };
  }, [fuelType, expenses, timeline]);
}
