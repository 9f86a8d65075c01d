import { expect, it } from 'vitest';
import { expenseSchema } from '../contracts/log.ts';
import { saleRecord } from './sale-record.ts';

const ID = '00000000-0000-4000-8000-000000000000';
const STAMP = '2026-01-01T00:00:00.000Z';

const expense = (date: string, category: string, rest = {}) =>
  expenseSchema.parse({
    id: ID,
    vehicleId: ID,
    createdAt: STAMP,
    editedAt: STAMP,
    date,
    category,
    amountKrw: 77_700,
    merchant: null,
    note: 'private',
    ...rest,
  });

it('lists work newest first, marks receipts, and leaves out notes and amounts', () => {
  const { work } = saleRecord(
    [
      expense('2026-01-01', 'maintenance', { receiptImageUrl: `/photos/${ID}` }),
      expense('2026-02-01', 'fuel'),
      expense('2026-03-01', 'repair'),
      expense('2026-04-01', 'other', { serviceItemIds: ['wipers'] }),
    ],
    [],
  );
  expect(work.map(({ date, hasReceipt }) => [date, hasReceipt])).toEqual([
    ['2026-04-01', false],
    ['2026-03-01', false],
    ['2026-01-01', true],
  ]);
  expect(JSON.stringify(work)).not.toMatch(/private|77700/);
});

it('keeps an odometer decrease, however many readings are thinned away', () => {
  const timeline = Array.from({ length: 1_000 }, (_, index) => ({
    id: String(index),
    date: '2026-01-01',
    createdAt: STAMP,
    km: index * 100 - (index > 502 ? 150 : 0),
  }));
  const { decreases, outline } = saleRecord([], timeline);
  expect(decreases).toEqual([{ before: timeline[502], after: timeline[503] }]);
  expect(outline).toEqual(expect.arrayContaining([timeline[0], timeline[502], timeline[503], timeline[999]]));
  expect(outline).toHaveLength(62);
});
