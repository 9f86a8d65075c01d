import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholeLogExport } from '../../hooks/settings/useWholeLogExport';
import { BusyRow } from './BusyRow';

export function ExportRow({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const wholeLogExport = useWholeLogExport();
  return (
    <BusyRow
      icon="file-download-outline"
      title={title}
      detail={t('settings.exportDetail')}
      {...wholeLogExport}
    />
  );
}
