import type { QuestionSummary } from '@chageun/domain/contracts/questions';
import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { formatAgo, formatSpan } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Card, Pill, Text } from '../kit';
import { QuestionStatusPill } from '../questions/Pills';

interface QueueRowProps {
  question: QuestionSummary;
  now: number;
  chosen: boolean;
  onPress: () => void;
}

export function QueueRow({ question, now, chosen, onPress }: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { category, car, status, excerpt, waitingSince, firstAnsweredAt, updatedAt } = question;
  const unsafe = question.dangerSigns.length > 0;
  const waited = formatSpan((now - Date.parse(waitingSince)) / 60_000);
  const note =
    status === 'open'
      ? firstAnsweredAt && t('questions.queue.followUp')
      : dotted(formatAgo(updatedAt), question.cause);
  return (
    <Card
      size="row"
      ground={chosen ? 'tertiaryContainer' : 'card'}
      onPress={onPress}
      style={{ padding: 14, gap: 4 }}
    >
      <View className="flex-row items-start gap-2">
        <Text variant="strong" numberOfLines={2} fill>
          {dotted(t(`questions.category.${category}`), carName(car, locale))}
        </Text>
        {status === 'open' ? (
          <Pill
            tone={unsafe ? 'error' : 'info'}
            label={dotted(unsafe && t('questions.queue.safety'), waited)}
          />
        ) : (
          <QuestionStatusPill status={status} />
        )}
      </View>
      <Text variant="small" colour="muted" numberOfLines={2}>
        {excerpt}
      </Text>
      {note ? (
        <Text variant="captionStrong" colour="onTertiaryContainer" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
