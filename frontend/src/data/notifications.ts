import { type NotificationKind, notificationRoutes } from '@chageun/domain/contracts/notifications';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { device } from '../device';
import { call } from './client';
import { joinPages, PAGED } from './paging';
import { queryClient } from './queryCache';

const INBOX = ['notifications', 'inbox'] as const;

export const notificationsQuery = infiniteQueryOptions({
  ...PAGED,
  queryKey: [...INBOX, 'list'],
  queryFn: ({ pageParam }) => call(notificationRoutes.list, { query: { cursor: pageParam } }),
  select: joinPages,
  staleTime: 0,
});

export const unreadCountQuery = queryOptions({
  queryKey: [...INBOX, 'unread'],
  queryFn: async () => (await call(notificationRoutes.unread, {})).count,
});

export const mutedKindsQuery = queryOptions({
  queryKey: ['notifications', 'muted'],
  queryFn: async () => (await call(notificationRoutes.preferences, {})).muted,
});

export const pushPermissionQuery = queryOptions({
  queryKey: ['notifications', 'permission'],
  queryFn: async () => (await device().push?.permission()) ?? ('unsupported' as const),
  networkMode: 'always',
  staleTime: 0,
});

/** A query, so that it is repeated after a failure, on reconnecting, and when the token may have changed. */
export const pushRegistrationQuery = queryOptions({
  queryKey: ['notifications', 'registration'],
  async queryFn() {
    const token = await device().push?.token();
    if (token) await call(notificationRoutes.registerDevice, { body: { token } });
    return token ?? null;
  },
  staleTime: 60 * 60_000,
});

export function refreshInbox(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: INBOX });
}

/** With no id, marks them all. */
export async function markNotificationRead(id?: string): Promise<void> {
  await call(notificationRoutes.markRead, { body: { id } });
  await refreshInbox();
}

export async function switchKind(kind: NotificationKind, enabled: boolean): Promise<void> {
  const { muted } = await call(notificationRoutes.setPreference, { params: { kind }, body: { enabled } });
  queryClient.setQueryData(mutedKindsQuery.queryKey, muted);
}

/** Shows the system's prompt if it has not been answered. Call it just after sending something that gets a reply. */
export async function offerPush(): Promise<void> {
  const { push } = device();
  if (!push || (await push.permission()) !== 'unasked') return;
  await push.askPermission();
  await queryClient.invalidateQueries(pushPermissionQuery);
}
