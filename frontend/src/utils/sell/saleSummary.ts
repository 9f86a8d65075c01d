import type { BodyType } from '@chageun/domain/contracts/common';
import type { Expense } from '@chageun/domain/contracts/log';
import type { ServiceHistory } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName, makerName } from '@chageun/domain/rules/car-names';
import { currentKm, type Reading } from '@chageun/domain/rules/odometer';
import { saleRecord } from '@chageun/domain/rules/sale-record';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import type { PricedEstimate } from '@chageun/domain/rules/value';
import type { TFunction } from 'i18next';
import { currentLocale } from '../../i18n';
import { formatDate } from '../dates';
import { dotted, formatCarPrice, formatKm, formatNumber } from '../format';

export interface SaleSources {
  vehicle: Vehicle;
  expenses: readonly Expense[];
  timeline: readonly Reading[];
  namedItems: ServiceHistory['loggedItems'];
  showPlate: boolean;
  /** Null leaves the price out. */
  estimate: PricedEstimate | null;
  today: string;
}

export interface WorkLine {
  id: string;
  date: string;
  km: string | null;
  title: string;
  merchant: string | null;
  hasReceipt: boolean;
}

/** All that a buyer is told. The image, the text and the PDF are made from this alone. */
export interface SaleSummary {
  name: string;
  description: string;
  bodyType: BodyType;
  plate: { number: string; electric: boolean } | null;
  specs: string[];
  price: { figure: string; basis: string } | null;
  stats: { label: string; value: string }[];
  readOn: string;
  readings: Reading[];
  decreases: string[];
  work: WorkLine[];
  provenance: string;
}

function specWords(
  { fuelType, displacementCc, batteryKwh, transmission, seats }: Vehicle,
  t: TFunction,
): string[] {
  return [
    t(`common.fuelType.${fuelType}`),
    displacementCc && `${formatNumber(displacementCc)} cc`,
    batteryKwh && `${formatNumber(batteryKwh, 1)} kWh`,
    transmission,
    seats && t('sell.summary.seats', { seats }),
  ].filter((spec) => typeof spec === 'string');
}

function priceWords(
  { lowKrw, midKrw, highKrw, sampleCount }: PricedEstimate,
  t: TFunction,
): SaleSummary['price'] {
  const range = t('sell.summary.valueRange', { low: formatCarPrice(lowKrw), high: formatCarPrice(highKrw) });
  return {
    figure: formatCarPrice(midKrw),
    basis: dotted(range, t('value.sales', { count: sampleCount, figure: formatNumber(sampleCount) })),
  };
}

export function saleSummary(
  { vehicle, expenses, timeline, namedItems, showPlate, estimate, today }: SaleSources,
  t: TFunction,
): SaleSummary {
  const locale = currentLocale();
  const { work, decreases, outline } = saleRecord(expenses, timeline);
  const itemNames = new Map(namedItems.map((item) => [item.id, serviceItemName(item, locale)]));
  const times = (count: number): string => t('sell.summary.times', { figure: formatNumber(count) });
  return {
    name: carName(vehicle, locale),
    description: dotted(
      makerName(vehicle, locale),
      t('sell.summary.year', { year: vehicle.year }),
      vehicle.trim,
    ),
    bodyType: vehicle.bodyType,
    plate: showPlate ? { number: vehicle.plate, electric: vehicle.fuelType === 'electric' } : null,
    specs: specWords(vehicle, t),
    price: estimate && priceWords(estimate, t),
    stats: [
      { label: t('sell.summary.odometer'), value: formatKm(currentKm(timeline)) },
      { label: t('sell.summary.services'), value: times(work.length) },
      { label: t('sell.summary.receipts'), value: times(work.filter((entry) => entry.hasReceipt).length) },
    ],
    readOn: t('sell.summary.readOn', { date: formatDate(timeline.at(-1)?.date) }),
    readings: outline,
    decreases: decreases.map(({ before, after }) =>
      t('sell.summary.decrease', {
        before: formatKm(before.km),
        after: formatKm(after.km),
        date: formatDate(after.date),
      }),
    ),
    work: work.map(({ id, date, odometerKm, category, merchant, serviceItemIds, hasReceipt }) => ({
      id,
      date: formatDate(date),
      km: odometerKm === null ? null : formatKm(odometerKm),
      title:
        serviceItemIds.flatMap((itemId) => itemNames.get(itemId) ?? []).join(', ') ||
        t(`log.category.${category}`),
      merchant,
      hasReceipt,
    })),
    provenance: t('sell.summary.kept', { date: formatDate(today) }),
  };
}
