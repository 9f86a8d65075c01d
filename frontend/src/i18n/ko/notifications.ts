import type { notifications as english } from '../en/notifications';
import type { Korean } from '../words';

export const notifications: Korean<typeof english> = {};
