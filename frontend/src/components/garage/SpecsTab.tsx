import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarLog } from '../../hooks/log/useCarLog';
import { reportAddress } from '../../utils/carLinks';
import { formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/format';
import { Button, Card, DetailRow, Divider, Notice, ScrollBody } from '../kit';
import { CarHeading } from './CarHeading';
import { SpecRows } from './SpecRows';

export function SpecsTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { status, mileageKm } = useCarLog(vehicle);
  const drivenKm = mileageKm - vehicle.startOdometerKm;
  return (
    <ScrollBody>
      <Card size="summary">
        <CarHeading car={vehicle} />
        <SpecRows spec={vehicle} />
        <Divider />
        <DetailRow label={t('garage.specs.source')} value={t(`garage.specs.sources.${vehicle.specSource}`)} />
      </Card>
      {!vehicle.modelKey && <Notice message={t('garage.specs.unlisted')} />}
      <Card>
        {status === 'ready' && <DetailRow strong label={t('garage.specs.now')} value={formatKm(mileageKm)} />}
        <DetailRow label={t('garage.specs.since')} value={formatDate(vehicle.startOdometerDate)} />
        <DetailRow label={t('garage.form.start')} value={formatKm(vehicle.startOdometerKm)} />
        {drivenKm > 0 && <DetailRow label={t('garage.specs.driven')} value={formatKm(drivenKm)} />}
      </Card>
      <Button
        kind="tonal"
        icon="pencil-outline"
        label={t('garage.edit.title')}
        onPress={() => router.push(`/cars/${vehicle.id}/edit`)}
      />
      {vehicle.specSource === 'lookup' && (
        <Button
          small
          kind="text"
          label={t('garage.specs.report')}
          onPress={() => router.push(reportAddress(vehicle.plate, vehicle))}
        />
      )}
    </ScrollBody>
  );
}
