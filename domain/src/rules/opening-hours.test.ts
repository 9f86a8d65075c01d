import { expect, it } from 'vitest';
import { openState, parseHours } from './opening-hours.ts';

const HOURS = 'mon-fri 09:00-18:00|sat 09:00-13:00';

it.each([
  HOURS,
  'Mon–Fri 9:00 – 18:00 | Saturday 9:00-13:00 | sun closed',
  '평일 09:00~18:00|토요일 09:00~13:00|일 휴무',
  '월,화,수-금 ０９:００-18:00|토 9:00-13:00|',
])('reads %s', (hours) => {
  expect(parseHours(hours)).toEqual([
    ...Array(5).fill([{ opens: 540, closes: 1080 }]),
    [{ opens: 540, closes: 780 }],
    [],
  ]);
});

it.each([
  '',
  '09:00-18:00',
  'mon 9-18',
  'mon 18:00-09:00',
  'mon 09:00-25:00',
  'mon-fri 09:00-18:00|fri 17:00-20:00',
  'sun closed',
])('refuses %j', (hours) => {
  expect(parseHours(hours)).toBeNull();
});

it('says when a shop next opens, past its day off and a closed date', () => {
  const shop = { hours: HOURS, closedDates: ['2027-01-11'] };
  expect(openState(shop, new Date('2027-01-09T12:59+09:00'))).toEqual({ open: true });
  expect(openState(shop, new Date('2027-01-09T13:00+09:00'))).toEqual({
    open: false,
    opensAt: new Date('2027-01-12T09:00+09:00'),
  });
});
