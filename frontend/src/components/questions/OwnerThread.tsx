import { dangerSignsIn, standingSigns } from '@chageun/domain/rules/safety';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnerThread } from '../../hooks/questions/useOwnerThread';
import { ActionSheet, IconButton, Loaded, Notice, Screen, Sheet, StaleNotice } from '../kit';
import { Composer } from '../thread/Composer';
import { CarFacts } from './CarFacts';
import { CloseSheet } from './CloseSheet';
import { threadTitle } from './looks';
import { NextStep } from './NextStep';
import { QuestionStatusPill } from './Pills';
import { QuestionThread } from './QuestionThread';
import { SafetyAdvice } from './SafetyAdvice';

const INVITATION = { open: 'addMore', answered: 'followUp', closed: 'reopen' } as const;

export function OwnerThread({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { query, composer, closing, toggleHelpful, remove } = useOwnerThread(id);
  const [sheet, setSheet] = useState<'menu' | 'car' | null>(null);
  return (
    <Screen
      title={threadTitle(query.data?.category)}
      back="/advice"
      scrolls={false}
      actions={
        query.data && (
          <>
            <QuestionStatusPill status={query.data.status} />
            <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setSheet('menu')} />
          </>
        )
      }
    >
      <Loaded inset query={query} skeleton={[120, 260]}>
        {(question) => (
          <>
            <QuestionThread question={question}>
              {standingSigns(question).length > 0 && <SafetyAdvice signs={standingSigns(question)} />}
              <NextStep question={question} onHelpful={toggleHelpful} onSolved={closing.begin} />
              <StaleNotice failed={query.error !== null} onRetry={() => void query.refetch()} />
            </QuestionThread>
            {dangerSignsIn(composer.draft.body).length > 0 && (
              <View className="px-3 py-2">
                <Notice
                  tone="error"
                  title={t('questions.safety.brief')}
                  message={t('questions.safety.whoToCall')}
                />
              </View>
            )}
            <Composer
              composer={composer}
              placeholder={t(`questions.thread.${INVITATION[question.status]}`)}
            />
            <ActionSheet
              title={threadTitle(question.category)}
              open={sheet === 'menu'}
              onClose={() => setSheet(null)}
              actions={[
                { icon: 'car-info', label: t('questions.sent.title'), onPress: () => setSheet('car') },
                question.status !== 'closed' && {
                  icon: 'check',
                  label: t('questions.thread.close'),
                  onPress: closing.begin,
                },
                {
                  icon: 'trash-can-outline',
                  label: t('questions.thread.delete'),
                  destructive: true,
                  onPress: remove,
                },
              ]}
            />
            <Sheet title={t('questions.sent.title')} open={sheet === 'car'} onClose={() => setSheet(null)}>
              <CarFacts context={question} />
            </Sheet>
            <CloseSheet question={question} closing={closing} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
