import type { Role } from '@chageun/domain/contracts/common';
import type { IconName } from '../theme/icons';

/** Each role's tabs, by route name. The first is its home. */
export const TABS_OF_ROLE = {
  owner: [
    { name: 'garage', icon: 'garage-variant' },
    { name: 'advice', icon: 'account-wrench-outline' },
    { name: 'shops', icon: 'map-marker-outline' },
    { name: 'community', icon: 'forum-outline' },
    { name: 'settings', icon: 'cog-outline' },
  ],
  engineer: [
    { name: 'staff-questions', icon: 'account-wrench-outline' },
    { name: 'staff-quotes', icon: 'file-document-check-outline' },
    { name: 'staff-reports', icon: 'car-search-outline' },
    { name: 'staff-moderation', icon: 'flag-outline' },
    { name: 'settings', icon: 'cog-outline' },
  ],
  shop: [
    { name: 'shop-requests', icon: 'inbox-arrow-down-outline' },
    { name: 'shop-schedule', icon: 'calendar-clock-outline' },
    { name: 'shop-enquiries', icon: 'message-text-outline' },
    { name: 'settings', icon: 'cog-outline' },
  ],
} as const satisfies Record<Role, readonly { name: string; icon: IconName }[]>;

export type Tab = (typeof TABS_OF_ROLE)[Role][number];

export function homeOf(role: Role): string {
  return `/${TABS_OF_ROLE[role][0].name}`;
}
