import { createHash } from 'node:crypto';
import dayjs from 'dayjs';
import type { CsvRow } from '../import-rows.ts';

/** Roughly what each sample model costs new, in 만원. */
export const NEW_PRICE_MANWON = {
  'avante-cn7': 2_600,
  'avante-cn7-hybrid': 2_900,
  'sonata-dn8': 3_200,
  'grandeur-gn7': 4_400,
  'grandeur-gn7-hybrid': 4_900,
  casper: 1_800,
  'kona-sx2': 2_800,
  'tucson-nx4': 3_200,
  'santa-fe-tm': 3_700,
  palisade: 4_600,
  staria: 3_600,
  'ioniq-5': 4_300,
  'morning-ja': 1_450,
  ray: 1_650,
  'k5-dl3': 3_100,
  seltos: 2_600,
  'sportage-nq5': 3_200,
  'sorento-mq4': 3_900,
  'sorento-mq4-hybrid': 4_400,
  'carnival-ka4': 4_200,
  ev6: 4_500,
  'g80-rg3': 6_600,
  gv70: 6_000,
  qm6: 2_900,
  torres: 3_000,
  'model-3': 5_300,
};

const SALES_A_MODEL_YEAR = 16;
const OLDEST_YEARS = 9;

/** From 0 to 1, and the same for the same words, so that every run shows the same market. */
function chance(words: string): number {
  return createHash('sha256').update(words).digest().readUInt16BE() / 0xffff;
}

export function inventSales(now: Date): CsvRow[] {
  return Object.entries(NEW_PRICE_MANWON).flatMap(([model, newPrice]) =>
    Array.from({ length: OLDEST_YEARS * SALES_A_MODEL_YEAR }, (_, index) => {
      const id = `sample-${model}-${index}`;
      const age = 1 + (index % OLDEST_YEARS);
      const km = Math.round(age * (4_000 + 17_000 * chance(`${id} km`)));
      const condition = 0.94 + 0.12 * chance(`${id} condition`);
      return {
        id,
        model,
        year: now.getFullYear() - age,
        km,
        soldOn: dayjs(now)
          .subtract(1 + Math.floor(330 * chance(`${id} day`)), 'day')
          .format('YYYY-MM-DD'),
        priceManwon: Math.round(newPrice * 0.955 ** age * (1 - km / 600_000) * condition),
      };
    }),
  );
}
