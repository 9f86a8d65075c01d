import type { QuestionStatus, Urgency } from '@chageun/domain/contracts/questions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../kit';
import { STATUS_TONE, URGENCY_LOOK } from './looks';

export function QuestionStatusPill({ status }: { status: QuestionStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONE[status]} label={t(`questions.status.${status}`)} />;
}

export function UrgencyPill({ urgency }: { urgency: Urgency }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...URGENCY_LOOK[urgency]} label={t(`questions.urgency.${urgency}`)} />;
}
