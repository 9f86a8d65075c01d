import { SPEC_RANGES } from '@chageun/domain/contracts/catalogue';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { date, model, optional, text, wholeNumber } from '../cells.ts';
import { BadValue, importKind } from '../import-kind.ts';

const WON_A_MANWON = 10_000;
const PLAUSIBLE_WON = { min: 100_000, max: 1_500_000_000 };

const price = optional(wholeNumber({ min: 1, max: PLAUSIBLE_WON.max }));

/** A price under the wrong heading would be ten thousand times off, so it is refused rather than guessed. */
function priceInWon(won: number | null, manwon: number | null): number {
  if (won !== null) {
    if (won < PLAUSIBLE_WON.min)
      throw new BadValue('is too low for a car; prices in 만원 go under priceManwon', 'priceKrw');
    if (manwon !== null && Math.abs(manwon * WON_A_MANWON - won) >= WON_A_MANWON)
      throw new BadValue('is not the same price as priceKrw', 'priceManwon');
    return won;
  }
  if (manwon === null) throw new BadValue('is empty, and so is priceManwon', 'priceKrw');
  if (manwon * WON_A_MANWON > PLAUSIBLE_WON.max)
    throw new BadValue('is too high for a car; prices in won go under priceKrw', 'priceManwon');
  return manwon * WON_A_MANWON;
}

export const sales = importKind({
  table: 'sales',
  identity: ['id'],
  cells: {
    id: text(),
    model,
    year: wholeNumber(SPEC_RANGES.year),
    km: wholeNumber({ min: 0, max: LIMITS.odometerKm }),
    soldOn: date,
    priceKrw: price,
    priceManwon: price,
  },
  needsOneOf: ['priceKrw', 'priceManwon'],
  toRecord: (row) => ({
    id: row.id,
    model_key: row.model.key,
    year: row.year,
    km: row.km,
    sold_on: row.soldOn,
    price_krw: priceInWon(row.priceKrw, row.priceManwon),
  }),
  // Owners who were told "Not enough data" should not wait a week for the new sales.
  afterwards: (manager) => manager.query('DELETE FROM value_estimates WHERE mid_krw IS NULL'),
});
