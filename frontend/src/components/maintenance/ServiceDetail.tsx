import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServiceSchedule, type ServiceSchedule } from '../../hooks/maintenance/useServiceSchedule';
import { useLocale } from '../../i18n';
import { carAddress } from '../../utils/carLinks';
import { formatDate } from '../../utils/dates';
import { doneWords, gapWords, nextWords } from '../../utils/dueWords';
import { formatKm, formatWonRange } from '../../utils/format';
import { goBack } from '../../utils/navigation';
import { Button, Card, DetailRow, EmptyState, Loaded, Notice, ScrollBody, SectionTitle, Text } from '../kit';
import { DoneServices } from './DoneServices';
import { LastDoneSheet } from './LastDoneSheet';
import { findShopFor, logService } from './serviceLinks';
import { ServiceStanding } from './ServiceStanding';

interface ServiceDetailProps {
  vehicle: Vehicle;
  itemKey: string;
}

export function ServiceDetail(props: ServiceDetailProps): ReactElement {
  return (
    <Loaded inset query={useServiceSchedule(props.vehicle)}>
      {(schedule) => <LoadedDetail {...props} schedule={schedule} />}
    </Loaded>
  );
}

function LoadedDetail({
  vehicle,
  itemKey,
  schedule,
}: ServiceDetailProps & { schedule: ServiceSchedule }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [marking, setMarking] = useState(false);
  const status = schedule.statuses.find(({ item }) => item.key === itemKey);
  if (!status) {
    const seeAll = {
      label: t('maintenance.item.seeAll'),
      onPress: () => goBack(carAddress(vehicle.id, 'maintenance')),
    };
    return <EmptyState icon="wrench-outline" message={t('maintenance.item.gone')} action={seeAll} />;
  }

  const {
    item,
    state,
    from,
    done: [last],
  } = status;
  const footer = vehicle.status === 'active' && (
    <View className="flex-row gap-2">
      <Button
        kind="tonal"
        label={t('maintenance.item.findShop')}
        onPress={() => findShopFor(vehicle.id, [item])}
      />
      <Button
        fill
        icon="plus"
        label={t('maintenance.item.log')}
        onPress={() => logService(vehicle.id, item)}
      />
    </View>
  );
  return (
    <ScrollBody footer={footer}>
      <Card size="summary">
        <ServiceStanding status={status} />
        <View className="gap-1.5">
          <DetailRow
            label={t('maintenance.item.lastDone')}
            value={last ? doneWords(last) : t('maintenance.state.noRecord')}
          />
          <DetailRow strong label={t('maintenance.item.nextDue')} value={nextWords(status)} />
        </View>
        {state === 'overdue' && (
          <Notice
            tone="error"
            icon="clock-alert-outline"
            message={t('maintenance.item.overdueBy', { past: gapWords(status) })}
          />
        )}
        {state === 'noRecord' && (
          <Notice
            tone="chosen"
            message={t('maintenance.item.fromStart', { km: formatKm(from.km), date: formatDate(from.date) })}
          />
        )}
      </Card>

      <SectionTitle title={t('maintenance.item.price')} />
      <Card>
        <View>
          <Text variant="title">{formatWonRange(item.priceLowKrw, item.priceHighKrw)}</Text>
          <Text variant="small" colour="muted">
            {t('maintenance.item.priceHint')}
          </Text>
        </View>
        {vehicle.status === 'active' && (
          <Button
            small
            kind="outline"
            icon="file-search-outline"
            label={t('maintenance.item.checkQuote')}
            onPress={() => router.push({ pathname: '/quotes/new', params: { vehicleId: vehicle.id } })}
          />
        )}
      </Card>

      <SectionTitle title={t('maintenance.item.guide')} />
      <Card>
        <Text>{(locale === 'en' && item.guideTextEn) || item.guideText}</Text>
      </Card>

      <SectionTitle title={t('maintenance.item.history')} />
      <DoneServices
        vehicle={vehicle}
        status={status}
        expenses={schedule.expenses}
        onAddLastDone={() => setMarking(true)}
      />
      {marking && (
        <LastDoneSheet
          vehicle={vehicle}
          item={item}
          mileageKm={schedule.mileageKm}
          onClose={() => setMarking(false)}
        />
      )}
    </ScrollBody>
  );
}
