import { useQuery } from '@tanstack/react-query';
import { offerPush, pushPermissionQuery } from '../../data/notifications';
import type { PushPermission } from '../../device/push.types';

export function usePushPermission(): { permission?: PushPermission | 'unsupported'; ask: () => void } {
  return { permission: useQuery(pushPermissionQuery).data, ask: () => void offerPush() };
}
