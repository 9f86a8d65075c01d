import type { User } from '@chageun/domain/contracts/auth';
import { homeOf, TABS_OF_ROLE } from './tabs';

const OPEN_TO_ALL = /^(sign-in|legal\/|\+not-found)/;
const FOR_OWNERS =
  /^(cars|scan|expense|odometer-reading|spending|ask|shop|(bookings|enquiries)\/(new|index)|posts|questions|quotes|reports|blocked-users)(\/|$)/;
const TAB_NAMES = new Set<string>(Object.values(TABS_OF_ROLE).flatMap((tabs) => tabs.map((tab) => tab.name)));

/** Where to send someone who may not see a route, or null if they may. The server checks again. */
export function detourFrom(routeName: string, user: User | null): string | null {
  if (OPEN_TO_ALL.test(routeName)) return null;
  if (!user) return '/sign-in';
  if (user.displayName === '' && routeName !== 'welcome') return '/welcome';
  const allowed = TAB_NAMES.has(routeName)
    ? TABS_OF_ROLE[user.role].some((tab) => tab.name === routeName)
    : user.role === 'owner' || !FOR_OWNERS.test(routeName);
  return allowed ? null : homeOf(user.role);
}
