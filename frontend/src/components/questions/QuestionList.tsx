import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuestionList } from '../../hooks/questions/useQuestionList';
import { FLOATING_BUTTON_CLEARANCE } from '../../theme/sizes';
import { EmptyState, FloatingButton, PagedRows, ScrollBody } from '../kit';
import { QuestionRow } from './QuestionRow';

export function QuestionList(): ReactElement {
  const { t } = useTranslation();
  const query = useQuestionList();
  const ask = { label: t('questions.ask.title'), onPress: () => router.push('/ask') };
  return (
    <View className="flex-1">
      <ScrollBody onRefresh={query.refetch}>
        <PagedRows
          query={query}
          empty={<EmptyState icon="account-wrench-outline" message={t('questions.empty')} action={ask} />}
        >
          {(question) => <QuestionRow key={question.id} question={question} />}
        </PagedRows>
        <View style={{ height: FLOATING_BUTTON_CLEARANCE / 2 }} />
      </ScrollBody>
      {query.data?.items.length !== 0 && <FloatingButton {...ask} />}
    </View>
  );
}
