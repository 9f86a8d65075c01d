import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CarGate, EntryGate } from '../components/expense/EntryGate';
import { ExpenseForm } from '../components/expense/ExpenseForm';
import { useEntryScreen } from '../hooks/expense/useEntryScreen';

export default function ExpenseScreen(): ReactElement {
  const { t } = useTranslation();
  const screen = useEntryScreen();
  const { entryId, link, leave } = screen;
  const title = t(entryId ? 'expense.title.edit' : 'expense.title.add');
  return (
    <CarGate title={title} screen={screen}>
      {(vehicle) => (
        <EntryGate
          key={entryId}
          title={title}
          vehicle={vehicle}
          entryId={entryId}
          among={(log) => log.expenses}
        >
          {(expense) => (
            <ExpenseForm title={title} vehicle={vehicle} expense={expense} link={link} onDone={leave} />
          )}
        </EntryGate>
      )}
    </CarGate>
  );
}
