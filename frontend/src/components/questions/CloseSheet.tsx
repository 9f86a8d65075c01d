import { type Question, QUESTION_LIMITS } from '@chageun/domain/contracts/questions';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/common/useUser';
import type { Closing } from '../../hooks/questions/useClosing';
import { useLocale } from '../../i18n';
import { Button, Chip, ChipRow, Sheet, SheetTextField } from '../kit';

export function CloseSheet({ question, closing }: { question: Question; closing: Closing }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const forOwner = useUser().role === 'owner';
  const isClosed = question.status === 'closed';
  const suggested = question.messages.flatMap(({ serviceItems }) =>
    serviceItems.map((item) => serviceItemName(item, locale)),
  );
  const likelyFixes = [...new Set([...suggested, t('questions.thread.wentAway')])];
  return (
    <Sheet
      title={t(isClosed ? 'questions.thread.addResolution' : 'questions.thread.close')}
      open={closing.isAsking}
      onClose={closing.dismiss}
      footer={
        <Button
          label={t(isClosed ? 'common.save' : 'questions.thread.close')}
          busy={closing.busy}
          onPress={closing.close}
        />
      }
    >
      {forOwner && (
        <ChipRow>
          {likelyFixes.map((fix) => (
            <Chip
              key={fix}
              label={fix}
              chosen={closing.resolution === fix}
              onPress={() => closing.setResolution(closing.resolution === fix ? '' : fix)}
            />
          ))}
        </ChipRow>
      )}
      <SheetTextField
        multiline
        label={t(forOwner ? 'questions.thread.resolution' : 'questions.answer.closingNote')}
        hint={forOwner ? t('questions.thread.resolutionHint') : undefined}
        error={closing.problem}
        maxLength={QUESTION_LIMITS.resolutionLength}
        value={closing.resolution}
        onChangeText={closing.setResolution}
      />
    </Sheet>
  );
}
