import type { BlockedUser } from '@chageun/domain/contracts/moderation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockedQuery, setBlocked } from '../../data/moderation';
import { toast } from '../../stores/feedback';

interface BlockedUsersModel {
  blocked: UseQueryResult<BlockedUser[]>;
  unblock: (user: BlockedUser) => void;
}

export function useBlockedUsers(): BlockedUsersModel {
  const { t } = useTranslation();
  return {
    blocked: useQuery(blockedQuery),
    unblock: ({ id, displayName: name }) =>
      void setBlocked(id, false).then(
        () => toast.success(t('community.block.unblocked', { name })),
        toast.failure,
      ),
  };
}
