import { router } from 'expo-router';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendReport } from '../../data/reports';
import { BLANK_REPORT, reportFormSchema, type ReportValues } from '../../forms/report';
import { toast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { useDraftForm } from '../common/useDraftForm';
import { useVehicles } from '../garage/useVehicles';
import { type PhotoUploads, usePhotoUploads } from '../photos/usePhotoUploads';

interface ReportFormModel {
  form: UseFormReturn<ReportValues>;
  uploads: PhotoUploads;
  send: () => void;
  isSending: boolean;
}

export function useReportForm(plate: string, returnedModel: string): ReportFormModel {
  const { t } = useTranslation();
  const isInGarage = useVehicles().data?.some((car) => car.plate === plate);
  const { form, clearDraft } = useDraftForm(`report:${plate}`, reportFormSchema, BLANK_REPORT);
  const { field: images } = useController({ control: form.control, name: 'images' });
  const uploads = usePhotoUploads({ urls: images.value, onChange: images.onChange, max: 1 });

  async function send({ maker, model, note, images: [imageUrl] }: ReportValues): Promise<void> {
    await sendReport({ plate, returnedModel, correctModel: `${maker} ${model}`, note, imageUrl });
    clearDraft();
    toast.success(t('reports.sent'));
    if (isInGarage) goBack();
    else router.replace({ pathname: '/cars/manual', params: { plate, maker, model } });
  }

  return {
    form,
    uploads,
    send: () => void form.handleSubmit(send)().catch(toast.failure),
    isSending: form.formState.isSubmitting,
  };
}
