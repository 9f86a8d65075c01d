import type { Booking, Schedule } from '@chageun/domain/contracts/bookings';
import { carName } from '@chageun/domain/rules/car-names';
import { seoulDate, seoulMinuteOfDay } from '@chageun/domain/rules/seoul-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import type { ShopSchedule } from '../../hooks/inbox/useShopSchedule';
import { useLocale } from '../../i18n';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatDate } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { clockTime } from '../../utils/seoulFormat';
import { bookedWork } from '../../utils/shopWords';
import { BookingPill } from '../bookings/BookingCard';
import { Button, Card, EmptyState, Icon, Pill, Text, ToggleRow } from '../kit';
import type { BookingChoice } from './BookingsBeside';

function Visit({ booking, chosenId, choose }: BookingChoice & { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card
      size="row"
      ground={booking.id === chosenId ? 'tertiaryContainer' : 'card'}
      onPress={() => choose(booking.id)}
      style={styles.visit}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong">{booking.car ? carName(booking.car, locale) : t('bookings.deletedCar')}</Text>
        <BookingPill booking={booking} />
      </View>
      <Text variant="small" colour="muted" numberOfLines={2}>
        {dotted(booking.ownerName, bookedWork(booking))}
      </Text>
    </Card>
  );
}

function EmptySlot({ blocked, onToggle }: { blocked: boolean; onToggle?: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const unbooked = onToggle ? 'free' : 'gone';
  return (
    <View
      style={[
        styles.empty,
        blocked
          ? { backgroundColor: palette.disc, borderColor: palette.disc }
          : { borderColor: palette.hairline, borderStyle: 'dashed' },
      ]}
    >
      {blocked && <Icon name="lock-outline" size={16} colour="muted" />}
      <Text fill variant="small" colour="muted">
        {t(`inbox.slot.${blocked ? 'blocked' : unbooked}`)}
      </Text>
      {onToggle && (
        <Button
          small
          kind="text"
          label={t(blocked ? 'inbox.slot.unblock' : 'inbox.slot.block')}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

interface DayScheduleProps extends BookingChoice, Pick<ShopSchedule, 'change'> {
  schedule: Schedule;
}

export function DaySchedule({
  schedule: { date, closed, slots },
  change,
  ...choice
}: DayScheduleProps): ReactElement {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const count = slots.filter(({ booking }) => booking).length;
  const isDayOff = slots.length === 0 && !closed;
  return (
    <>
      <View className="flex-row items-center gap-2 px-1 pt-1">
        <Text fill role="heading" variant="subtitle">
          {formatDate(date, 'dayWithWeekday')}
        </Text>
        {count > 0 && <Pill label={t('inbox.visits', { count })} />}
      </View>
      {!isDayOff && date >= seoulDate(now) && (
        <Card style={{ padding: 0 }}>
          <ToggleRow
            title={t('inbox.close.title')}
            detail={t('inbox.close.hint')}
            value={closed}
            onChange={(value) => change({ date, closed: value })}
          />
        </Card>
      )}
      {slots.length === 0 && (
        <EmptyState icon="store-off-outline" message={t(closed ? 'inbox.close.done' : 'inbox.dayOff')} />
      )}
      <View className="gap-1.5">
        {slots.map(({ slotStart, blocked, booking }) => {
          const time = clockTime(seoulMinuteOfDay(slotStart));
          const toggle = (): void => change({ slotStart, blocked: !blocked });
          return (
            <View key={slotStart} role="group" aria-label={time} className="flex-row gap-2">
              <Text variant="smallStrong" colour={booking ? 'primary' : 'muted'} style={styles.time}>
                {time}
              </Text>
              {booking ? (
                <Visit booking={booking} {...choice} />
              ) : (
                <EmptySlot blocked={blocked} onToggle={new Date(slotStart) > now ? toggle : undefined} />
              )}
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingLeft: 4, paddingTop: 13, fontVariant: ['tabular-nums'] },
  visit: { flex: 1, gap: 2, padding: 12 },
  empty: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
});
