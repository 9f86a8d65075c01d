import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/failure';
import { addVehicle, updateVehicle } from '../../data/vehicles';
import { carFormSchema, type CarValues, type CheckedCar, valuesOfCar } from '../../forms/car';
import { toast } from '../../stores/feedback';
import { carAddress } from '../../utils/carLinks';
import { goBack } from '../../utils/navigation';
import { useLeaveGuard } from '../common/useLeaveGuard';

interface CarFormModel {
  form: UseFormReturn<CarValues, unknown, CheckedCar>;
  save: () => void;
  isSaving: boolean;
}

/** Edits a car that has an id, and adds one that has none. */
export function useCarForm(car: Partial<Vehicle>): CarFormModel {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(carFormSchema), defaultValues: valuesOfCar(car) });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function save(checked: CheckedCar): Promise<void> {
    await (car.id ? updateVehicle(car.id, checked) : addVehicle({ ...checked, specSource: 'manual' }));
    toast.success(t(car.id ? 'garage.edit.saved' : 'garage.add.added'));
    allowLeaving();
    if (car.id) goBack(carAddress(car.id, 'specs'));
    else router.dismissTo('/garage');
  }

  function explain(failure: unknown): void {
    if (!failedWith(failure, 'duplicate_plate')) return toast.failure(failure);
    form.setError('plate', { message: 'garage.errors.duplicate_plate' }, { shouldFocus: true });
  }

  return {
    form,
    save: () => void form.handleSubmit(save)().catch(explain),
    isSaving: form.formState.isSubmitting,
  };
}
