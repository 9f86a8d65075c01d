import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../theme/icons';
import { usePalette } from '../../theme/usePalette';
import { ListRow } from '../kit';

interface BusyRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  busy: boolean;
  start: () => void;
}

/** A row that does something in place. While it works, it shows a spinner and ignores taps. */
export function BusyRow({ busy, start, ...row }: BusyRowProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const press = (): void => {
    if (!busy) start();
  };
  return (
    <ListRow
      {...row}
      onPress={press}
      trailing={busy && <ActivityIndicator aria-label={t('common.loading')} color={primary} />}
    />
  );
}
