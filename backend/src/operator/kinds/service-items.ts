import { LIMITS } from '@chageun/domain/contracts/limits';
import { fuelType, listOf, model, optional, text, wholeNumber } from '../cells.ts';
import { BadValue, type Cell, importKind } from '../import-kind.ts';

const LONGEST_INTERVAL_MONTHS = 600;
const NO_INTERVAL = /^[0–—-]$/;

const price = wholeNumber({ min: 1, max: LIMITS.amountKrw });

/** Service tables write a dash or a zero where an item has no such interval. */
function interval(max: number): Cell<number | null> {
  const length = wholeNumber({ min: 1, max });
  return optional({ read: (cell, models) => (NO_INTERVAL.test(cell) ? null : length.read(cell, models)) });
}

export const serviceItems = importKind({
  table: 'service_items',
  identity: ['model_key', 'key'],
  cells: {
    model,
    key: text(),
    name: text(),
    priceLowKrw: price,
    priceHighKrw: price,
    guideText: text(LIMITS.textLength),
    nameEn: optional(text()),
    guideTextEn: optional(text(LIMITS.textLength)),
    intervalKm: interval(LIMITS.odometerKm),
    intervalMonths: interval(LONGEST_INTERVAL_MONTHS),
    fuelTypes: optional(listOf(fuelType)),
    aliases: optional(listOf(text())),
  },
  toRecord(row) {
    if (row.priceHighKrw < row.priceLowKrw) throw new BadValue('is below priceLowKrw', 'priceHighKrw');
    return {
      model_key: row.model.key,
      key: row.key,
      name: row.name,
      name_en: row.nameEn,
      interval_km: row.intervalKm,
      interval_months: row.intervalMonths,
      price_low_krw: row.priceLowKrw,
      price_high_krw: row.priceHighKrw,
      guide_text: row.guideText,
      guide_text_en: row.guideTextEn,
      fuel_types: row.fuelTypes ?? [],
      aliases: row.aliases ?? [],
    };
  },
});
