import type { Dated } from '@chageun/domain/rules/dated';
import { holdsDate, periodOf, stepPeriod, type Period, type PeriodUnit } from '@chageun/domain/rules/periods';
import { useMemo } from 'react';
import type { PeriodChoice } from '../../stores/logView';
import { useToday } from '../log/useToday';

export interface PeriodControl {
  period: Period;
  today: string;
  /** The log's first day, or today. */
  earliest: string;
  /** Today, or later for an entry made in a zone that is ahead. */
  latest: string;
  /** Opens another screen on the same period. */
  link: { unit: PeriodUnit; date: string };
  show: (unit: PeriodUnit, date?: string) => void;
  step: (steps: number) => void;
}

/** `lists` are sorted oldest first. */
export function usePeriod(
  { unit, date }: PeriodChoice,
  onChange: (choice: PeriodChoice) => void,
  ...lists: (readonly Dated[])[]
): PeriodControl {
  const today = useToday();
  const shownDay = date ?? today;
  const period = useMemo(() => periodOf(unit, shownDay), [unit, shownDay]);
  const ends = lists
    .flatMap((list) => [list[0]?.date ?? today, list.at(-1)?.date ?? today])
    .concat(today)
    .sort();
  const show = (nextUnit: PeriodUnit, day = shownDay): void =>
    onChange({ unit: nextUnit, date: day === today ? null : day });
  return {
    period,
    today,
    earliest: ends[0] ?? today,
    latest: ends.at(-1) ?? today,
    link: { unit, date: shownDay },
    show,
    step: (steps) => {
      const next = stepPeriod(period, steps);
      show(unit, holdsDate(next, today) ? today : next.end);
    },
  };
}
