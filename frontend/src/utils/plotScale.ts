import { currentLocale } from '../i18n';
import { formatNumber } from './format';

export interface PlotScale {
  ticks: number[];
  /** Where a value is drawn. */
  at: (value: number) => number;
}

const MOST_STEPS = 4;

/** An axis from `start` to `end`, with round ticks that take in every value. */
export function roundScale(
  values: readonly number[],
  start: number,
  end: number,
  smallestStep: number,
): PlotScale {
  const least = Math.min(...values);
  const most = Math.max(...values);
  const roughStep = Math.max(smallestStep, (most - least) / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor(least / step);
  const steps = Math.max(1, Math.ceil(most / step) - first);
  return {
    ticks: Array.from({ length: steps + 1 }, (_, index) => (first + index) * step),
    at: (value) => start + ((end - start) * (value / step - first)) / steps,
  };
}

const TICK_UNITS = {
  ko: [
    [100_000_000, '억'],
    [10_000, '만'],
  ],
  en: [
    [1_000_000, 'M'],
    [1_000, 'k'],
  ],
} as const;

/** `1,500만`, `15M`, `40k`. */
export function tickLabel(value: number): string {
  const [size, unit] = TICK_UNITS[currentLocale()].find(([least]) => value >= least) ?? [1, ''];
  return formatNumber(value / size, 2) + unit;
}
