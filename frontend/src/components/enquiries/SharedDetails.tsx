import type { Enquiry } from '@chageun/domain/contracts/enquiries';
import { carName } from '@chageun/domain/rules/car-names';
import { readablePhone } from '@chageun/domain/rules/identifier';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n';
import { PHONE_COLUMN } from '../../theme/sizes';
import { dotted, formatKm } from '../../utils/format';
import { Card, DetailRow } from '../kit';

/** The owner previews the very card that the shop gets. */
export function SharedDetails({
  ownerName,
  car,
  contactPhone,
}: Pick<Enquiry, 'ownerName' | 'car' | 'contactPhone'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card style={{ gap: 6, maxWidth: PHONE_COLUMN }} testID="shared-details">
      <DetailRow label={t('enquiries.shared.name')} value={ownerName} />
      {car && (
        <DetailRow
          label={t('enquiries.shared.car')}
          value={dotted(carName(car, locale), car.year, t(`common.fuelType.${car.fuelType}`))}
        />
      )}
      {car && <DetailRow label={t('enquiries.shared.mileage')} value={formatKm(car.mileageKm)} />}
      <DetailRow
        label={t('enquiries.shared.phone')}
        value={contactPhone ? readablePhone(contactPhone) : t('enquiries.shared.none')}
      />
    </Card>
  );
}
