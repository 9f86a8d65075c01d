import type { ServiceItem } from '../contracts/maintenance.ts';
import { matchServiceItem } from './service-match.ts';
import { tradeOf, tradesOf } from './trades.ts';

type Item = Pick<ServiceItem, 'key' | 'name' | 'nameEn' | 'aliases'>;

export interface BookableWork {
  /** The shop's services and the keys of the car's service items, as a booking names them. */
  choices: string[];
  preselected: string[];
}

function itemNamedBy(service: string, items: readonly Item[]): Item | null {
  // A shop's bare "oil" is engine oil.
  return (
    items.find(({ key }) => key === service) ?? matchServiceItem(service.replace(/^oil$/i, '엔진오일'), items)
  );
}

/** Prefers the car's own items to the shop's words, because only an item can reset a due date. */
export function bookableWork(
  shopServices: readonly string[],
  items: readonly Item[],
  wanted: readonly string[],
): BookableWork {
  const trades = tradesOf(shopServices);
  const asked = items.filter(({ key }) => wanted.includes(key)).map(({ key }) => key);
  const offered = shopServices.flatMap((service) => [
    itemNamedBy(service, items)?.key ?? service,
    ...items
      .filter(({ key, name }) => tradeOf(service) && tradeOf(`${key} ${name}`) === tradeOf(service))
      .map(({ key }) => key),
  ]);
  // Any shop can take a look, for an owner who does not know what is wrong.
  const choices = [
    ...new Set([...asked, ...offered, ...(trades.includes('inspection') ? [] : ['inspection'])]),
  ];
  const closest = (service: string): string | undefined =>
    choices.includes(service)
      ? service
      : choices.find((choice) => tradeOf(service) && tradeOf(choice) === tradeOf(service));
  return { choices, preselected: [...new Set(wanted.flatMap((service) => closest(service) ?? []))] };
}
