import type { LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryScreen } from '../../hooks/expense/useEntryScreen';
import { useCarLog } from '../../hooks/log/useCarLog';
import { EmptyState, ErrorState, Loaded, Screen, Skeleton } from '../kit';

const FORM_SKELETON = [60, 124, 52, 52];

interface CarGateProps {
  title: string;
  screen: EntryScreen;
  children: (vehicle: Vehicle) => ReactNode;
}

/** Holds a form back until its car is known. */
export function CarGate({ title, screen: { cars, vehicle }, children }: CarGateProps): ReactNode {
  if (vehicle) return children(vehicle);
  return (
    <Screen title={title}>
      <Loaded query={cars} skeleton={FORM_SKELETON}>
        {() => (cars.isFetching ? <Skeleton heights={FORM_SKELETON} /> : <Gone />)}
      </Loaded>
    </Screen>
  );
}

interface EntryGateProps<Entry> {
  title: string;
  vehicle: Vehicle;
  entryId: string | undefined;
  among: (log: ReturnType<typeof useCarLog>) => readonly Entry[];
  children: (entry: Entry | undefined) => ReactNode;
}

/** Holds an edit back until its entry is known. A new entry needs no log, so it works offline from the start. */
export function EntryGate<Entry extends LogEntry>({
  title,
  vehicle,
  entryId,
  among,
  children,
}: EntryGateProps<Entry>): ReactNode {
  const log = useCarLog(vehicle);
  const current = among(log).find(({ id }) => id === entryId);
  // The form stays if a sync deletes its entry while someone is typing.
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);
  if (entryId === undefined || lastSeen) return children(lastSeen);
  return (
    <Screen title={title}>
      {log.status === 'loading' && <Skeleton heights={FORM_SKELETON} />}
      {log.status === 'failed' && <ErrorState failure={log.error} onRetry={log.retry} />}
      {log.status === 'ready' && <Gone />}
    </Screen>
  );
}

function Gone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-question-outline"
      message={t('expense.gone.message')}
      action={{ label: t('expense.gone.action'), onPress: () => router.dismissTo('/garage') }}
    />
  );
}
