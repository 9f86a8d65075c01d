import type { Question, QuestionMessage } from '@chageun/domain/contracts/questions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconDisc, Text } from '../kit';

interface NextStepProps {
  question: Question;
  onHelpful: (answer: QuestionMessage) => void;
  onSolved: () => void;
}

function logRepair({ vehicleId, messages }: Question): void {
  const suggested = new Set(messages.flatMap(({ serviceItems }) => serviceItems.map(({ id }) => id)));
  router.push({
    pathname: '/expense',
    params: { vehicleId, category: 'repair', serviceItemIds: [...suggested].join() || undefined },
  });
}

/** What an owner can expect or do, at the end of their thread. */
export function NextStep({ question, onHelpful, onSolved }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const { status, claim, resolution } = question;
  const answer = question.messages.at(-1);

  if (status === 'closed') {
    return (
      <View className="flex-row flex-wrap justify-center gap-2">
        {resolution === null && (
          <Chip icon="check" label={t('questions.thread.addResolution')} onPress={onSolved} />
        )}
        <Chip
          icon="notebook-edit-outline"
          label={t('questions.thread.logRepair')}
          onPress={() => logRepair(question)}
        />
      </View>
    );
  }
  if (status === 'answered' && answer) {
    return (
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <Text variant="small" colour="muted">
          {t('questions.thread.wasHelpful')}
        </Text>
        <Chip
          icon="thumb-up-outline"
          label={t('questions.thread.yes')}
          chosen={answer.helpful}
          onPress={() => onHelpful(answer)}
        />
        <Chip icon="check" label={t('questions.thread.solved')} onPress={onSolved} />
      </View>
    );
  }
  return (
    <View className="items-center gap-2 px-6 py-4">
      <IconDisc
        name={claim ? 'account-wrench-outline' : 'bell-ring-outline'}
        size={48}
        tone={claim ? 'primary' : 'info'}
      />
      <Text variant="small" colour="muted" align="center">
        {t(claim ? 'questions.thread.beingRead' : 'questions.thread.waiting')}
      </Text>
    </View>
  );
}
