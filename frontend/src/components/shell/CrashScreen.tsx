import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../../device';
import { EmptyState, Screen } from '../kit';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => device().crashReports.send(error), [error]);
  return (
    <Screen title={t('common.appName')} back={false}>
      <EmptyState
        icon="car-wrench"
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
