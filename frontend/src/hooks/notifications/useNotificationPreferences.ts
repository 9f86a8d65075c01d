import { NOTIFICATION_KINDS_OF, type NotificationKind } from '@chageun/domain/contracts/notifications';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { mutedKindsQuery, switchKind } from '../../data/notifications';
import { toast } from '../../stores/feedback';
import { useUser } from '../common/useUser';

interface KindSwitch {
  kind: NotificationKind;
  enabled: boolean;
}

interface NotificationPreferences {
  /** The kinds that this person can receive. */
  query: UseQueryResult<KindSwitch[]>;
  setEnabled: (kind: NotificationKind, enabled: boolean) => void;
}

export function useNotificationPreferences(): NotificationPreferences {
  const kinds = NOTIFICATION_KINDS_OF[useUser().role];
  const change = useMutation({
    mutationFn: ({ kind, enabled }: KindSwitch) => switchKind(kind, enabled),
    scope: { id: 'notification-preferences' },
    onError: toast.failure,
  });
  const switching = change.isPending ? change.variables : undefined;
  const query = useQuery({
    ...mutedKindsQuery,
    select: (muted) =>
      kinds.map((kind) => (switching?.kind === kind ? switching : { kind, enabled: !muted.includes(kind) })),
  });
  return { query, setEnabled: (kind, enabled) => change.mutate({ kind, enabled }) };
}
