import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from '../../backend/src/database/data-source.ts';
import { importFile } from '../../backend/src/operator/importer.ts';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { sales } from '../../backend/src/operator/kinds/sales.ts';
import { serviceItems } from '../../backend/src/operator/kinds/service-items.ts';
import { shops } from '../../backend/src/operator/kinds/shops.ts';
import { specs } from '../../backend/src/operator/kinds/specs.ts';
import { Refusal } from '../../backend/src/operator/refusal.ts';
import { createScratchDatabase } from '../../dev/postgres.ts';
import { loadCatalogue } from '../support/cars.ts';
import { SHOP_ROW } from '../support/shops.ts';

const CAR = { model: 'avante-cn7', year: 2021 };
const GOOD_ROWS = [
  [
    'models',
    models,
    { key: 'sample', maker: '샘플', name: '샘플카', aliases: '샘플1|샘플2', bodyType: 'suv' },
  ],
  [
    'specs',
    specs,
    {
      plate: '99가9999',
      maker: '현대',
      ...CAR,
      fuelType: 'hybrid',
      trim: '모던',
      displacementCc: 1598,
      batteryKwh: 1.3,
      seats: 5,
    },
  ],
  ['sales', sales, { id: 1, ...CAR, km: 60_000, soldOn: '2026.3.5', priceManwon: 1_630 }],
  [
    'service-items',
    serviceItems,
    {
      ...CAR,
      key: 'oil',
      name: '엔진오일',
      priceLowKrw: 60_000,
      priceHighKrw: 80_000,
      guideText: '안내',
      intervalKm: 10_000,
      intervalMonths: 12,
      aliases: 'E/O',
    },
  ],
  ['shops', shops, SHOP_ROW],
];

const oddCell = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    '\\',
    '\\.',
    '\\N',
    '"',
    '{a,"b}',
    '|',
    '\t\r\n',
    '-1',
    '0',
    '1.5',
    '1e400',
    'NaN',
    '99999999999',
    '0000-00-00',
    '2026-02-30',
    '__proto__',
    'constructor',
    '가'.repeat(6_000),
  ),
  fc.string({ unit: 'binary' }),
);

let scratch, database, folder;

beforeAll(async () => {
  scratch = await createScratchDatabase();
  database = await openDatabase(scratch.url, 2);
  await loadCatalogue({ database });
  folder = await mkdtemp(join(tmpdir(), 'chageun-import-'));
});
afterAll(async () => {
  await database.destroy();
  await Promise.all([scratch.drop(), rm(folder, { recursive: true })]);
});

async function importBytes(kind, bytes) {
  const file = join(folder, 'rows.csv');
  await writeFile(file, bytes);
  return importFile(database, kind, file);
}

const csvOf = (row) =>
  `${Object.keys(row)}\n${Object.values(row).map((cell) => `"${String(cell).replaceAll('"', '""')}"`)}`;

test.each(GOOD_ROWS)(
  'a damaged %s file is imported or refused with a cause, never a crash',
  async (_, kind, row) => {
    expect(await importBytes(kind, csvOf(row))).toMatchObject({ rows: 1 });
    const damaged = fc.oneof(
      {
        weight: 5,
        arbitrary: fc
          .tuple(fc.constantFrom(...Object.keys(row)), oddCell)
          .map(([column, cell]) => csvOf({ ...row, [column]: cell })),
      },
      fc
        .tuple(fc.nat(csvOf(row).length), fc.uint8Array())
        .map(([cut, noise]) => Buffer.concat([Buffer.from(csvOf(row).slice(0, cut)), noise])),
    );
    await fc.assert(
      fc.asyncProperty(damaged, async (bytes) => {
        await importBytes(kind, bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
      }),
      { seed: 2027, numRuns: 200 },
    );
  },
);
