import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/common/useNow';
import type { QuestionQueue } from '../../hooks/console/useQuestionQueue';
import { EmptyState, PagedRows, Screen } from '../kit';
import { NotificationBell } from '../notifications/NotificationBell';
import { QueueFilters } from './QueueFilters';
import { QueueRow } from './QueueRow';

export function QueuePane({ queue }: { queue: QuestionQueue }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { query, filter, isNarrowed, widen, chosenId, choose } = queue;
  const empty = isNarrowed ? (
    <EmptyState
      icon="magnify"
      message={t('questions.queue.noMatch')}
      action={{ label: t('questions.queue.clearFilters'), onPress: widen }}
    />
  ) : (
    <EmptyState icon="check-all" message={t(`questions.queue.empty.${filter.view}`)} />
  );
  return (
    <Screen
      title={t('questions.queue.title')}
      actions={<NotificationBell />}
      pinned={<QueueFilters queue={queue} />}
      onRefresh={query.refetch}
    >
      <View className="grow gap-2">
        <PagedRows query={query} empty={empty}>
          {(question) => (
            <QueueRow
              key={question.id}
              question={question}
              now={now}
              chosen={question.id === chosenId}
              onPress={() => choose(question.id)}
            />
          )}
        </PagedRows>
      </View>
    </Screen>
  );
}
