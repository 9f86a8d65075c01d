import { pushDataSchema } from '@chageun/domain/contracts/notifications';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pushPermissionQuery, pushRegistrationQuery, refreshInbox } from '../../data/notifications';
import { device } from '../../device';
import { openNotification } from './openNotification';

export function usePushRouting(): void {
  const { data: permission } = useQuery(pushPermissionQuery);
  useQuery({ ...pushRegistrationQuery, enabled: permission === 'granted' });
  useEffect(
    () =>
      device().push?.listen({
        arrived: () => void refreshInbox(),
        opened(payload) {
          const { data } = pushDataSchema.safeParse(payload);
          if (data) openNotification(data);
        },
      }),
    [],
  );
}
