import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLogExport } from '../../hooks/log/useLogExport';
import { useLogTab, type LogTabView } from '../../hooks/log/useLogTab';
import { NO_FILTER } from '../../stores/logView';
import { EFFICIENCY_UNIT, efficiencyWords } from '../../utils/efficiencyWords';
import { formatKm, formatWon } from '../../utils/format';
import { intervalTitle } from '../../utils/periodWords';
import { Button, EmptyState, ErrorState, Skeleton, StatRow, Text, type Action, type Stat } from '../kit';
import { WaitingReceipts } from '../scan/WaitingReceipts';
import { SpendingSummary } from '../spending/SpendingSummary';
import { AddEntryButton } from './AddEntryButton';
import { EntryList } from './EntryList';
import { LogFilters } from './LogSearch';

interface PartProps {
  vehicle: Vehicle;
  log: LogTabView;
}

function BlankLog({ vehicle }: Pick<PartProps, 'vehicle'>): ReactElement {
  const { t } = useTranslation();
  const sold = vehicle.status === 'sold';
  const scan: Action = {
    label: t('log.add.scan'),
    icon: 'line-scan',
    onPress: () => router.push({ pathname: '/scan', params: { vehicleId: vehicle.id } }),
  };
  return (
    <View className="pt-24">
      <EmptyState
        icon="receipt-text-outline"
        message={t(sold ? 'log.empty.soldLog' : 'log.empty.log')}
        action={sold ? undefined : scan}
      />
    </View>
  );
}

function Overview({ vehicle, log }: PartProps): ReactElement {
  const { t } = useTranslation();
  if (log.status === 'loading') return <Skeleton heights={[400, 44, 60, 60]} />;
  if (log.status === 'failed') return <ErrorState failure={log.error} onRetry={log.retry} />;
  if (log.blank) return <BlankLog vehicle={vehicle} />;

  const { energy, efficiency, km, wonPerKm } = log.driving;
  const stat = (label: string, value: string | null): Stat => ({
    label,
    value: value ?? t('spending.driving.unknown'),
    muted: value === null,
    onPress: log.openDriving,
  });
  const efficiencyLabel = t(`spending.driving.efficiency.${energy}`);
  const stats = [
    stat(
      efficiency.kmPerUnit === null ? `${efficiencyLabel} (${EFFICIENCY_UNIT[energy]})` : efficiencyLabel,
      efficiencyWords(efficiency, energy),
    ),
    stat(t('spending.driving.distance'), km === null ? null : formatKm(km)),
    stat(t('spending.driving.perKm'), wonPerKm === null ? null : formatWon(wonPerKm)),
  ];
  return (
    <SpendingSummary
      control={log.control}
      breakdown={log.breakdown}
      brief={Boolean(log.filter?.search)}
      onOpenCategory={log.openCategory}
    >
      <StatRow stats={stats} />
      {efficiency.kmPerUnit === null && efficiency.gap !== 'noFills' && (
        <Text variant="caption" colour="muted" align="center">
          {t(`spending.driving.gap.${energy}.${efficiency.gap}`)}
        </Text>
      )}
    </SpendingSummary>
  );
}

function Ending({ vehicle, log: { earlier, control } }: PartProps): ReactElement {
  const { t } = useTranslation();
  const { exportLog, exporting } = useLogExport();
  return (
    <>
      {earlier && (
        <Button
          small
          kind="tonal"
          icon="history"
          label={t('log.earlier', { period: intervalTitle(earlier) })}
          onPress={() => control.show(earlier.unit, earlier.end)}
        />
      )}
      <Button
        small
        kind="text"
        icon="tray-arrow-down"
        label={t('log.export.action')}
        busy={exporting}
        onPress={() => void exportLog([vehicle])}
      />
    </>
  );
}

export function LogTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const log = useLogTab(vehicle);
  const hasEntries = log.status === 'ready' && !log.blank;
  const noMatch = (
    <EmptyState
      icon="magnify"
      message={t('log.empty.search')}
      action={{ label: t('log.empty.clearSearch'), onPress: () => log.setFilter(NO_FILTER) }}
    />
  );
  return (
    // It reaches up to the tab bar, so that a pinned day band sits against it.
    <View className="-mt-2 flex-1">
      {log.filter && <LogFilters vehicle={vehicle} filter={log.filter} onChange={log.setFilter} />}
      <EntryList
        rows={log.rows}
        subject={[log.control.period, log.filter]}
        remarkOn={log.remarkOn}
        empty={hasEntries ? (log.filtering ? noMatch : undefined) : null}
        footer={hasEntries && !log.filtering && <Ending vehicle={vehicle} log={log} />}
      >
        <WaitingReceipts vehicle={vehicle} />
        <Overview vehicle={vehicle} log={log} />
      </EntryList>
      {vehicle.status === 'active' && <AddEntryButton vehicleId={vehicle.id} />}
    </View>
  );
}
