import type { Push } from './push.types';

/** Expo delivers to phones only. A browser finds its notifications by polling. */
export const push: Push | null = null;
