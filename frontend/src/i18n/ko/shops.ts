import type { shops as english } from '../en/shops';
import type { Korean } from '../words';

export const shops: Korean<typeof english> = {};
