import type { Shop } from '@chageun/domain/contracts/shops';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { seoulHour, seoulMinuteOfDay } from '@chageun/domain/rules/seoul-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BookingFormState, useBookingForm } from '../../hooks/bookings/useBookingForm';
import { formatDate } from '../../utils/dates';
import { clockTime } from '../../utils/seoulFormat';
import { CarChooser } from '../garage/CarChooser';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FieldNote,
  ListRow,
  Loaded,
  Notice,
  Screen,
  SectionTitle,
  Text,
  TextField,
  TileGrid,
} from '../kit';
import { DateStrip } from './DateStrip';

export function BookingForm({
  shop,
  cars,
}: {
  shop: Shop;
  cars: readonly [Vehicle, ...Vehicle[]];
}): ReactElement {
  const { t } = useTranslation();
  const form = useBookingForm(shop, cars);
  const { values, change, problems } = form;
  // Repeated by the button, because on a small phone the field may be out of sight.
  const [firstProblem] = Object.values(problems);
  return (
    <Screen
      title={t('bookings.form.title')}
      back={`/shop/${shop.id}`}
      footer={
        <>
          {firstProblem !== undefined && <Notice tone="warning" message={firstProblem} />}
          {form.failure !== undefined && <Notice tone="error" message={form.failure} />}
          <Button label={t('bookings.form.send')} busy={form.sending} onPress={form.send} />
        </>
      }
    >
      <Card style={{ paddingVertical: 4 }}>
        <ListRow flush icon="storefront-outline" title={shop.name} detail={shop.address} />
      </Card>
      <SectionTitle title={t('bookings.form.whichCar')} />
      <CarChooser vehicles={cars} value={values.vehicleId} onChange={(vehicleId) => change({ vehicleId })} />
      <When {...form} />
      <SectionTitle title={t('bookings.form.what')} />
      {problems.services !== undefined && <FieldNote tone="error" text={problems.services} />}
      <ChipRow>
        {form.work.map(({ service, name }) => {
          const others = values.services.filter((kept) => kept !== service);
          const chosen = others.length < values.services.length;
          return (
            <Chip
              key={service}
              label={name}
              chosen={chosen}
              onPress={() => change({ services: chosen ? others : [...others, service] })}
            />
          );
        })}
      </ChipRow>
      <TextField
        multiline
        label={t('bookings.form.note')}
        placeholder={t('bookings.form.noteExample')}
        hint={t('bookings.form.shared')}
        error={problems.note}
        value={values.note}
        onChangeText={(note) => change({ note })}
      />
    </Screen>
  );
}

function When({ days, date, chooseDate, slots, values, change, problems }: BookingFormState): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle
        title={t('bookings.form.when')}
        trailing={
          date !== undefined && (
            <Text variant="smallStrong" colour="primary">
              {formatDate(date, 'dayWithWeekday')}
            </Text>
          )
        }
      />
      <Loaded query={days} skeleton={[75, 104]}>
        {(bookable) => (
          <DateStrip
            value={date ?? ''}
            onChange={chooseDate}
            days={bookable.map((day) => ({
              date: day.date,
              disabled: day.freeSlots === 0,
              note:
                day.freeSlots > 0 ? undefined : t(day.open ? 'bookings.form.full' : 'bookings.form.closed'),
            }))}
          />
        )}
      </Loaded>
      {date !== undefined && (
        <Loaded query={slots} skeleton={[104]}>
          {(times) =>
            times.some(({ free }) => free) ? (
              <>
                <TileGrid
                  label={t('bookings.form.time')}
                  columns={times.length % 3 === 0 ? 3 : 4}
                  tiles={times.map(({ slotStart, free }) => ({
                    value: slotStart,
                    label: clockTime(seoulMinuteOfDay(slotStart)),
                    disabled: !free,
                  }))}
                  chosen={values.slotStart}
                  onChoose={(slotStart) => change({ slotStart })}
                />
                {times.some(({ slotStart }) => new Date(slotStart).getHours() !== seoulHour(slotStart)) && (
                  <FieldNote text={t('bookings.form.koreaTime')} />
                )}
              </>
            ) : (
              <Notice tone="neutral" message={t('bookings.form.noSlots')} />
            )
          }
        </Loaded>
      )}
      {problems.slotStart !== undefined && <FieldNote tone="error" text={problems.slotStart} />}
    </>
  );
}
