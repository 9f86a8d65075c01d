import type { Expense } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { DueStatus } from '@chageun/domain/rules/due';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceMarks } from '../../hooks/maintenance/useServiceMarks';
import { doneWords } from '../../utils/dueWords';
import { dotted, formatWon } from '../../utils/format';
import { Button, Card, IconButton, ListRow, Text } from '../kit';

interface DoneServicesProps {
  vehicle: Vehicle;
  status: DueStatus;
  expenses: readonly Expense[];
  onAddLastDone: () => void;
}

export function DoneServices({
  vehicle,
  status: { item, done },
  expenses,
  onAddLastDone,
}: DoneServicesProps): ReactElement {
  const { t } = useTranslation();
  const { remove } = useServiceMarks(vehicle);
  return (
    <Card style={{ gap: 0, paddingVertical: 8 }}>
      {done.length === 0 && (
        <Text colour="muted" align="center" style={{ paddingVertical: 8 }}>
          {t('maintenance.item.noHistory')}
        </Text>
      )}
      {done.map(({ expenseId, ...when }) => {
        const expense = expenses.find(({ id }) => id === expenseId);
        return expense ? (
          <ListRow
            key={expense.id}
            flush
            chevron
            icon={expense.receiptImageUrl ? 'receipt-text-check-outline' : 'notebook-outline'}
            title={doneWords(when)}
            detail={dotted(expense.merchant, formatWon(expense.amountKrw))}
            onPress={() =>
              router.push({ pathname: '/expense', params: { vehicleId: vehicle.id, id: expense.id } })
            }
          />
        ) : (
          <ListRow
            key="mark"
            flush
            icon="calendar-check-outline"
            title={doneWords(when)}
            detail={t('maintenance.item.remembered')}
            trailing={
              <IconButton
                icon="trash-can-outline"
                colour="muted"
                label={t('maintenance.mark.remove')}
                onPress={() => remove({ ...when, key: item.key })}
              />
            }
          />
        );
      })}
      <Button
        small
        kind="text"
        icon="calendar-plus"
        label={t('maintenance.mark.add')}
        onPress={onAddLastDone}
      />
    </Card>
  );
}
