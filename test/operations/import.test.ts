import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@chageun/domain/contracts/limits';
import iconv from 'iconv-lite';
import type { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openDatabase } from '../../backend/src/database/data-source.ts';
import { importFile, type ImportOptions } from '../../backend/src/operator/importer.ts';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { specs } from '../../backend/src/operator/kinds/specs.ts';
import { createScratchDatabase, type ScratchDatabase } from '../../dev/postgres.ts';
import { loadCatalogue } from '../support/cars.ts';

const HEADING = 'plate,maker,model,year,fuelType,trim,displacementCc,batteryKwh';
const PETROL = '12가3456,현대,avante-cn7,2021,gasoline,샾,1598,';
const ELECTRIC = '34나5678,기아,ev6,2022,electric,,,77.4';
const CLEAN = [HEADING, PETROL, ELECTRIC].join('\n');
const STORED = [
  {
    plate: '12가3456',
    maker: '현대',
    model: '아반떼 CN7',
    year: 2021,
    fuel_type: 'gasoline',
    trim: '샾',
    displacement_cc: 1598,
    battery_kwh: null,
  },
  {
    plate: '34나5678',
    model_key: 'ev6',
    fuel_type: 'electric',
    trim: null,
    displacement_cc: null,
    battery_kwh: 77.4,
  },
];

let scratch: ScratchDatabase;
let database: DataSource;
let file: string;

beforeAll(async () => {
  scratch = await createScratchDatabase();
  database = await openDatabase(scratch.url, 2);
  await loadCatalogue({ database });
  file = join(await mkdtemp(join(tmpdir(), 'chageun-import-')), 'rows.csv');
});
beforeEach(() => database.query('DELETE FROM spec_records'));
afterAll(async () => {
  await database.destroy();
  await Promise.all([scratch.drop(), rm(join(file, '..'), { recursive: true })]);
});

async function run(content: string | Buffer, options?: ImportOptions, kind = specs) {
  await writeFile(file, content);
  return importFile(database, kind, file, options);
}

const stored = () => database.query('SELECT * FROM spec_records ORDER BY plate');
const manyRows = (count: number) =>
  Array.from({ length: count }, (_, at) => PETROL.replace('12가3456', `100다${1000 + at}`));

describe('a file as people save it gives the same rows as a clean one', () => {
  test.each<[string, string | Buffer, ImportOptions?]>([
    ['clean', CLEAN],
    ['a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
    ['empty rows', `\n${CLEAN.replaceAll('\n', '\n\n,,,\n  \n')}\n\n`],
    ['a title above the heading', `차량 제원 "1월"\n작성일,2027-01-07\n\n${CLEAN}`],
    [
      'other headings',
      CLEAN.replace(HEADING, ' PLATE ,Maker,Model,Year,Fuel Type,trim,displacement_cc,BATTERY_KWH'),
    ],
    ['extra columns', CLEAN.replace(/^/gm, 'x,').replace(/$/gm, ',memo')],
    ['grouped digits and spreadsheet decimals', CLEAN.replace('1598', '"1,598"').replace('2021', '2021.0')],
    [
      'typed values',
      CLEAN.replace('12가3456', ' 12가 3456 ')
        .replace('avante-cn7', 'Avante (CN7)')
        .replace('gasoline', '휘발유')
        .replace('electric', 'EV'),
    ],
    ['marks for no value', CLEAN.replace('1598,', '1598,-').replace(',,,', ',N/A,0,')],
    ['decomposed Hangul', CLEAN.normalize('NFD')],
    ['a repeated row', `${CLEAN}\n${PETROL}`],
    ['CP949', iconv.encode(CLEAN, 'cp949'), { encoding: 'cp949' }],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('.', ','), { delimiter: ';' }],
    [
      'Unicode text',
      iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf-16'),
      { encoding: 'utf-16', delimiter: '\t' },
    ],
  ])('%s', async (_, content, options) => {
    expect((await run(content, options)).added).toBe(2);
    expect(await stored()).toMatchObject(STORED);
  });
});

describe('a file that cannot be read names the cause and changes nothing', () => {
  test.each<[string | Buffer, string, ImportOptions?]>([
    [iconv.encode(CLEAN, 'cp949'), 'Pass --encoding cp949'],
    [CLEAN, 'Pass --encoding utf-8', { encoding: 'cp949' }],
    [CLEAN, 'Unknown --encoding', { encoding: 'hangul' }],
    [CLEAN.replaceAll(',', ';'), "Pass --delimiter ';'"],
    [CLEAN.replaceAll(',', '\t'), 'Pass --delimiter tab'],
    [CLEAN.replace('year', 'built'), 'lacks these columns: year.'],
    [CLEAN.replace('trim', 'Year'), 'has year twice'],
    ['', 'no heading row'],
    [CLEAN.replace('샾', '"샾'), 'Row 2 does not end'],
    [CLEAN.replace('77.4', '77,4'), 'Row 3, column 9: is past the last heading'],
    [CLEAN.replace('1598', '1.598'), 'Row 2, column displacementCc: "1.598" is not a whole number'],
    [`${CLEAN}\n${PETROL.replace('2021', '2020')}`, 'Row 4, column plate: repeats row 2 with other values'],
  ])('case %#', async (content, cause, options) => {
    await expect(run(content, options)).rejects.toThrow(cause);
    expect(await stored()).toEqual([]);
  });

  test('every bad cell is listed by the row that a spreadsheet shows', async () => {
    const rows = [
      '제원',
      '',
      HEADING,
      PETROL.replace('샾', '"two\nlines"'),
      '1가1234,,코나 인스퍼레이션,21,steam',
    ];
    await expect(run(rows.join('\n'))).rejects.toThrow(
      [
        'Row 5, column plate: "1가1234" is not a Korean plate, such as 123가4567',
        'Row 5, column maker: is empty',
        'Row 5, column model: "코나 인스퍼레이션" is no key, name or alias in the catalogue; import models first',
        'Row 5, column year: "21" is not between 1950 and 2100',
        'Row 5, column fuelType: "steam" is not one of gasoline, diesel, lpg, hybrid, electric',
      ].join('\n'),
    );
  });

  test('a bad last row undoes the thousands before it', async () => {
    const progress: number[] = [];
    const content = [HEADING, ...manyRows(5_000), ELECTRIC.replace('2022', '?')].join('\n');
    await expect(run(content, { onProgress: (rows) => progress.push(rows) })).rejects.toThrow(
      'Row 5002, column year',
    );
    expect(await stored()).toEqual([]);
    expect(progress.length).toBeGreaterThan(1);
  });

  test('over 1 GB is refused before it is read', async () => {
    await truncate(file, LIMITS.importBytes + 1);
    await expect(importFile(database, specs, file)).rejects.toThrow('at most 1 GB');
  });
});

test('importing again adds only what is new and replaces only what changed', async () => {
  await run(CLEAN);
  expect(await run(CLEAN)).toEqual({ rows: 2, added: 0, changed: 0 });
  expect(await run([HEADING, PETROL.replace('2021', '2020'), ...manyRows(1)].join('\n'))).toEqual({
    rows: 2,
    added: 1,
    changed: 1,
  });
  expect((await stored()).map(({ year }) => year)).toEqual([2021, 2020, 2022]);
  expect(await run(HEADING)).toEqual({ rows: 0, added: 0, changed: 0 });
});

test('text stays text on its way into the database', async () => {
  await run(`key,maker,name,aliases\nodd,"a\tb\\N\r\n\\.","'); --","x""y|{a,b}|c\\|NULL"`, {}, models);
  expect(await database.query(`SELECT maker, name, aliases FROM models WHERE key = 'odd'`)).toEqual([
    { maker: 'a\tb\\N\n\\.', name: "'); --", aliases: ['x"y', '{a,b}', 'c\\', 'NULL'] },
  ]);
});
