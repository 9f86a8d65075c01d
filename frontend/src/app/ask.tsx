import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen } from '../components/kit';
import { AskForm } from '../components/questions/AskForm';
import { useAskableCars } from '../hooks/questions/useAskableCars';

export default function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, choice } = useAskableCars();
  if (choice) return <AskForm choice={choice} />;
  return (
    <Screen title={t('questions.ask.title')} back="/advice">
      <Loaded query={query} skeleton={[60, 150, 110]}>
        {() => (
          <EmptyState
            icon="car-outline"
            message={t('questions.ask.noCar')}
            action={{ label: t('questions.ask.addCar'), onPress: () => router.replace('/cars/add') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
