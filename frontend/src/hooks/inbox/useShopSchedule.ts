import type { Schedule } from '@chageun/domain/contracts/bookings';
import { bookableDates, slotsOn } from '@chageun/domain/rules/booking-windows';
import { addDays, seoulDate } from '@chageun/domain/rules/seoul-time';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSchedule, fetchSchedule, scheduleKey, type ScheduleChange } from '../../data/schedule';
import { toast } from '../../stores/feedback';
import { useNow } from '../common/useNow';
import { useUser } from '../common/useUser';
import { INBOX_POLL_MS } from '../notifications/useUnreadCount';
import { useShop } from '../shops/useShop';
import { useInboxSummary } from './useInboxSummary';

export interface ShopSchedule {
  date: string;
  setDate: (date: string) => void;
  days: { date: string; note?: string }[];
  query: UseQueryResult<Schedule>;
  change: (change: ScheduleChange) => void;
}

export function useShopSchedule(): ShopSchedule {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const today = seoulDate(now);
  const [date = today, setDate] = useState<string>();
  const shop = useShop(useUser().shopId ?? '');
  const busyDays = useInboxSummary()?.days;
  const query = useQuery({
    queryKey: scheduleKey(date),
    queryFn: () => fetchSchedule(date),
    refetchInterval: INBOX_POLL_MS,
    subscribed: useIsFocused(),
  });
  const { mutate } = useMutation({
    mutationFn: changeSchedule,
    onSuccess: () => void shop.refetch(),
    onError(failure) {
      toast.failure(failure);
      void query.refetch();
    },
  });

  const noteOn = (day: string): string | undefined => {
    const count = busyDays?.find((busy) => busy.date === day)?.visits;
    if (count) return t('inbox.visits', { count });
    return shop.data && slotsOn(shop.data, day).length === 0 ? t('inbox.closed') : undefined;
  };
  // Yesterday stays in reach, for a visit that was not marked as completed.
  const dates = [...new Set([addDays(today, -1), ...bookableDates(now), date])].sort();
  return {
    date,
    setDate,
    days: dates.map((day) => ({ date: day, note: noteOn(day) })),
    query,
    change: mutate,
  };
}
