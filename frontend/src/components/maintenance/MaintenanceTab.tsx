import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceSchedule } from '../../hooks/maintenance/useServiceSchedule';
import { EmptyState, Loaded, ScrollBody, StaleNotice } from '../kit';
import { AttentionCard } from './AttentionCard';
import { LastDoneSheet } from './LastDoneSheet';
import { ServiceCard } from './ServiceCard';
import { logService, openServiceItem } from './serviceLinks';

export function MaintenanceTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const query = useServiceSchedule(vehicle);
  const [marking, setMarking] = useState<ServiceItem | null>(null);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <Loaded query={query} skeleton={[92, 116, 116, 116]}>
        {(schedule) =>
          schedule.statuses.length === 0 ? (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('maintenance.noGuide.title')}
              message={t('maintenance.noGuide.message')}
              action={{
                label: t('maintenance.noGuide.action'),
                icon: 'plus',
                onPress: () => logService(vehicle.id),
              }}
            />
          ) : (
            <>
              <StaleNotice failed={query.error !== null} onRetry={() => void query.refetch()} />
              <AttentionCard vehicle={vehicle} schedule={schedule} />
              {schedule.statuses.map((status) => (
                <ServiceCard
                  key={status.item.id}
                  status={status}
                  onOpen={() => openServiceItem(vehicle.id, status.item)}
                  onAddLastDone={() => setMarking(status.item)}
                />
              ))}
              {marking && (
                <LastDoneSheet
                  vehicle={vehicle}
                  item={marking}
                  mileageKm={schedule.mileageKm}
                  onClose={() => setMarking(null)}
                />
              )}
            </>
          )
        }
      </Loaded>
    </ScrollBody>
  );
}
