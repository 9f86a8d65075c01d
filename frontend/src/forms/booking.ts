import { bookingReasonSchema, SERVICES_PER_BOOKING } from '@chageun/domain/contracts/bookings';
import { text } from '@chageun/domain/contracts/common';
import { z } from 'zod';

export const bookingForm = z.object({
  vehicleId: z.string(),
  slotStart: z.string().min(1, 'bookings.form.chooseSlot'),
  services: z
    .array(z.string())
    .min(1, 'bookings.form.chooseServices')
    .max(SERVICES_PER_BOOKING, 'bookings.form.tooManyServices'),
  note: text(),
});
export type BookingValues = z.infer<typeof bookingForm>;

export const reasonForm = z.object({ reason: bookingReasonSchema });
