import type { OdometerEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { findOdometerConflict, type Reading } from '@chageun/domain/rules/odometer';
import { groupDigits } from '@chageun/domain/rules/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type CheckedOdometer, odometerFormSchema, type OdometerValues } from '../../forms/odometerReading';
import { toast } from '../../stores/feedback';
import { today } from '../../utils/dates';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useCarLog } from '../log/useCarLog';
import { useLogActions } from '../log/useLogActions';
import { confirmReading } from './confirmations';
import { usePreviousReading } from './usePreviousReading';

export interface OdometerFormOptions {
  vehicle: Vehicle;
  entry?: OdometerEntry;
  onDone: (vehicle: Vehicle) => void;
}

interface OdometerFormModel {
  control: Control<OdometerValues, unknown, CheckedOdometer>;
  date: string;
  setDate: (date: string) => void;
  previous: Reading | undefined;
  driven: string | undefined;
  saving: boolean;
  save: () => void;
  remove: (entry: OdometerEntry) => void;
}

export function useOdometerForm({ vehicle, entry, onDone }: OdometerFormOptions): OdometerFormModel {
  const { t } = useTranslation();
  const { timeline } = useCarLog(vehicle);
  const { saveReading, deleteEntry } = useLogActions();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(odometerFormSchema),
    defaultValues: { km: groupDigits(String(entry?.km ?? '')), date: entry?.date ?? today() },
  });
  const [km, date] = useWatch({ control, name: ['km', 'date'] });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function finish(writing: Promise<unknown>): Promise<void> {
    try {
      await writing;
    } catch {
      return toast.error(t('expense.saveFailed'));
    }
    allowLeaving();
    onDone(vehicle);
  }

  async function save(checked: CheckedOdometer): Promise<void> {
    const draft = { ...checked, id: entry?.id, vehicleId: vehicle.id };
    const conflict = findOdometerConflict(timeline, draft);
    if (conflict && !(await confirmReading(draft.km, conflict))) return;
    await finish(saveReading(draft, { odometerConfirmed: conflict !== null }));
  }

  return {
    control,
    date,
    setDate: (chosen) => setValue('date', chosen, { shouldDirty: true }),
    ...usePreviousReading(timeline, entry?.id, date, km),
    saving: formState.isSubmitting,
    save: () => void handleSubmit(save)(),
    remove: (removed) => void finish(deleteEntry(removed)),
  };
}
