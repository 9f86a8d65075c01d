import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonForm } from '../../forms/booking';
import type { ReasonPrompt } from '../../hooks/bookings/useBookingSteps';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { Button, Chip, ChipRow, FormField, Sheet } from '../kit';

const USUAL_REASONS = ['busy', 'parts', 'work'] as const;

export function ReasonSheet({
  bookingId,
  step,
  busy,
  failure,
  send,
  close,
}: ReasonPrompt & { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const { form, clearDraft } = useDraftForm(`booking-reason:${bookingId}`, reasonForm, { reason: '' });
  const submit = form.handleSubmit(({ reason }) => {
    clearDraft();
    send(reason);
  });
  return (
    <Sheet
      open
      title={t(`bookings.reason.${step}`)}
      onClose={close}
      footer={<Button label={t(`bookings.steps.${step}`)} busy={busy} onPress={() => void submit()} />}
    >
      <ChipRow>
        {USUAL_REASONS.map((usual) => t(`bookings.reason.usual.${usual}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormField
        control={form.control}
        name="reason"
        multiline
        label={t('bookings.reason.label')}
        hint={t('bookings.reason.hint')}
        error={failure}
      />
    </Sheet>
  );
}
