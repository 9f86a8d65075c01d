import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { useEngineerThread } from '../../hooks/console/useEngineerThread';
import { formatDate } from '../../utils/dates';
import { ActionSheet, Button, IconButton, Loaded, Notice, Pill, Screen, Sheet, StaleNotice } from '../kit';
import { CloseSheet } from '../questions/CloseSheet';
import { threadTitle } from '../questions/looks';
import { QuestionStatusPill } from '../questions/Pills';
import { QuestionThread } from '../questions/QuestionThread';
import { DeskAnswerForm, PhoneAnswerForm } from './AnswerForm';
import { CarPane } from './CarPane';

interface QuestionPaneProps {
  id: string;
  nextId: string | undefined;
  onChoose: (id: string | undefined) => void;
}

const ROOM_FOR_THIRD_PANE = 1_260;

export function QuestionPane({ id, nextId, onChoose }: QuestionPaneProps): ReactElement {
  const { t } = useTranslation();
  const { query, composer, closing, isMine, colleaguesClaim, claiming, setHeld } = useEngineerThread(id);
  const [sheet, setSheet] = useState<'menu' | 'car' | null>(null);
  const { top } = useSafeAreaInsets();
  const wide = useWideScreen();
  const carBeside = useWindowDimensions().width >= ROOM_FOR_THIRD_PANE;
  const AnswerForm = wide ? DeskAnswerForm : PhoneAnswerForm;
  const title = threadTitle(query.data?.category);
  const status = query.data?.status;
  const canAct = status !== 'closed' && !colleaguesClaim;
  const car = query.data && <CarPane question={query.data} onOpen={onChoose} />;

  const actions = status && (
    <>
      {status !== 'open' && <QuestionStatusPill status={status} />}
      {status === 'open' && isMine && <Pill tone="chosen" label={t('questions.answer.mine')} />}
      {status === 'open' && canAct && !isMine && (
        <Button
          small
          kind="tonal"
          label={t('questions.answer.claim')}
          busy={claiming}
          onPress={() => setHeld(true)}
        />
      )}
      {canAct && (
        <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setSheet('menu')} />
      )}
    </>
  );

  return (
    <View className="flex-1 flex-row">
      <Screen
        wide
        scrolls={false}
        title={title}
        back={!wide && (() => onChoose(undefined))}
        actions={actions}
      >
        <Loaded inset query={query} skeleton={[160, 260]}>
          {(question) => (
            <>
              {!carBeside && (
                <View className="px-3 pb-2">
                  <Notice
                    tone="neutral"
                    icon="car-info"
                    message={t('questions.answer.carAndHistory')}
                    onPress={() => setSheet('car')}
                  />
                </View>
              )}
              <QuestionThread question={question}>
                {status === 'open' && question.dangerSigns.length > 0 && (
                  <Notice
                    tone="error"
                    title={t('questions.answer.warned')}
                    message={question.dangerSigns
                      .map((sign) => t(`questions.safety.sign.${sign}`))
                      .join('\n')}
                  />
                )}
                {status !== 'open' && nextId !== undefined && (
                  <Button
                    kind="text"
                    icon="arrow-right"
                    label={t('questions.answer.next')}
                    onPress={() => onChoose(nextId)}
                  />
                )}
                <StaleNotice failed={query.error !== null} onRetry={() => void query.refetch()} />
              </QuestionThread>
              {canAct && <AnswerForm car={question.car} composer={composer} />}
              {colleaguesClaim && (
                <View className="p-3">
                  <Notice
                    tone="chosen"
                    icon="account-lock-outline"
                    message={t('questions.answer.taken', {
                      name: colleaguesClaim.engineerName,
                      time: formatDate(colleaguesClaim.until, 'time'),
                    })}
                  />
                </View>
              )}
              <CloseSheet question={question} closing={closing} />
            </>
          )}
        </Loaded>
      </Screen>
      {carBeside && (
        <View className="w-[280px]" style={{ paddingTop: top }}>
          <ScrollView tabIndex={0} contentContainerStyle={{ padding: 12, paddingLeft: 4 }}>
            {car}
          </ScrollView>
        </View>
      )}
      <Sheet title={t('questions.car.title')} open={sheet === 'car'} onClose={() => setSheet(null)}>
        {car}
      </Sheet>
      <ActionSheet
        title={title}
        open={sheet === 'menu'}
        onClose={() => setSheet(null)}
        actions={[
          isMine && {
            icon: 'undo-variant',
            label: t('questions.answer.release'),
            onPress: () => setHeld(false),
          },
          { icon: 'check', label: t('questions.thread.close'), onPress: closing.begin },
        ]}
      />
    </View>
  );
}
