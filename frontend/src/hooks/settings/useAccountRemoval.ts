import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeAccount } from '../../data/account';
import { confirm, toast } from '../../stores/feedback';
import { shownIdentifier } from '../../utils/identifiers';
import { useUser } from '../common/useUser';
import type { Errand } from './useSignOut';

interface AccountRemoval extends Errand {
  account: string;
  isOwner: boolean;
  erasePosts: boolean;
  setErasePosts: (erase: boolean) => void;
}

export function useAccountRemoval(): AccountRemoval {
  const { t } = useTranslation();
  const user = useUser();
  const [erasePosts, setErasePosts] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: removeAccount,
    onSuccess: () => toast.success(t('settings.deletion.done')),
    onError: toast.failure,
  });
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('settings.deletion.keep'),
      destructive: true,
    });
    if (agreed) mutate(erasePosts);
  };
  return {
    account: shownIdentifier(user) ?? user.authId,
    isOwner: user.role === 'owner',
    erasePosts,
    setErasePosts,
    start: () => void ask(),
    busy: isPending,
  };
}
