import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../hooks/common/useOnline';
import { failureText } from '../../i18n/failureText';
import type { IconName } from '../../theme/icons';
import { usePalette } from '../../theme/usePalette';
import { Button, type Action } from './Button';
import { IconDisc } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title?: string;
  action?: Action;
}

export function EmptyState({ icon, message, title, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconDisc name={icon} size={72} tone="info" />
      <View className="max-w-full gap-1">
        {title !== undefined && (
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
        )}
        <Text colour="muted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function ErrorState({ failure, onRetry }: { failure: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={useOnline() ? 'alert-circle-outline' : 'cloud-off-outline'}
      message={failureText(failure)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Grey blocks of the given heights, standing where cards will be. */
export function Skeleton({ heights = [140, 76, 76] }: { heights?: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <View
          key={index}
          className="rounded-2xl"
          style={{ height, backgroundColor: palette.disc, opacity: 0.85 ** (index + 1) }}
        />
      ))}
    </View>
  );
}

type Loading<Data> = Pick<UseQueryResult, 'error' | 'isPaused'> & {
  data: Data | undefined;
  refetch: () => unknown;
};

interface LoadedProps<Data> {
  query: Loading<Data>;
  skeleton?: readonly number[];
  /** Pads the skeleton, on a screen that has no padding of its own. */
  inset?: boolean;
  children: (data: Data) => ReactNode;
}

/** Chooses between skeleton, offline, error and content. Data that was loaded once stays. */
export function Loaded<Data>({ query, skeleton, inset, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error || query.isPaused)
    return <ErrorState failure={query.error ?? { code: 'network' }} onRetry={() => void query.refetch()} />;
  return (
    <View className={inset ? 'p-3' : undefined}>
      <Skeleton heights={skeleton} />
    </View>
  );
}

/** Stands over saved data while the device is offline or the last refresh failed. */
export function StaleNotice({
  failed,
  onRetry,
}: {
  failed: boolean;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useOnline()) return <Notice tone="neutral" icon="cloud-off-outline" message={t('common.offline')} />;
  return failed ? (
    <Notice
      tone="warning"
      message={t('common.stale')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : null;
}
