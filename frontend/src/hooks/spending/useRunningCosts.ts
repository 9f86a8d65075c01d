import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { during, type DateSpan } from '@chageun/domain/rules/dated';
import {
  efficiencyDuring,
  LIFETIME,
  unitPriceDuring,
  type EfficiencyHistory,
  type Stretch,
} from '@chageun/domain/rules/efficiency';
import type { EnergyCategory } from '@chageun/domain/rules/expense';
import { distanceDriven } from '@chageun/domain/rules/odometer';
import { periodsUpTo, type Period } from '@chageun/domain/rules/periods';
import { totalKrw, wonPer } from '@chageun/domain/rules/spending';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { efficiencyWords, formatEfficiency } from '../../utils/efficiencyWords';
import { formatKm, formatWon } from '../../utils/format';
import { useCarLog } from '../log/useCarLog';
import { useDriving } from '../log/useDriving';
import { usePeriod, type PeriodControl } from './usePeriod';
import { useSpendingLink } from './useSpendingLink';

/** A figure over any span of days, and the words for it. */
interface Measure {
  title: string;
  energy?: EnergyCategory;
  decimals: number;
  valueOver: (span: DateSpan) => number | null;
  words: (value: number, span: DateSpan) => string;
  /** What is missing when there is no figure, and otherwise how to read it. */
  noteOn: (span: DateSpan, known: boolean) => string | null;
  stretches?: readonly Stretch[];
}

export interface RunningCost extends Pick<Measure, 'title' | 'energy' | 'decimals'> {
  figure: string | null;
  lifetime: string | null;
  note: string | null;
  trend: { period: Period; value: number | null }[];
  /** Newest first. */
  stretches: Stretch[];
}

const TREND_LENGTH = 6;

function figureOver({ valueOver, words }: Measure, span: DateSpan): string | null {
  const value = valueOver(span);
  return value === null ? null : words(value, span);
}

export function useRunningCosts(vehicle: Vehicle): { control: PeriodControl; costs: RunningCost[] } {
  const { t } = useTranslation();
  const { choice, choose } = useSpendingLink();
  const { expenses, readings, timeline } = useCarLog(vehicle);
  const { histories, soundTimeline } = useDriving(vehicle.fuelType, expenses, timeline);
  const control = usePeriod(choice, choose, expenses, readings);

  const measures = useMemo(() => {
    const efficiency = (history: EfficiencyHistory): Measure => ({
      title: t(`spending.driving.efficiency.${history.energy}`),
      energy: history.energy,
      decimals: 1,
      stretches: history.stretches,
      valueOver: (span) => efficiencyDuring(history, span).kmPerUnit,
      words: (value, span) =>
        efficiencyWords(efficiencyDuring(history, span), history.energy) ??
        formatEfficiency(value, history.energy),
      noteOn: (span) => {
        const found = efficiencyDuring(history, span);
        if (found.kmPerUnit === null) return t(`spending.driving.gap.${history.energy}.${found.gap}`);
        return found.estimated ? t('spending.driving.estimate') : null;
      },
    });
    const price = (history: EfficiencyHistory): Measure => ({
      title: t(`spending.driving.unitPrice.${history.energy}`),
      energy: history.energy,
      decimals: 0,
      valueOver: (span) => unitPriceDuring(history, span),
      words: formatWon,
      noteOn: (_, known) => (known ? null : t(`spending.driving.noUnitPrice.${history.energy}`)),
    });
    const distance: Measure = {
      title: t('spending.driving.distance'),
      decimals: 0,
      valueOver: (span) => distanceDriven(soundTimeline, span),
      words: formatKm,
      noteOn: (_, known) => t(known ? 'spending.driving.distanceHint' : 'spending.driving.noDistance'),
    };
    const costPerKm: Measure = {
      title: t('spending.driving.perKm'),
      decimals: 0,
      valueOver: (span) => wonPer(totalKrw(during(expenses, span)), distance.valueOver(span)),
      words: formatWon,
      noteOn: (_, known) => (known ? null : t('spending.driving.noDistance')),
    };
    return [...histories.map(efficiency), distance, costPerKm, ...histories.map(price)].map((measure) => ({
      ...measure,
      lifetime: figureOver(measure, LIFETIME),
    }));
  }, [t, expenses, histories, soundTimeline]);

  const { period } = control;
  const costs = measures.map((measure): RunningCost => {
    const figure = figureOver(measure, period);
    return {
      ...measure,
      figure,
      note: measure.noteOn(period, figure !== null),
      trend: periodsUpTo(period, TREND_LENGTH).map((past) => ({
        period: past,
        value: measure.valueOver(past),
      })),
      stretches: during(measure.stretches ?? [], period).reverse(),
    };
  });
  return { control, costs };
}
