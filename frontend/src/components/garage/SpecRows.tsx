import type { CarSpec } from '@chageun/domain/contracts/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { DetailRow, Divider } from '../kit';

/** Follows a `CarHeading` with whatever else is known of the car. */
export function SpecRows({ spec }: { spec: CarSpec }): ReactElement | null {
  const { t } = useTranslation();
  const { trim, displacementCc, batteryKwh, transmission, seats } = spec;
  const rows = [
    { label: t('garage.field.trim'), value: trim },
    {
      label: t('garage.field.displacementCc'),
      value: displacementCc && `${formatNumber(displacementCc)} cc`,
    },
    { label: t('garage.field.batteryKwh'), value: batteryKwh && `${formatNumber(batteryKwh, 2)} kWh` },
    { label: t('garage.field.transmission'), value: transmission },
    { label: t('garage.field.seats'), value: seats && t('garage.specs.seats', { seats }) },
  ].filter(({ value }) => value);
  if (rows.length === 0) return null;
  return (
    <>
      <Divider />
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </>
  );
}
