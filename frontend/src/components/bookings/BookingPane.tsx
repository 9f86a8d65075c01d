import type { Booking } from '@chageun/domain/contracts/bookings';
import { carName } from '@chageun/domain/rules/car-names';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingSteps } from '../../hooks/bookings/useBookingSteps';
import { callShop } from '../../hooks/shops/callShop';
import { useLocale } from '../../i18n';
import { dotted } from '../../utils/format';
import { slotDay, slotTime } from '../../utils/seoulFormat';
import { bookedWork } from '../../utils/shopWords';
import {
  Button,
  Card,
  CarDrawing,
  DetailRow,
  Divider,
  IconButton,
  ListRow,
  Loaded,
  PlateBadge,
  Screen,
  StaleNotice,
  Text,
} from '../kit';
import { BookingPill } from './BookingCard';
import { BookingTimeline } from './BookingTimeline';
import { LogOffer } from './LogOffer';
import { ReasonSheet } from './ReasonSheet';

/** One booking, for its owner or its shop. */
export function BookingPane({ id, back }: { id: string; back: Href | (() => void) | false }): ReactElement {
  const { t } = useTranslation();
  const { query, side, milestones, offersLogEntry, openSteps, busyStep, begin, reasonPrompt } =
    useBookingSteps(id);
  const shown = query.data;
  const fellThrough = side === 'owner' && (shown?.status === 'declined' || shown?.status === 'cancelled');

  const stepButtons = openSteps.length > 0 && (
    <View className="flex-row-reverse gap-2">
      {openSteps.map((step) => (
        <Button
          key={step}
          fill
          kind={step === 'confirm' || step === 'complete' ? 'primary' : 'outline'}
          label={t(`bookings.steps.${step}`)}
          busy={busyStep === step}
          onPress={() => void begin(step)}
        />
      ))}
    </View>
  );

  return (
    <Screen
      title={t('bookings.one')}
      back={back}
      actions={
        shown && (
          <View className="pr-1">
            <BookingPill booking={shown} />
          </View>
        )
      }
      onRefresh={query.refetch}
      footer={fellThrough ? <TryAgain booking={shown} /> : stepButtons}
    >
      <Loaded query={query} skeleton={[220, 76, 200]}>
        {(booking) => (
          <>
            <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
            {offersLogEntry && <LogOffer booking={booking} />}
            {fellThrough && <BookingTimeline milestones={milestones} />}
            <Visit booking={booking} forShop={side === 'shop'} />
            {side === 'owner' && <ShopContact booking={booking} />}
            {!fellThrough && <BookingTimeline milestones={milestones} />}
          </>
        )}
      </Loaded>
      {reasonPrompt && <ReasonSheet bookingId={id} {...reasonPrompt} />}
    </Screen>
  );
}

function Visit({ booking, forShop }: { booking: Booking; forShop: boolean }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { car, ownerName, note, slotStart } = booking;
  return (
    <Card size="summary">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="strong" colour="primary">
            {slotDay(slotStart)}
          </Text>
          <Text variant="figure">{slotTime(slotStart)}</Text>
        </View>
        {car && (
          <View className="items-center gap-1">
            <CarDrawing bodyType={car.bodyType} width={108} />
            <View>
              <PlateBadge plate={car.plate} electric={car.fuelType === 'electric'} />
            </View>
          </View>
        )}
      </View>
      <Divider />
      <View className="gap-2">
        <DetailRow strong label={t('bookings.services')} value={bookedWork(booking)} />
        <DetailRow
          label={t('bookings.car')}
          value={
            car
              ? dotted(carName(car, locale), car.year, t(`common.fuelType.${car.fuelType}`))
              : t('bookings.deletedCar')
          }
        />
        {forShop && ownerName !== '' && <DetailRow label={t('bookings.owner')} value={ownerName} />}
      </View>
      {note !== null && (
        <Card size="row" ground="page" style={{ gap: 2, padding: 12 }}>
          <Text variant="caption" colour="muted">
            {t('bookings.note')}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </Card>
  );
}

function ShopContact({ booking: { shop, shopId } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: 4 }}>
      <View className="flex-1">
        <ListRow
          flush
          icon="storefront-outline"
          title={shop.name}
          detail={shop.address}
          onPress={() => router.push(`/shop/${shopId}`)}
        />
      </View>
      <IconButton onDisc icon="phone-outline" label={t('shops.call')} onPress={() => callShop(shop)} />
    </Card>
  );
}

function TryAgain({ booking: { shopId, vehicleId, services } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const params = { vehicleId, services: services.join() };
  return (
    <View className="flex-row gap-2">
      <Button
        fill
        kind="tonal"
        label={t('bookings.otherShops')}
        onPress={() => router.dismissTo({ pathname: '/shops', params })}
      />
      <Button
        fill
        label={t('bookings.bookAgain')}
        onPress={() => router.push({ pathname: '/bookings/new', params: { shopId, ...params } })}
      />
    </View>
  );
}
