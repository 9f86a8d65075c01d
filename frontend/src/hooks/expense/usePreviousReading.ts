import { type Reading, readingOn } from '@chageun/domain/rules/odometer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { readGrouped } from '../../forms/typedNumber';
import { formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/format';

interface PreviousReading {
  previous: Reading | undefined;
  /** How far the typed reading is past it, in words. A slipped digit stands out there. */
  driven: string | undefined;
}

export function usePreviousReading(
  timeline: readonly Reading[],
  entryId: string | undefined,
  date: string,
  typedKm: string,
): PreviousReading {
  const { t } = useTranslation();
  const previous = useMemo(() => {
    const own = timeline.findIndex(({ id }) => id === entryId);
    return timeline[own]?.date === date
      ? timeline[own - 1]
      : readingOn(
          timeline.filter(({ id }) => id !== entryId),
          date,
        );
  }, [timeline, entryId, date]);
  const km = readGrouped(typedKm) ?? 0;
  if (!previous || km <= previous.km) return { previous, driven: undefined };
  const style = previous.date.startsWith(date.slice(0, 4)) ? 'day' : 'full';
  return {
    previous,
    driven: t('expense.driven', {
      distance: formatKm(km - previous.km),
      date: formatDate(previous.date, style),
    }),
  };
}
