import type { Booking } from '@chageun/domain/contracts/bookings';
import { type BookingStep, holdsSlot, isVisitOver, stepsOpenTo } from '@chageun/domain/rules/booking-windows';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bookingKeys, fetchBooking, takeBookingStep } from '../../data/bookings';
import { refreshInbox } from '../../data/notifications';
import { failureText } from '../../i18n/failureText';
import { confirm, toast } from '../../stores/feedback';
import { type Milestone, milestonesOf } from '../../utils/bookingTimeline';
import { useNow } from '../common/useNow';
import { useUser } from '../common/useUser';

const POLL_MS = 3_000;

export interface ReasonPrompt {
  step: 'decline' | 'cancel';
  busy: boolean;
  failure: string | undefined;
  send: (reason: string) => void;
  close: () => void;
}

interface BookingSteps {
  query: UseQueryResult<Booking>;
  side: 'owner' | 'shop';
  milestones: Milestone[];
  offersLogEntry: boolean;
  openSteps: BookingStep[];
  busyStep: BookingStep | undefined;
  begin: (step: BookingStep) => Promise<void>;
  /** Set while the shop is asked why. */
  reasonPrompt: ReasonPrompt | null;
}

export function useBookingSteps(id: string): BookingSteps {
  const { t } = useTranslation();
  const side = useUser().role === 'shop' ? 'shop' : 'owner';
  const now = new Date(useNow(POLL_MS));
  const [unexplained, setUnexplained] = useState<ReasonPrompt['step'] | null>(null);
  const query = useQuery({
    queryKey: bookingKeys.one(id),
    queryFn: () => fetchBooking(id),
    refetchInterval: ({ state }) => (state.data && holdsSlot(state.data.status) ? POLL_MS : false),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  const taking = useMutation({
    mutationFn: ({ step, reason }: { step: BookingStep; reason?: string }) =>
      takeBookingStep(id, step, reason),
    onSuccess(_, { step }) {
      setUnexplained(null);
      toast.success(t(`bookings.taken.${step}`));
    },
    onError(failure, { reason }) {
      // The sheet that holds a typed reason shows its failure itself.
      if (!reason) toast.failure(failure);
    },
  });
  const booking = query.data;
  const status = booking?.status;
  // Reading a booking marks its notifications as read.
  useEffect(() => {
    if (status) void refreshInbox();
  }, [status]);

  const ownerIsSure = (): Promise<boolean> =>
    confirm({
      title: t('bookings.cancel.title'),
      message: t('bookings.cancel.message', { shop: booking?.shop.name }),
      confirmLabel: t('bookings.steps.cancel'),
      cancelLabel: t('bookings.cancel.keep'),
      destructive: true,
    });

  return {
    query,
    side,
    milestones: booking ? milestonesOf(booking, side, now) : [],
    offersLogEntry: side === 'owner' && booking !== undefined && isVisitOver(booking, now),
    openSteps: booking ? stepsOpenTo(side, booking, now) : [],
    busyStep: taking.isPending ? taking.variables.step : undefined,
    async begin(step) {
      taking.reset();
      if (side === 'shop' && (step === 'decline' || step === 'cancel')) setUnexplained(step);
      else if (side === 'shop' || (await ownerIsSure())) taking.mutate({ step });
    },
    reasonPrompt: unexplained && {
      step: unexplained,
      busy: taking.isPending,
      failure: taking.isError ? failureText(taking.error) : undefined,
      send: (reason) => taking.mutate({ step: unexplained, reason }),
      close: () => setUnexplained(null),
    },
  };
}
