import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { type EnergyCategory, isEnergy } from '@chageun/domain/rules/expense';
import { useState } from 'react';
import { useVehicles } from '../garage/useVehicles';
import { canLog, type ExpenseFields } from './useExpenseFields';

export interface CarChoice {
  vehicle: Vehicle;
  /** What the receipt is for, while that is something this car cannot log. */
  misfit: EnergyCategory | null;
  cars: Vehicle[];
  isOpen: boolean;
  open: () => void;
  close: () => void;
  choose: (vehicle: Vehicle) => void;
}

/** Lets a new entry move to another car, and asks unprompted when its receipt cannot be this car's. */
export function useCarChoice(reading: ScannedReceipt | null, { vehicle, moveTo }: ExpenseFields): CarChoice {
  const active = useVehicles().data?.filter(({ status }) => status === 'active') ?? [];
  const [asked, setAsked] = useState(false);
  const [answeredFor, setAnsweredFor] = useState<ScannedReceipt | null>(null);
  const read = reading === answeredFor ? null : reading?.category;
  const misfit = read && isEnergy(read) && !canLog(vehicle, read) ? read : null;
  const close = (): void => {
    setAsked(false);
    setAnsweredFor(reading);
  };
  return {
    vehicle,
    misfit,
    cars: misfit ? active.filter((car) => canLog(car, misfit)) : active,
    isOpen: asked || misfit !== null,
    open: () => setAsked(true),
    close,
    choose: (chosen) => {
      close();
      moveTo(chosen);
    },
  };
}
