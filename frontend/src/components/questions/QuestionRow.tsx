import type { QuestionSummary } from '@chageun/domain/contracts/questions';
import { carName } from '@chageun/domain/rules/car-names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Card, Divider, Icon, IconDisc, Text } from '../kit';
import { UnreadDot } from '../thread/UnreadDot';
import { TROUBLE_ICON } from './looks';
import { QuestionStatusPill, UrgencyPill } from './Pills';

export function QuestionRow({ question }: { question: QuestionSummary }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id, category, car, status, excerpt, unread, resolution, updatedAt } = question;
  const urgency = status === 'closed' ? null : question.urgency;
  const outcome = resolution ?? question.cause;
  return (
    <Card
      onPress={() => router.push({ pathname: '/questions/[id]', params: { id } })}
      style={{ padding: 14, gap: 10 }}
    >
      <View className="flex-row items-center gap-2.5">
        <IconDisc name={TROUBLE_ICON[category]} tone={unread ? 'primary' : undefined} />
        <View className="flex-1">
          <Text variant="strong">{t(`questions.category.${category}`)}</Text>
          <Text variant="small" colour="muted" numberOfLines={2}>
            {dotted(carName(car, locale), formatAgo(updatedAt))}
          </Text>
        </View>
        {unread && <UnreadDot />}
        <QuestionStatusPill status={status} />
      </View>
      <Text numberOfLines={2}>{excerpt}</Text>
      {(urgency !== null || outcome !== null) && (
        <>
          <Divider />
          <View className="flex-row items-center gap-2">
            {urgency && <UrgencyPill urgency={urgency} />}
            {resolution !== null && <Icon name="check-circle-outline" size={18} colour="success" />}
            <Text variant="smallStrong" numberOfLines={2} fill>
              {outcome}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
