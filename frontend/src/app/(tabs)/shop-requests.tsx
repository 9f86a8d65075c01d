import type { BookingView } from '@chageun/domain/contracts/bookings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/bookings/BookingCard';
import { BookingsBeside } from '../../components/inbox/BookingsBeside';
import { EmptyState, PagedRows, Screen, Segmented, Text } from '../../components/kit';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useBookings } from '../../hooks/bookings/useBookings';

const VIEWS: readonly BookingView[] = ['requests', 'upcoming', 'past'];

export default function ShopRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<BookingView>('requests');
  const query = useBookings(view);
  const seeSchedule = { label: t('inbox.seeSchedule'), onPress: () => router.navigate('/shop-schedule') };
  return (
    <BookingsBeside>
      {({ chosenId, choose }) => (
        <Screen
          title={t('common.tabs.shop-requests')}
          actions={<NotificationBell />}
          onRefresh={query.refetch}
        >
          <Segmented
            options={VIEWS.map((value) => ({ value, label: t(`inbox.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <PagedRows
            query={query}
            empty={
              <EmptyState icon="inbox-outline" message={t(`inbox.empty.${view}`)} action={seeSchedule} />
            }
          >
            {(booking) => (
              <BookingCard
                key={booking.id}
                booking={booking}
                chosen={booking.id === chosenId}
                onPress={() => choose(booking.id)}
              />
            )}
          </PagedRows>
          {view === 'requests' && Boolean(query.data?.items.length) && (
            <Text variant="small" colour="muted" align="center">
              {t('inbox.deadline')}
            </Text>
          )}
        </Screen>
      )}
    </BookingsBeside>
  );
}
