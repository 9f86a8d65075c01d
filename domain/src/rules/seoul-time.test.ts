import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, seoulDate, seoulHour, seoulInstant, seoulMinuteOfDay, weekdayOf } from './seoul-time.ts';

describe('Seoul time', () => {
  it('starts the day at 15:00 UTC', () => {
    expect(seoulDate('2027-03-31T14:59:59Z')).toBe('2027-03-31');
    expect(seoulDate('2027-03-31T15:00:00Z')).toBe('2027-04-01');
    expect(seoulHour('2027-03-31T15:30:00Z')).toBe(0);
    expect(seoulInstant('2027-04-01', 600).toISOString()).toBe('2027-04-01T01:00:00.000Z');
  });

  it('counts days over months and leap years', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
    expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([0, 6]);
  });

  it('agrees with the time zone database', () => {
    const zoned = new Intl.DateTimeFormat('sv', {
      timeZone: 'Asia/Seoul',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2090-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, (instant) => {
        const [date, hour, minute] = zoned.format(instant).split(/[ :]/);
        expect(seoulDate(instant)).toBe(date);
        expect(seoulMinuteOfDay(instant)).toBe(Number(hour) * 60 + Number(minute));
      }),
      { seed: 9 },
    );
  });
});
