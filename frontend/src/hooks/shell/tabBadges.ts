import type { Tab } from '../../utils/tabs';

/** The hook that counts what waits behind each tab. */
export const TAB_BADGES: Partial<Record<Tab['name'], () => number>> = {};
