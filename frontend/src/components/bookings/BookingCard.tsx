import type { Booking, BookingStatus } from '@chageun/domain/contracts/bookings';
import { holdsSlot } from '@chageun/domain/rules/booking-windows';
import { carName } from '@chageun/domain/rules/car-names';
import { MINUTE_MS, seoulDate } from '@chageun/domain/rules/seoul-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import { useUser } from '../../hooks/common/useUser';
import { useLocale } from '../../i18n';
import { type Tone, TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { formatDate, formatSpan } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { slotTime } from '../../utils/seoulFormat';
import { bookedWork } from '../../utils/shopWords';
import { Card, Pill, Text } from '../kit';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  declined: 'neutral',
  cancelled: 'neutral',
  completed: 'info',
};

/** A shop sees how long it has left to answer a request. */
export function BookingPill({ booking: { status, answerBy } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const minutesLeft = (Date.parse(answerBy) - useNow()) / MINUTE_MS;
  return useUser().role === 'shop' && status === 'requested' ? (
    <Pill
      tone="warning"
      icon="timer-sand"
      label={t('bookings.timeLeft', { span: formatSpan(minutesLeft) })}
    />
  ) : (
    <Pill tone={STATUS_TONES[status]} label={t(`bookings.status.${status}`)} />
  );
}

function DateLeaf({ booking }: { booking: Booking }): ReactElement {
  const { fill, ink } = TONES[holdsSlot(booking.status) ? 'primary' : 'neutral'];
  const date = seoulDate(booking.slotStart);
  return (
    <View
      className="min-w-[52px] items-center rounded-xl px-1 py-1.5"
      style={{ backgroundColor: usePalette()[fill] }}
    >
      <Text variant="caption" colour={ink}>
        {formatDate(date, 'month')}
      </Text>
      <Text variant="title" colour={ink}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

interface BookingCardProps {
  booking: Booking;
  chosen?: boolean;
  onPress: () => void;
}

export function BookingCard({ booking, chosen, onPress }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const forShop = useUser().role === 'shop';
  const car = booking.car ? carName(booking.car, locale) : t('bookings.deletedCar');
  return (
    <Card
      ground={chosen ? 'tertiaryContainer' : 'card'}
      onPress={onPress}
      style={{ flexDirection: 'row', alignItems: 'center', padding: 12 }}
    >
      <DateLeaf booking={booking} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="smallStrong" colour="primary">
            {t('bookings.weekdayAndTime', {
              weekday: formatDate(seoulDate(booking.slotStart), 'weekday'),
              time: slotTime(booking.slotStart),
            })}
          </Text>
          <BookingPill booking={booking} />
        </View>
        <Text variant="strong" numberOfLines={2}>
          {forShop ? car : booking.shop.name}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={2}>
          {dotted(forShop ? booking.ownerName : car, bookedWork(booking))}
        </Text>
      </View>
    </Card>
  );
}
