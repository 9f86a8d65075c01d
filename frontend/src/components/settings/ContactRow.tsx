import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContact } from '../../hooks/settings/useContact';
import { ListRow } from '../kit';

export function ContactRow(): ReactElement {
  const { t } = useTranslation();
  const { email, write } = useContact();
  return <ListRow chevron icon="lifebuoy" title={t('settings.contact')} detail={email} onPress={write} />;
}
