import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { RequestFailure } from '../../data/client';
import { syncLog, useLogSnapshot } from '../../data/log/accountLog';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { useRefusedCount } from './useUnsentCount';

const POLL_MS = 30_000;
const RETRY_MS = 8_000;

function pauseAfter(failure: unknown): number {
  if (!failure) return POLL_MS;
  const askedSeconds = failure instanceof RequestFailure ? failure.retryAfterSeconds : null;
  return Math.max(RETRY_MS, (askedSeconds ?? 0) * 1000);
}

/** Syncs on a timer, on reconnecting and on coming back to the app, and speaks up when a write is refused. */
export function useLogSync(): void {
  useQuery({
    queryKey: ['log', 'sync'],
    queryFn: () => syncLog().then(() => null),
    refetchInterval: useLogSnapshot(({ failure }) => pauseAfter(failure)),
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });

  const refused = useRefusedCount();
  const announced = useRef(refused);
  useEffect(() => {
    if (refused > announced.current) {
      toast.error(i18n.t('log.attention.notice', { count: refused }), {
        label: i18n.t('log.attention.review'),
        onPress: () => router.navigate('/spending/attention'),
      });
    }
    announced.current = refused;
  }, [refused]);
}
