import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStrip } from '../../components/bookings/DateStrip';
import { BookingsBeside } from '../../components/inbox/BookingsBeside';
import { DaySchedule } from '../../components/inbox/DaySchedule';
import { Calendar, IconButton, Loaded, Screen, Sheet, StaleNotice } from '../../components/kit';
import { useShopSchedule } from '../../hooks/inbox/useShopSchedule';

export default function ShopScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { date, setDate, days, query, change } = useShopSchedule();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const jumpTo = (chosen: string): void => {
    setCalendarOpen(false);
    setDate(chosen);
  };
  return (
    <BookingsBeside>
      {(choice) => (
        <Screen
          title={t('common.tabs.shop-schedule')}
          onRefresh={query.refetch}
          actions={
            <IconButton
              icon="calendar-month-outline"
              label={t('inbox.chooseDate')}
              onPress={() => setCalendarOpen(true)}
            />
          }
        >
          <DateStrip days={days} value={date} onChange={setDate} />
          {query.data && <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />}
          <Loaded query={query} skeleton={[96, 64, 46, 46]}>
            {(schedule) => <DaySchedule schedule={schedule} change={change} {...choice} />}
          </Loaded>
          <Sheet title={t('inbox.chooseDate')} open={calendarOpen} onClose={() => setCalendarOpen(false)}>
            <Calendar value={date} onChange={jumpTo} />
          </Sheet>
        </Screen>
      )}
    </BookingsBeside>
  );
}
