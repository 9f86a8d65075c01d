import type { CarSpec } from '@chageun/domain/contracts/catalogue';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { QUESTION_LIMITS, urgencySchema } from '@chageun/domain/contracts/questions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AnswerComposer } from '../../hooks/console/useEngineerThread';
import { usePalette } from '../../theme/usePalette';
import { dotted } from '../../utils/format';
import { Button, Card, Chip, ChipRow, FieldNote, IconButton, Sheet, SheetTextField, TextField } from '../kit';
import { PhotoTray } from '../photos/PhotoTray';
import { URGENCY_LOOK } from '../questions/looks';
import { Composer } from '../thread/Composer';
import { sendShortcut } from '../thread/sendShortcut';
import { SavedRepliesChip } from './SavedRepliesChip';
import { ServiceItemChips } from './ServiceItemChips';

interface AnswerFormProps {
  car: CarSpec;
  composer: AnswerComposer;
}

/** At a desk, every part of an answer is in view at once. */
export function DeskAnswerForm({ car, composer }: AnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, edit, uploads, canSend, sending, problem, send } = composer;
  return (
    <Card size="summary" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FindingFields composer={composer} />
        <TextField
          multiline
          label={t('questions.answer.body')}
          placeholder={t('questions.answer.shortcut')}
          maxLength={LIMITS.textLength}
          value={draft.body}
          onChangeText={(body) => edit({ body })}
          onKeyPress={sendShortcut(send)}
        />
        <PhotoTray uploads={uploads} hideWhenEmpty />
      </ScrollView>
      {problem !== null && <FieldNote tone="error" text={problem} />}
      <View className="flex-row items-end gap-1.5">
        <View className="flex-1">
          <ChipRow>
            <ServiceItemChips car={car} composer={composer} />
            <SavedRepliesChip composer={composer} />
          </ChipRow>
        </View>
        <IconButton
          icon="camera-outline"
          label={t('thread.addPhoto')}
          disabled={uploads.isFull}
          onPress={uploads.add}
        />
        <Button
          small
          label={t('common.send')}
          busy={sending}
          disabled={!canSend && !sending}
          onPress={send}
        />
      </View>
    </Card>
  );
}

/** On a phone the question stays in view, and the rest of an answer waits behind chips. */
export function PhoneAnswerForm({ car, composer }: AnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const { urgency, cause } = composer.draft;
  return (
    <>
      <View className="px-3 pt-2.5" style={{ backgroundColor: palette.bar }}>
        <ChipRow scrolls>
          <Chip
            icon={urgency ? URGENCY_LOOK[urgency].icon : 'stethoscope'}
            label={
              dotted(urgency && t(`questions.urgency.${urgency}`), cause) || t('questions.answer.findings')
            }
            onPress={() => setOpen(true)}
          />
          <ServiceItemChips car={car} composer={composer} />
          <SavedRepliesChip composer={composer} />
        </ChipRow>
      </View>
      <Composer composer={composer} placeholder={t('questions.answer.body')} />
      <Sheet
        title={t('questions.answer.findings')}
        open={open}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        <FindingFields composer={composer} />
      </Sheet>
    </>
  );
}

function FindingFields({ composer: { draft, edit, send } }: { composer: AnswerComposer }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="group"
        aria-label={t('questions.answer.urgency')}
        className="flex-row flex-wrap items-center gap-1.5"
      >
        {urgencySchema.options.map((urgency) => (
          <Chip
            key={urgency}
            label={t(`questions.urgency.${urgency}`)}
            chosen={draft.urgency === urgency}
            onPress={() => edit({ urgency: draft.urgency === urgency ? null : urgency })}
          />
        ))}
      </View>
      <SheetTextField
        label={t('questions.thread.cause')}
        maxLength={QUESTION_LIMITS.causeLength}
        value={draft.cause}
        onChangeText={(cause) => edit({ cause })}
        onKeyPress={sendShortcut(send)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { margin: 12, marginTop: 4, maxHeight: '60%' },
  fields: { gap: 10 },
});
