import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/kit';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="sign-direction-remove"
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
