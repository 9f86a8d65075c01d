import { LIMITS } from '@chageun/domain/contracts/limits';
import { dangerSignsIn } from '@chageun/domain/rules/safety';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/common/useOnline';
import type { CarChoice } from '../../hooks/questions/useAskableCars';
import { type AskFormState, useAskForm } from '../../hooks/questions/useAskForm';
import { formatSpan } from '../../utils/dates';
import { Button, FieldNote, IconButton, Screen, SectionTitle, Text, TextField } from '../kit';
import { PhotoTray } from '../photos/PhotoTray';
import { AskedCar } from './AskedCar';
import { CategoryTiles } from './CategoryTiles';
import { SafetyAdvice, SafetyCaution } from './SafetyAdvice';
import { LampPicker, TimingPrompts } from './SymptomPrompts';

export function AskForm({ choice }: { choice: CarChoice }): ReactElement {
  const { t } = useTranslation();
  const form = useAskForm(choice.vehicle);
  const { draft, edit, errors, dangerSigns, uploads } = form;
  // The advice stands under whatever raised it, so that the field being typed in does not move.
  const raisedByLamp = dangerSignsIn('', draft.lamps).length > 0;
  const advice = dangerSigns.length > 0 && <SafetyAdvice signs={dangerSigns} />;
  return (
    <Screen
      title={t('questions.ask.title')}
      back="/advice"
      actions={
        draft.id !== undefined && (
          <IconButton icon="restart" label={t('questions.ask.startOver')} onPress={form.startOver} />
        )
      }
      footer={
        <>
          <SendingNote form={form} />
          <Button
            label={t('questions.ask.send')}
            busy={form.sending || uploads.isUploading}
            onPress={form.send}
          />
        </>
      }
    >
      <AskedCar choice={choice} form={form} />
      <SectionTitle title={t('questions.ask.where')} />
      <CategoryTiles
        label={t('questions.ask.where')}
        chosen={draft.category}
        onChoose={(category) => edit({ category })}
      />
      {errors.category !== undefined && <FieldNote tone="error" text={errors.category} />}
      {draft.category && (
        <>
          <LampPicker form={form} />
          {raisedByLamp ? advice : <SafetyCaution category={draft.category} />}
          <TimingPrompts form={form} />
        </>
      )}
      <TextField
        multiline
        label={t('questions.ask.body')}
        placeholder={t('questions.ask.bodyHint')}
        maxLength={LIMITS.textLength}
        value={draft.body}
        error={errors.body}
        onChangeText={(body) => edit({ body })}
      />
      {!raisedByLamp && advice}
      <PhotoTray uploads={uploads} />
    </Screen>
  );
}

/** One line that stays in view above the keyboard. */
function SendingNote({
  form: { problem, dangerSigns, preview },
}: {
  form: AskFormState;
}): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const wait = preview.data?.usualWaitMinutes ?? null;
  if (problem) return <FieldNote tone="error" text={problem} />;
  if (dangerSigns.length > 0) {
    return (
      <Text variant="smallStrong" colour="error" align="center">
        {t('questions.safety.brief')}
      </Text>
    );
  }
  const note = online
    ? wait !== null && t('questions.ask.usualWait', { span: formatSpan(wait) })
    : t('questions.ask.offline');
  return note ? (
    <Text variant="small" colour="muted" align="center">
      {note}
    </Text>
  ) : null;
}
