/** Helpers for lists that are sorted by calendar date, oldest first. */

export interface Dated {
  date: string;
}

/** Both days are included. */
export interface DateSpan {
  start: string;
  end: string;
}

interface Logged extends Dated {
  id: string;
  createdAt: string;
}

export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** By date, and within a day in the order of adding. */
export function oldestFirst(first: Logged, second: Logged): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id, second.id)
  );
}

function countWhile(sorted: readonly Dated[], holds: (date: string) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = sorted[middle];
    if (item && holds(item.date)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function countBefore(sorted: readonly Dated[], day: string): number {
  return countWhile(sorted, (date) => date < day);
}

export function countUpTo(sorted: readonly Dated[], day: string): number {
  return countWhile(sorted, (date) => date <= day);
}

/** Costs as much as the span holds, however long the list is. */
export function during<Item extends Dated>(sorted: readonly Item[], { start, end }: DateSpan): Item[] {
  return sorted.slice(countBefore(sorted, start), countUpTo(sorted, end));
}
