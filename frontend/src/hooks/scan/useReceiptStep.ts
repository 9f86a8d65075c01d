import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedReceipt } from '../../data/receiptQueue';
import { useReceiptUpload } from '../../data/receiptReading';
import { failureText } from '../../i18n/failureText';

type Step =
  | { name: 'form' }
  | { name: 'progress'; label: string }
  | { name: 'problem'; title: string; message: string };

/** What to show for one receipt. Once the form has opened it stays, whatever the reading turns out to be. */
export function useReceiptStep({ id, reading, failure }: QueuedReceipt): {
  step: Step;
  enterByHand: () => void;
} {
  const { t } = useTranslation();
  const isSent = useReceiptUpload((upload) => upload.id === id && upload.sent === 1);
  const [formOpened, setFormOpened] = useState(false);

  function stepNow(): Step {
    if (formOpened || failure?.temporary) return { name: 'form' };
    if (failure) return { name: 'problem', title: t('scan.problem.refused'), message: failureText(failure) };
    if (!reading)
      return { name: 'progress', label: t(isSent ? 'scan.progress.reading' : 'scan.progress.sending') };
    if (reading.outcome === 'read') return { name: 'form' };
    return {
      name: 'problem',
      title: t(`scan.problem.${reading.outcome}.title`),
      message: t(`scan.problem.${reading.outcome}.message`),
    };
  }

  const step = stepNow();
  if (step.name === 'form' && !formOpened) setFormOpened(true);
  return { step, enterByHand: () => setFormOpened(true) };
}
