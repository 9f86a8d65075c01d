import type { LastDone, ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lastDoneFormSchema, type LastDoneValues } from '../../forms/lastDone';
import { confirm, toast } from '../../stores/feedback';
import { useServiceMarks } from './useServiceMarks';

export interface LastDoneSubject {
  vehicle: Vehicle;
  item: ServiceItem;
  mileageKm: number;
  onClose: () => void;
}

interface LastDoneForm {
  control: Control<LastDoneValues, unknown, LastDone>;
  saving: boolean;
  failure: Error | null;
  save: () => void;
  close: () => void;
}

export function useLastDoneForm({ vehicle, item, mileageKm, onClose }: LastDoneSubject): LastDoneForm {
  const { t } = useTranslation();
  const { saving } = useServiceMarks(vehicle);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(lastDoneFormSchema(mileageKm)),
    defaultValues: { date: '', km: '' },
  });

  const onSuccess = (): void => {
    onClose();
    toast.success(t('maintenance.mark.saved'));
  };
  const save = handleSubmit((done) => saving.mutate({ ...done, key: item.key }, { onSuccess }));
  const close = async (): Promise<void> => {
    const question = {
      title: t('common.leave.title'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
    };
    if (getValues('km') === '' || (await confirm(question))) onClose();
  };
  return {
    control,
    saving: saving.isPending,
    failure: saving.error,
    save: () => void save(),
    close: () => void close(),
  };
}
