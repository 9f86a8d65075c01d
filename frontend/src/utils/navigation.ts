import { router, type Href } from 'expo-router';

/** After a reload or a push there is no history, so Back goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens the Shops tab with a car and service item keys filled in. `navigate` would stack a second set of tabs. */
export function findShops(vehicleId: string, serviceKeys: Iterable<string>): void {
  router.dismissTo({ pathname: '/shops', params: { vehicleId, services: [...serviceKeys].join(',') } });
}
