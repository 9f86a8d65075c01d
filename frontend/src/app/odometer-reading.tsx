import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CarGate, EntryGate } from '../components/expense/EntryGate';
import { OdometerForm } from '../components/expense/OdometerForm';
import { useEntryScreen } from '../hooks/expense/useEntryScreen';

export default function OdometerReadingScreen(): ReactElement {
  const { t } = useTranslation();
  const screen = useEntryScreen();
  const { entryId, leave } = screen;
  const title = t(entryId ? 'expense.reading.edit' : 'expense.reading.add');
  return (
    <CarGate title={title} screen={screen}>
      {(vehicle) => (
        <EntryGate
          key={entryId}
          title={title}
          vehicle={vehicle}
          entryId={entryId}
          among={(log) => log.readings}
        >
          {(entry) => <OdometerForm title={title} vehicle={vehicle} entry={entry} onDone={leave} />}
        </EntryGate>
      )}
    </CarGate>
  );
}
