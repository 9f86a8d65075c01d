import type { bookings as english } from '../en/bookings';
import type { Korean } from '../words';

export const bookings: Korean<typeof english> = {};
