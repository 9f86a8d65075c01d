import { isExpense } from '@chageun/domain/contracts/log';
import { totalKrw } from '@chageun/domain/rules/spending';
import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { formatWon } from '../../utils/format';
import type { LogDay, LogRow } from '../../utils/logRows';
import { dayTitle } from '../../utils/periodWords';
import { useLocale } from '../../i18n';
import { DayBand } from '../kit';

export const SpendingDayBand = memo(function SpendingDayBand({ day }: { day: LogDay }): ReactElement {
  useLocale();
  const spent = totalKrw(day.entries.filter(isExpense));
  return <DayBand title={dayTitle(day.date)} badge={spent > 0 ? formatWon(spent) : undefined} />;
});

/** Takes the index of the row at the top edge, or -1 while the cards above the rows are in view. */
export type PinBand = (topRow: number) => void;

/**
 * Holds the band of the day in view at the top of the list. FlashList's own sticky headers cover a tall list
 * header until the first scroll, and warn in browsers.
 */
export function PinnedDayBand({
  rows,
  ref,
}: {
  rows: readonly LogRow[];
  ref: Ref<PinBand>;
}): ReactElement | null {
  const [topRow, setTopRow] = useState(-1);
  useImperativeHandle(ref, () => setTopRow, []);
  const row = rows[topRow];
  if (!row || row.type === 'otherDates') return null;
  return (
    <View aria-hidden testID="pinned-day" className="pointer-events-none absolute inset-x-0 top-0">
      <SpendingDayBand day={row.day} />
    </View>
  );
}
