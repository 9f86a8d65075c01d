import { describe, expect, it } from 'vitest';
import {
  answerDeadline,
  isInBookingWindow,
  isSlotOf,
  isVisitOver,
  slotsOn,
  stepsOpenTo,
} from './booking-windows.ts';
import { seoulMinuteOfDay } from './seoul-time.ts';

const at = (time, date = '2027-01-08') => new Date(`${date}T${time}+09:00`);
const SHOP = { hours: 'mon-fri 08:30-11:00,13:00-15:00', closedDates: ['2027-01-11'] };

describe('slots', () => {
  it('are whole hours inside the opening hours', () => {
    expect(slotsOn(SHOP, '2027-01-08').map((slot) => seoulMinuteOfDay(slot) / 60)).toEqual([
      8.5, 9.5, 13, 14,
    ]);
    expect(['2027-01-09', '2027-01-11'].flatMap((date) => slotsOn(SHOP, date))).toEqual([]);
    expect(['08:30', '09:00', '13:00:01'].map((time) => isSlotOf(SHOP, at(time)))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('can be booked from 2 hours to 60 days ahead', () => {
    const slots = [at('11:59:59'), at('12:00'), at('10:00', '2027-03-09'), at('11:00', '2027-03-09')];
    expect(slots.map((slot) => isInBookingWindow(slot, at('10:00')))).toEqual([false, true, true, false]);
  });
});

describe('a 10:00 visit', () => {
  const steps = (side, status, time) =>
    stepsOpenTo(
      side,
      { status, slotStart: at('10:00').toISOString(), answerBy: at('07:00').toISOString() },
      at(time),
    );

  it('must be answered by the earlier of 24 hours and its slot', () => {
    expect(answerDeadline(at('07:00', '2027-01-07'), at('10:00'))).toEqual(at('07:00'));
    expect(answerDeadline(at('07:00'), at('10:00'))).toEqual(at('10:00'));
    expect(steps('shop', 'requested', '06:59:59')).toEqual(['confirm', 'decline']);
    expect(steps('shop', 'requested', '07:00')).toEqual([]);
  });

  it('can be cancelled up to 08:00:00', () => {
    expect(steps('owner', 'confirmed', '08:00:00')).toEqual(['cancel']);
    expect(steps('owner', 'confirmed', '08:00:01')).toEqual([]);
  });

  it('is over after its hour, even if the shop never says so', () => {
    const isOver = (status, time) => isVisitOver({ status, slotStart: at('10:00').toISOString() }, at(time));
    expect([
      isOver('confirmed', '10:59'),
      isOver('confirmed', '11:00'),
      isOver('cancelled', '11:00'),
    ]).toEqual([false, true, false]);
  });

  it('is completed once it has started', () => {
    expect(steps('shop', 'confirmed', '09:59:59')).toEqual(['cancel']);
    expect(steps('shop', 'confirmed', '10:00')).toEqual(['complete', 'cancel']);
    expect(steps('shop', 'completed', '11:00')).toEqual([]);
  });
});
