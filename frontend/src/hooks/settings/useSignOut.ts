import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signOut, signOutEverywhere } from '../../data/account';
import { useReceiptQueue } from '../../data/receiptQueue';
import { confirm, toast } from '../../stores/feedback';
import { useUnsentCount } from '../log/useUnsentCount';

export interface Errand {
  start: () => void;
  busy: boolean;
}

const SIGN_OUT = { here: signOut, everywhere: signOutEverywhere };

export function useSignOut(reach: keyof typeof SIGN_OUT): Errand {
  const { t } = useTranslation();
  const waitingReceipts = useReceiptQueue(
    ({ receipts }) => receipts.filter(({ stage }) => stage !== 'differs').length,
  );
  const unsent = useUnsentCount() + waitingReceipts;
  const { mutate, isPending } = useMutation({ mutationFn: SIGN_OUT[reach], onError: toast.failure });
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: t(`settings.signOut.${reach}Title`),
      message:
        unsent > 0 ? t('settings.signOut.unsent', { count: unsent }) : t(`settings.signOut.${reach}Message`),
      confirmLabel: t('settings.signOut.here'),
      destructive: unsent > 0,
    });
    if (agreed) mutate();
  };
  return { start: () => void ask(), busy: isPending };
}
