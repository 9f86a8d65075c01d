import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bearing, distanceKm, mercator, roundPosition } from './geography.ts';

const SEOUL = { lat: 37.5665, lng: 126.978 };

it('measures from Seoul to Busan', () => {
  const busan = { lat: 35.1796, lng: 129.0756 };
  expect(distanceKm(SEOUL, busan)).toBeCloseTo(325, 0);
  expect((bearing(SEOUL, busan) * 180) / Math.PI).toBeCloseTo(144, 0);
});

it('rounds a position to three decimals', () => {
  expect(roundPosition({ lat: 37.497942, lng: 127.027421 })).toEqual({ lat: 37.498, lng: 127.027 });
});

it('keeps nearby distances in proportion on the flat map, in every direction', () => {
  const offset = fc.integer({ min: -100, max: 100 }).filter(Boolean);
  fc.assert(
    fc.property(offset, offset, (north, east) => {
      const place = { lat: SEOUL.lat + north / 1000, lng: SEOUL.lng + east / 1000 };
      const flat = Math.hypot(...mercator(place).map((value, axis) => value - mercator(SEOUL)[axis]));
      expect(distanceKm(SEOUL, place) / flat / 5050).toBeCloseTo(1, 2);
    }),
    { seed: 7 },
  );
});
