import type { Question } from '@chageun/domain/contracts/questions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEarlierQuestions } from '../../hooks/console/useEarlierQuestions';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Divider, ListRow, Loaded, Text } from '../kit';
import { CarFacts } from '../questions/CarFacts';

export function CarPane({
  question,
  onOpen,
}: {
  question: Question;
  onOpen: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useEarlierQuestions(question.id);
  return (
    <CarFacts context={question}>
      <Divider />
      <View className="gap-0.5">
        <Text role="heading" variant="strong">
          {t('questions.answer.earlier')}
        </Text>
        <Loaded query={query} skeleton={[20]}>
          {(earlier) =>
            earlier.length === 0 ? (
              <Text variant="small" colour="muted">
                {t('questions.answer.noEarlier')}
              </Text>
            ) : (
              earlier.map(({ id, category, createdAt, resolution, cause, excerpt }) => (
                <ListRow
                  key={id}
                  flush
                  chevron
                  title={dotted(t(`questions.category.${category}`), formatAgo(createdAt))}
                  detail={
                    <Text variant="small" colour="muted" numberOfLines={2}>
                      {resolution ?? cause ?? excerpt}
                    </Text>
                  }
                  onPress={() => onOpen(id)}
                />
              ))
            )
          }
        </Loaded>
      </View>
    </CarFacts>
  );
}
