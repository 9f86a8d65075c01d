import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Segmented } from '../../components/kit';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QuestionList } from '../../components/questions/QuestionList';
import { QuoteList } from '../../components/quotes/QuoteList';

const TABS = ['questions', 'quotes'] as const;

export default function AdviceScreen(): ReactElement {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'quotes' ? 'quotes' : 'questions';
  return (
    <Screen title={t('questions.title')} actions={<NotificationBell />} scrolls={false}>
      <View className="px-3 pb-2">
        <Segmented
          options={TABS.map((value) => ({ value, label: t(`questions.tabs.${value}`) }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
      </View>
      {tab === 'quotes' ? <QuoteList /> : <QuestionList />}
    </Screen>
  );
}
