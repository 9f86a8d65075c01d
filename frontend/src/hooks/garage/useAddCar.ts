import type { SpecRecord } from '@chageun/domain/contracts/catalogue';
import { parsePlate } from '@chageun/domain/rules/plate';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addVehicle, lookUpPlate } from '../../data/vehicles';
import {
  type CheckedStart,
  plateFormSchema,
  type PlateValues,
  startFormSchema,
  type StartValues,
  valuesOfStart,
} from '../../forms/car';
import { toast } from '../../stores/feedback';
import { reportAddress } from '../../utils/carLinks';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useVehicles } from './useVehicles';

export interface AddCarModel {
  plateForm: UseFormReturn<PlateValues>;
  lookUp: () => void;
  isLookingUp: boolean;
  /** Why the lookup has no answer, which is not the same as "not found". */
  failure: Error | null;
  isNotFound: boolean;
  found: SpecRecord | null;
  changePlate: () => void;
  enterByHand: () => void;
  report: () => void;
  startForm: UseFormReturn<StartValues, unknown, CheckedStart>;
  save: () => void;
  isSaving: boolean;
}

export function useAddCar(): AddCarModel {
  const { t } = useTranslation();
  const cars = useVehicles().data ?? [];
  const plateForm = useForm({ resolver: zodResolver(plateFormSchema), defaultValues: { plate: '' } });
  const startForm = useForm({ resolver: zodResolver(startFormSchema), defaultValues: valuesOfStart() });
  const allowLeaving = useLeaveGuard(startForm.formState.isDirty);
  const typed = useWatch({ control: plateForm.control, name: 'plate' });
  const plate = parsePlate(typed) ?? typed;
  // Lookups are counted, so one runs only when it is asked for. Its answer holds until the plate changes.
  const lookup = useMutation({ mutationFn: lookUpPlate });
  const answer = lookup.variables === plate ? lookup : undefined;
  const found = answer?.data ?? null;

  function lookUp(checked: PlateValues): void {
    if (cars.some((car) => car.status === 'active' && car.plate === checked.plate))
      plateForm.setError('plate', { message: 'garage.errors.duplicate_plate' });
    else lookup.mutate(checked.plate);
  }

  async function save(start: CheckedStart): Promise<void> {
    if (!found) return;
    await addVehicle({ ...found, ...start, specSource: 'lookup' });
    toast.success(t('garage.add.added'));
    allowLeaving();
    router.dismissTo('/garage');
  }

  return {
    plateForm,
    lookUp: () => void plateForm.handleSubmit(lookUp)(),
    isLookingUp: answer?.isPending ?? false,
    failure: answer?.error ?? null,
    isNotFound: answer?.data === null,
    found,
    changePlate: () => {
      startForm.reset();
      lookup.reset();
    },
    enterByHand: () => router.push({ pathname: '/cars/manual', params: { plate } }),
    report: () => {
      startForm.reset();
      router.push(reportAddress(plate, found));
    },
    startForm,
    save: () => void startForm.handleSubmit(save)().catch(toast.failure),
    isSaving: startForm.formState.isSubmitting,
  };
}
