import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logAsCsv } from './csv.ts';

const WORDS = { heading: String, category: String, yesOrNo: String };
const FILL = {
  id: 'a',
  createdAt: 'T1',
  date: '2027-01-07',
  category: 'fuel',
  amountKrw: 71_000,
  merchant: '행복주유소, 강남점',
  odometerKm: null,
  quantity: 41.765,
  unit: 'L',
  fullTank: true,
  missedPrevious: false,
  note: null,
};

const csvOf = (...entries) => logAsCsv([{ name: '아반떼', plate: '123가4567', entries }], WORDS);
const noteAsRead = (note) => parse(csvOf({ ...FILL, note }), { bom: true, columns: true })[0].note;

test('has a byte order mark, CRLF, and a row for each expense and reading in order of date', () => {
  expect(csvOf(FILL, { id: 'b', createdAt: 'T2', date: '2027-01-02', km: 0 })).toBe(
    '\uFEFFdate,car,plate,category,amountKrw,merchant,odometerKm,quantity,unit,fullTank,missedPrevious,note\r\n' +
      '2027-01-02,아반떼,123가4567,odometer,,,0,,,,,\r\n' +
      '2027-01-07,아반떼,123가4567,fuel,71000,"행복주유소, 강남점",,41.765,L,true,false,\r\n',
  );
});

test.each(['=1+1', '+82 10', '-5,000원 할인', '@home', '\tA1', '＝SUM(A1)'])(
  'a note such as %j stays text',
  (note) => {
    expect(noteAsRead(note)).toBe(`'${note}`);
  },
);

test('any other note is read back as it was typed', () => {
  const note = fc.string({ unit: fc.constantFrom(...'가a1 ,;"\r\n=🚗') }).map((rest) => `메모${rest}`);
  fc.assert(
    fc.property(note, (typed) => noteAsRead(typed) === typed),
    { seed: 7 },
  );
});
