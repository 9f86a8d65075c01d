import dayjs from 'dayjs';
import type { Expense } from '../contracts/log.ts';
import type { LastDone, ServiceHistory, ServiceItem } from '../contracts/maintenance.ts';
import { compareText, countUpTo } from './dated.ts';
import { currentKm, readingOn, STARTING_READING_ID, withoutSlips, type Reading } from './odometer.ts';

const DUE_FROM_PERCENT = 90;

/** `asNeeded` is an item with no interval, such as one replaced by wear. */
export type DueState = 'overdue' | 'due' | 'ok' | 'noRecord' | 'asNeeded';

export interface DoneService extends LastDone {
  /** Null when the owner only said that it was done. */
  expenseId: string | null;
}

export interface DueStatus {
  item: ServiceItem;
  state: DueState;
  /** Also true with no record, once the interval has run from the starting reading. */
  needsAttention: boolean;
  /** Newest first. */
  done: DoneService[];
  /** What the intervals are counted from: the last service, or else the starting reading. */
  from: { date: string; km: number };
  byKm: { next: number; kmLeft: number } | null;
  byDate: { next: string; daysLeft: number } | null;
  /** The interval that is further along. */
  leading: 'km' | 'date' | null;
  /** The share of the leading interval that is used up; above 1 when it has passed. */
  progress: number;
}

export interface CarCare extends ServiceHistory {
  items: readonly ServiceItem[];
  timeline: readonly Reading[];
  expenses: readonly Pick<Expense, 'id' | 'date' | 'odometerKm' | 'serviceItemIds'>[];
}

/** Goes by key, so that services logged before the car's model was corrected still count. */
function doneByKey({ items, loggedItems, expenses, marks }: CarCare): Map<string, DoneService[]> {
  const keyOf = new Map([...loggedItems, ...items].map(({ id, key }) => [id, key]));
  const done = new Map<string, DoneService[]>(items.map(({ key }) => [key, []]));
  for (const { id, date, odometerKm, serviceItemIds } of expenses) {
    for (const itemId of serviceItemIds)
      done.get(keyOf.get(itemId) ?? '')?.push({ expenseId: id, date, km: odometerKm });
  }
  for (const { key, date, km } of marks) done.get(key)?.push({ expenseId: null, date, km });
  for (const services of done.values())
    services.sort((a, b) => compareText(b.date, a.date) || (b.km ?? 0) - (a.km ?? 0));
  return done;
}

/** A later, lower reading is a correction, so the service cannot have been done above it. */
function kmWhenDone({ date, km }: LastDone, readings: readonly Reading[]): number {
  const recorded = Math.min(km ?? readingOn(readings, date)?.km ?? Infinity, currentKm(readings));
  return readings
    .slice(countUpTo(readings, date))
    .reduce((lowest, later) => Math.min(lowest, later.km), recorded);
}

function statusOf(
  item: ServiceItem,
  done: DoneService[],
  from: DueStatus['from'],
  km: number,
  today: string,
): DueStatus {
  const { intervalKm, intervalMonths } = item;
  const driven = km - from.km;
  const byKm = intervalKm ? { next: from.km + intervalKm, kmLeft: intervalKm - driven } : null;
  const kmProgress = intervalKm ? driven / intervalKm : 0;

  const nextDay = intervalMonths ? dayjs(from.date).add(intervalMonths, 'month') : null;
  const byDate = nextDay && { next: nextDay.format('YYYY-MM-DD'), daysLeft: nextDay.diff(today, 'day') };
  const dateProgress = nextDay ? dayjs(today).diff(from.date, 'day') / nextDay.diff(from.date, 'day') : 0;

  const dueByKm = kmProgress >= DUE_FROM_PERCENT / 100;
  const dueByDate = dateProgress >= 1;
  const needsAttention = dueByKm || dueByDate;
  const kmLeads = byKm && (kmProgress >= dateProgress || (dueByKm && !dueByDate) || !byDate);
  const leading = kmLeads ? 'km' : byDate && 'date';
  const progress = Math.max(0, kmLeads ? kmProgress : dateProgress);

  let state: DueState = needsAttention ? 'due' : 'ok';
  if (!leading) state = 'asNeeded';
  else if (done.length === 0) state = 'noRecord';
  else if (progress > 1) state = 'overdue';
  return { item, state, needsAttention, done, from, byKm, byDate, leading, progress };
}

const URGENCY: readonly DueState[] = ['overdue', 'due', 'ok', 'noRecord', 'asNeeded'];

function mostUrgentFirst(a: DueStatus, b: DueStatus): number {
  return (
    Number(b.needsAttention) - Number(a.needsAttention) ||
    URGENCY.indexOf(a.state) - URGENCY.indexOf(b.state) ||
    b.progress - a.progress
  );
}

/** Where each of a car's service items stands, most urgent first. */
export function serviceSchedule(care: CarCare, today: string): DueStatus[] {
  const { items, timeline } = care;
  const start = timeline.find(({ id }) => id === STARTING_READING_ID) ?? { date: today, km: 0 };
  const readings = withoutSlips(timeline);
  const services = doneByKey(care);
  return items
    .map((item) => {
      const done = services.get(item.key) ?? [];
      const [last] = done;
      const from = last
        ? { date: last.date, km: kmWhenDone(last, readings) }
        : { date: start.date, km: start.km };
      return statusOf(item, done, from, currentKm(timeline), today);
    })
    .sort(mostUrgentFirst);
}
