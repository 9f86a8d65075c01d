import type { CarSpec } from '@chageun/domain/contracts/catalogue';
import type { Href } from 'expo-router';

export const CAR_TABS = ['specs', 'value', 'log', 'maintenance', 'sell'] as const;
export type CarTab = (typeof CAR_TABS)[number];

export function carAddress(id: string, tab: CarTab): Href {
  return { pathname: '/cars/[id]', params: { id, tab } };
}

/** The form that reports a plate's lookup. `returned` is null when the lookup found nothing. */
export function reportAddress(plate: string, returned: CarSpec | null): Href {
  return { pathname: '/reports/new', params: { plate, returnedModel: returned?.model } };
}
