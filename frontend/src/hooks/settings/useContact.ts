import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { openURL } from 'expo-linking';
import { contactQuery } from '../../data/account';
import { toast } from '../../stores/feedback';

interface Contact {
  email: string | undefined;
  write: () => void;
}

export function useContact(): Contact {
  const { t } = useTranslation();
  const { data, refetch } = useQuery(contactQuery);
  const write = (): void => {
    if (data) {
      openURL(`mailto:${data.email}`).catch(() => toast.info(t('settings.noMailApp', data)));
    } else {
      toast.error(t('common.errors.network'));
      void refetch();
    }
  };
  return { email: data?.email, write };
}
