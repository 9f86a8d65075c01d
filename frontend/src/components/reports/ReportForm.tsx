import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useModelWording } from '../../hooks/garage/useModels';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { ModelField } from '../garage/ModelField';
import { Button, Card, DetailRow, FormField, Notice, PlateBadge, Screen, SectionTitle } from '../kit';
import { PhotoTray } from '../photos/PhotoTray';

export function ReportForm({ plate, returnedModel }: { plate: string; returnedModel: string }): ReactElement {
  const { t } = useTranslation();
  const worded = useModelWording();
  const { form, uploads, send, isSending } = useReportForm(plate, returnedModel);
  return (
    <Screen
      title={t('reports.title')}
      footer={
        <Button
          label={t('reports.send')}
          busy={isSending || uploads.isUploading}
          disabled={uploads.hasFailed}
          onPress={send}
        />
      }
    >
      <Card>
        <DetailRow label={t('garage.plate.label')} value={<PlateBadge plate={plate} />} />
        <DetailRow label={t('reports.returned')} value={worded(returnedModel) || t('reports.nothingFound')} />
      </Card>
      <SectionTitle title={t('reports.question')} />
      <FormProvider {...form}>
        <ModelField />
      </FormProvider>
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('reports.note')}
        placeholder={t('reports.noteExample')}
      />
      <SectionTitle title={t('reports.photo')} />
      <Notice icon="shield-lock-outline" message={t('reports.coverDetails')} />
      <PhotoTray uploads={uploads} />
    </Screen>
  );
}
