import type { ReportStatus } from '@chageun/domain/contracts/lookup-reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tones';
import { Pill } from '../kit';

const STATUS_TONE: Record<ReportStatus, Tone> = { open: 'info', fixed: 'success', rejected: 'neutral' };

export function ReportStatusPill({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONE[status]} label={t(`reports.status.${status}`)} />;
}
