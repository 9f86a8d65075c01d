import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/common/useUser';
import { useCarLog } from '../../hooks/log/useCarLog';
import { SectionTitle, Text } from '../kit';
import { SharedDetails } from './SharedDetails';

function WithCar({
  vehicle,
  ...person
}: {
  vehicle: Vehicle;
  ownerName: string;
  contactPhone: string | null;
}): ReactElement {
  const { mileageKm } = useCarLog(vehicle);
  return <SharedDetails {...person} car={{ ...vehicle, mileageKm }} />;
}

export function SharedPreview({
  vehicle,
  contactPhone,
}: {
  vehicle: Vehicle | undefined;
  contactPhone: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const person = { ownerName: useUser().displayName, contactPhone };
  return (
    <>
      <SectionTitle title={t('enquiries.shared.title')} />
      {vehicle ? <WithCar {...person} vehicle={vehicle} /> : <SharedDetails {...person} car={null} />}
      <Text variant="small" colour="muted" style={{ paddingHorizontal: 4 }}>
        {t('enquiries.shared.note')}
      </Text>
    </>
  );
}
