import type { Booking } from '@chageun/domain/contracts/bookings';
import { cancelDeadline, holdsSlot } from '@chageun/domain/rules/booking-windows';
import { i18n } from '../i18n';
import { slotDayAndTime } from './seoulFormat';

export interface Milestone {
  state: 'done' | 'current' | 'ahead' | 'stopped';
  title: string;
  lines: string[];
}

export function milestonesOf(booking: Booking, side: 'owner' | 'shop', now: Date): Milestone[] {
  const { status, createdAt, confirmedAt, answerBy } = booking;
  const milestones: Milestone[] = [
    { state: 'done', title: i18n.t('bookings.timeline.requested'), lines: [slotDayAndTime(createdAt)] },
  ];
  if (confirmedAt)
    milestones.push({
      state: 'done',
      title: i18n.t('bookings.timeline.confirmed'),
      lines: [slotDayAndTime(confirmedAt)],
    });
  if (status === 'requested') {
    const deadline = i18n.t('bookings.timeline.answerBy', { when: slotDayAndTime(answerBy) });
    milestones.push({ state: 'current', title: i18n.t('bookings.timeline.waiting'), lines: [deadline] });
  }
  return [...milestones, holdsSlot(status) ? visitAhead(booking, side, now) : ending(booking, side)];
}

function visitAhead({ status, slotStart }: Booking, side: 'owner' | 'shop', now: Date): Milestone {
  const deadline = cancelDeadline(slotStart);
  const lines = [slotDayAndTime(slotStart)];
  if (now <= deadline) {
    lines.push(
      i18n.t(`bookings.timeline.${side === 'owner' ? 'youCancelBy' : 'cancelBy'}`, {
        when: slotDayAndTime(deadline),
      }),
    );
  } else if (side === 'owner') lines.push(i18n.t('bookings.timeline.callToCancel'));
  return {
    state: status === 'confirmed' ? 'current' : 'ahead',
    title: i18n.t('bookings.timeline.visit'),
    lines,
  };
}

function ending({ status, endedBy, endedAt, answerBy, reason }: Booking, side: 'owner' | 'shop'): Milestone {
  const outcomes = {
    deadline: 'expired',
    owner: side === 'owner' ? 'youCancelled' : 'ownerCancelled',
    shop: status === 'completed' || status === 'declined' ? status : 'shopCancelled',
  } as const;
  const lines = [slotDayAndTime(endedBy === 'deadline' || !endedAt ? answerBy : endedAt)];
  if (reason) lines.push(i18n.t('bookings.timeline.reason', { reason }));
  return {
    state: status === 'completed' ? 'done' : 'stopped',
    title: i18n.t(`bookings.timeline.${outcomes[endedBy ?? 'shop']}`),
    lines,
  };
}
