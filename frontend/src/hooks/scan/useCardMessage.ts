import { cardMessagesSchema } from '@chageun/domain/contracts/receipts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { queueReceipt } from '../../data/receiptQueue';
import { readCardMessages } from '../../data/receipts';
import { device } from '../../device';
import { failureText } from '../../i18n/failureText';

export interface CardMessage {
  isOpen: boolean;
  setOpen: (open: boolean) => void;
  control: Control<{ text: string }>;
  paste: () => void;
  reading: boolean;
  read: () => void;
}

export function useCardMessage(vehicleId: string, onQueued: (receiptId: string) => void): CardMessage {
  const [isOpen, setOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(cardMessagesSchema), defaultValues: { text: '' } });

  // A phone copies one message at a time, and a pump sends three.
  async function paste(): Promise<void> {
    const copied = await device().clipboard.readText();
    form.setValue('text', `${form.getValues('text')}\n\n${copied}`.trim(), { shouldValidate: true });
  }

  async function read({ text }: { text: string }): Promise<void> {
    const reading = await readCardMessages(text);
    if (reading.outcome !== 'read') {
      return form.setError('text', {
        message: reading.outcome === 'notSpending' ? 'scan.paste.notSpending' : 'scan.paste.noPayment',
      });
    }
    onQueued(await queueReceipt(vehicleId, { reading }));
    setOpen(false);
  }

  return {
    isOpen,
    setOpen,
    control: form.control,
    paste: () => void paste(),
    reading: form.formState.isSubmitting,
    read: () =>
      void form
        .handleSubmit(read)()
        .catch((failure: unknown) => form.setError('text', { message: failureText(failure) })),
  };
}
