import { scheduleRoutes, type Schedule } from '@chageun/domain/contracts/bookings';
import { queryOptions } from '@tanstack/react-query';
import { bookingKeys } from './bookings';
import { call } from './client';
import { queryClient } from './queryCache';

/** Under the bookings' key, so that answering a request refreshes the schedule. */
export const scheduleKey = (date: string): readonly string[] => [...bookingKeys.all, 'schedule', date];

export const inboxSummaryQuery = queryOptions({
  queryKey: [...bookingKeys.all, 'summary'],
  queryFn: () => call(scheduleRoutes.summary, {}),
});

export function fetchSchedule(date: string): Promise<Schedule> {
  return call(scheduleRoutes.day, { params: { date } });
}

export type ScheduleChange = { date: string; closed: boolean } | { slotStart: string; blocked: boolean };

export async function changeSchedule(change: ScheduleChange): Promise<void> {
  const schedule = await ('closed' in change
    ? call(scheduleRoutes.setClosed, { params: { date: change.date }, body: { closed: change.closed } })
    : call(scheduleRoutes.setBlocked, { body: change }));
  await queryClient.cancelQueries({ queryKey: scheduleKey(schedule.date) });
  queryClient.setQueryData(scheduleKey(schedule.date), schedule);
}
