import type { ExpenseCategory } from '@chageun/domain/contracts/log';
import type { Breakdown } from '@chageun/domain/rules/spending';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodControl } from '../../hooks/spending/usePeriod';
import { intervalTick } from '../../utils/periodWords';
import { Card, Divider } from '../kit';
import { CategoryShares } from './CategoryShares';
import { PeriodHeading } from './PeriodHeading';
import { SpendingChart } from './SpendingChart';

interface SpendingSummaryProps {
  control: PeriodControl;
  breakdown: Breakdown;
  onOpenCategory: (category: ExpenseCategory) => void;
  /** Only the total, which leaves room for search results above the keyboard. */
  brief?: boolean;
  /** Stands at the foot of the card. */
  children: ReactNode;
}

export function SpendingSummary({
  control,
  breakdown,
  onOpenCategory,
  brief,
  children,
}: SpendingSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card size="summary" style={{ paddingVertical: 12 }}>
      <PeriodHeading control={control} breakdown={breakdown} />
      {!brief && (
        <>
          <SpendingChart
            label={t('spending.chart')}
            intervals={breakdown.intervals}
            tickOf={intervalTick}
            latest={control.latest}
            onOpen={control.show}
          />
          {breakdown.categories.length > 0 && (
            <CategoryShares shares={breakdown.categories} onOpen={onOpenCategory} />
          )}
          <Divider />
          {children}
        </>
      )}
    </Card>
  );
}
