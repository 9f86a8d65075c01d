import type { BookableDay, Slot } from '@chageun/domain/contracts/bookings';
import type { Shop } from '@chageun/domain/contracts/shops';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { bookableWork } from '@chageun/domain/rules/bookable-work';
import { suitsFuel } from '@chageun/domain/rules/trades';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { bookingKeys, fetchSlots, requestBooking } from '../../data/bookings';
import { offerPush } from '../../data/notifications';
import { bookingForm, type BookingValues } from '../../forms/booking';
import { i18n } from '../../i18n';
import { failureText } from '../../i18n/failureText';
import { fieldErrorText } from '../../i18n/validationText';
import { toast } from '../../stores/feedback';
import { workName } from '../../utils/shopWords';
import { useDraft } from '../common/useDraft';
import { useServiceItems } from '../maintenance/useServiceItems';
import { useErrand } from '../shops/useErrand';
import { useBookableDays } from './useBookings';

export interface BookingFormState {
  values: BookingValues;
  change: (change: Partial<BookingValues>) => void;
  /** Words for what is missing, once Send has been pressed. */
  problems: Partial<Record<keyof BookingValues, string>>;
  work: { service: string; name: string }[];
  days: UseQueryResult<BookableDay[]>;
  date: string | undefined;
  chooseDate: (date: string) => void;
  slots: UseQueryResult<Slot[]>;
  send: () => void;
  sending: boolean;
  failure: string | undefined;
}

/** The draft holds only what the owner changed. The rest follows the errand and what is still on offer. */
export function useBookingForm(shop: Shop, cars: readonly [Vehicle, ...Vehicle[]]): BookingFormState {
  const errand = useErrand();
  const { draft, updateDraft, clearDraft } = useDraft<Partial<BookingValues & { date: string }>>(
    ['booking', shop.id, errand.vehicleId, errand.services].join(':'),
    {},
  );
  const [wasSent, setWasSent] = useState(false);

  const car = cars.find(({ id }) => id === (draft.vehicleId ?? errand.vehicleId)) ?? cars[0];
  const items = useServiceItems(car).data ?? [];
  const suitable = shop.services.filter((service) => suitsFuel(service, car.fuelType));
  const { choices, preselected } = bookableWork(suitable, items, errand.services);

  const days = useBookableDays(shop);
  const date = (
    days.data?.find((day) => day.date === draft.date) ??
    days.data?.find(({ freeSlots }) => freeSlots > 0) ??
    days.data?.[0]
  )?.date;
  const slots = useQuery({
    queryKey: bookingKeys.slots(shop.id, date ?? ''),
    queryFn: date ? () => fetchSlots(shop.id, date) : skipToken,
  });

  const values: BookingValues = {
    vehicleId: car.id,
    slotStart:
      slots.data?.find(({ slotStart, free }) => free && slotStart === draft.slotStart)?.slotStart ?? '',
    services: (draft.services ?? preselected).filter((service) => choices.includes(service)),
    note: draft.note ?? '',
  };
  const checked = bookingForm.safeParse(values);

  const request = useMutation({
    mutationFn: requestBooking,
    onSuccess({ id }) {
      clearDraft();
      toast.success(i18n.t('bookings.form.sent'));
      router.replace(`/bookings/${id}`);
      void offerPush();
    },
  });
  const issues = wasSent ? (checked.error?.issues ?? []) : [];

  const change = (changed: Partial<typeof draft>): void => {
    request.reset();
    // Pins the date, which would otherwise move on when its last slot goes.
    updateDraft({ date, ...changed });
  };

  return {
    values,
    change,
    problems: Object.fromEntries(
      issues.map(({ path, message }) => [String(path[0]), fieldErrorText(message)]),
    ),
    work: choices.map((service) => ({ service, name: workName(service, items) })),
    days,
    date,
    chooseDate: (chosen) => change({ date: chosen }),
    slots,
    send() {
      request.reset();
      setWasSent(!checked.success);
      if (checked.success) request.mutate({ ...checked.data, shopId: shop.id });
    },
    sending: request.isPending,
    failure: request.isError ? failureText(request.error) : undefined,
  };
}
