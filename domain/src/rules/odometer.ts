import type { Expense, OdometerEntry } from '../contracts/log.ts';
import { countBefore, countUpTo, oldestFirst, type DateSpan } from './dated.ts';

/** One point of a car's timeline. */
export type Reading = Pick<OdometerEntry, 'id' | 'date' | 'km' | 'createdAt'>;

export interface OdometerStart {
  startOdometerKm: number;
  startOdometerDate: string;
}

export interface OdometerConflict {
  /** `earlier`: the new reading is below this one. `later`: it is above it. */
  side: 'earlier' | 'later';
  neighbour: Reading;
}

export const STARTING_READING_ID = 'start';

const LONGEST_SLIP = 5;

/** The starting reading, odometer entries and expenses with a reading, oldest first. Never empty. */
export function odometerTimeline(
  { startOdometerKm, startOdometerDate }: OdometerStart,
  expenses: readonly Pick<Expense, 'id' | 'date' | 'odometerKm' | 'createdAt'>[],
  entries: readonly Reading[],
): Reading[] {
  const timeline: Reading[] = [];
  for (const { id, date, odometerKm, createdAt } of expenses) {
    if (odometerKm !== null) timeline.push({ id, date, km: odometerKm, createdAt });
  }
  // With no time of its own, the starting reading comes first in its day.
  const start = { id: STARTING_READING_ID, date: startOdometerDate, km: startOdometerKm, createdAt: '' };
  return timeline.concat(entries, start).sort(oldestFirst);
}

/** The latest reading, not the largest, so that a correction counts. */
export function currentKm(timeline: readonly Reading[]): number {
  return timeline.at(-1)?.km ?? 0;
}

/** The last reading on or before a day. */
export function readingOn(timeline: readonly Reading[], date: string): Reading | undefined {
  return timeline[countUpTo(timeline, date) - 1];
}

/** Checks a reading against both neighbours. Give the `id` of an entry that is being edited. */
export function findOdometerConflict(
  timeline: readonly Reading[],
  { id = '', date, km, createdAt }: Pick<Reading, 'date' | 'km'> & Partial<Reading>,
): OdometerConflict | null {
  const saved = timeline.find((reading) => reading.id === id);
  if (saved?.date === date && saved.km === km) return null;

  const others = timeline.filter((reading) => reading !== saved);
  const addedAt = saved?.createdAt ?? createdAt;
  const place = addedAt
    ? others.filter((other) => oldestFirst(other, { id, date, createdAt: addedAt }) < 0).length
    : countUpTo(others, date);
  const [earlier, later] = [others[place - 1], others[place]];
  if (earlier && km < earlier.km) return { side: 'earlier', neighbour: earlier };
  if (later && km > later.km) return { side: 'later', neighbour: later };
  return null;
}

/**
 * Drops a short run of readings that is out of line while those on both sides of it agree, so 41,000, 420,000,
 * 42,000 is 1,000 km driven. Any other fall is a new odometer.
 */
export function withoutSlips<Point extends { km: number }>(timeline: readonly Point[]): Point[] {
  const kept: Point[] = [];
  timeline.forEach((reading, index) => {
    const high = kept.at(-1)?.km ?? 0;
    if (reading.km < high) {
      const tooHigh = kept
        .slice(-LONGEST_SLIP - 1)
        .reverse()
        .findIndex(({ km }) => km <= reading.km);
      const tooLow = timeline.slice(index, index + LONGEST_SLIP + 1).findIndex(({ km }) => km >= high);
      if (tooLow > 0 && (tooHigh < 0 || tooLow < tooHigh)) return;
      if (tooHigh > 0) kept.length -= tooHigh;
    }
    kept.push(reading);
  });
  return kept;
}

/**
 * Kilometres up to each reading of the span from the reading before it, or null with no such pair.
 * Takes a timeline that has been through `withoutSlips`.
 */
export function distanceDriven(timeline: readonly Reading[], { start, end }: DateSpan): number | null {
  const readings = timeline.slice(Math.max(0, countBefore(timeline, start) - 1), countUpTo(timeline, end));
  if (readings.length < 2) return null;
  return readings.reduce((sum, { km }, index) => sum + Math.max(0, km - (readings[index - 1]?.km ?? km)), 0);
}
