import type { StreetMap } from './streetMap.types';

/** A browser has no map of its own, so the app draws its locator. */
export const streetMap: StreetMap | null = null;
