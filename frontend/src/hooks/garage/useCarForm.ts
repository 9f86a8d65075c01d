import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { findOdometerConflict, STARTING_READING_ID } from '@chageun/domain/rules/odometer';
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
import { confirmReading } from '../expense/confirmations';
import { useCarLog } from '../log/useCarLog';

const NO_LOG = { id: '', startOdometerKm: 0, startOdometerDate: '' };
const FIRST_IN_ITS_DAY = new Date(0).toISOString();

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
  const { timeline } = useCarLog({ ...NO_LOG, ...car });

  /** A new starting reading that contradicts the log is confirmed like any other reading. */
  async function confirmStart({
    startOdometerKm: km,
    startOdometerDate: date,
  }: CheckedCar): Promise<boolean> {
    if (km === car.startOdometerKm && date === car.startOdometerDate) return true;
    const logged = timeline.filter(({ id }) => id !== STARTING_READING_ID);
    const conflict = findOdometerConflict(logged, { km, date, createdAt: FIRST_IN_ITS_DAY });
    return !conflict || confirmReading(km, conflict);
  }

  async function save(checked: CheckedCar): Promise<void> {
    if (!(await confirmStart(checked))) return;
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
