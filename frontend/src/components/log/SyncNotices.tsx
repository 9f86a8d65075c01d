import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogStatus } from '../../hooks/log/useLogStatus';
import { useRefusedCount } from '../../hooks/log/useUnsentCount';
import { Notice, StaleNotice } from '../kit';

/** Leads to the entries that the server refused, when there are any. */
export function RefusedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useRefusedCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="error"
      icon="cloud-alert"
      message={t('log.attention.notice', { count })}
      onPress={() => router.push('/spending/attention')}
    />
  );
}

export function SyncNotices(): ReactElement {
  const { status, error, retry } = useLogStatus();
  return (
    <>
      {status === 'ready' && <StaleNotice failed={error !== null} onRetry={retry} />}
      <RefusedNotice />
    </>
  );
}
