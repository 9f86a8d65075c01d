import type { Question, QuestionMessage } from '@chageun/domain/contracts/questions';
import { carName } from '@chageun/domain/rules/car-names';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/common/useUser';
import { useLocale } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { dotted, formatKm } from '../../utils/format';
import { Notice, Pill } from '../kit';
import { MessageBubble } from '../thread/MessageBubble';
import { ThreadView } from '../thread/ThreadView';
import { AnswerCard } from './AnswerCard';
import { LAMP_LOOK } from './looks';

/** A question and its replies, from the side of whoever is reading. Children follow the last message. */
export function QuestionThread({
  question,
  children,
}: {
  question: Question;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const entries: { id: string; at: string; reply?: QuestionMessage }[] = [
    { id: 'opening', at: question.createdAt },
    ...question.messages.map((reply) => ({ id: reply.id, at: reply.at, reply })),
  ];
  return (
    <ThreadView
      messages={entries}
      subject={dotted(carName(question.car, locale), formatKm(question.mileageKm))}
      renderMessage={({ reply }) =>
        reply ? <Reply reply={reply} vehicleId={question.vehicleId} /> : <Opening question={question} />
      }
      footer={
        <>
          {question.status === 'closed' && (
            <Notice
              tone="success"
              title={t(
                `questions.thread.closedBy.${question.closedBy === 'engineer' ? 'engineer' : 'owner'}`,
              )}
              message={question.resolution ?? formatDate(question.updatedAt, 'dayAndTime')}
            />
          )}
          {children}
        </>
      }
    />
  );
}

function Opening({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { lamps, occasions, onset } = question;
  const tags = [
    ...lamps.map((lamp) => ({
      ...LAMP_LOOK[lamp],
      label: t('questions.lampLit', { lamp: t(`questions.lamp.${lamp}`) }),
    })),
    ...occasions.map((occasion) => ({ label: t(`questions.occasion.${occasion}`) })),
    ...(onset ? [{ label: t(`questions.onset.${onset}`) }] : []),
  ];
  const mine = useUser().role === 'owner';
  return (
    <MessageBubble
      message={{ ...question, at: question.createdAt }}
      mine={mine}
      lead={
        tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {tags.map((tag) => (
              <Pill key={tag.label} tone={mine ? 'plain' : 'info'} {...tag} />
            ))}
          </View>
        )
      }
    />
  );
}

// Typing in the composer redraws the screen, and a thread can be long.
const Reply = memo(function Reply({
  reply,
  vehicleId,
}: {
  reply: QuestionMessage;
  vehicleId: string;
}): ReactElement {
  const mine = useUser().role === 'owner';
  return reply.authorRole === 'engineer' ? (
    <AnswerCard answer={reply} vehicleId={vehicleId} />
  ) : (
    <MessageBubble message={reply} mine={mine} />
  );
});
