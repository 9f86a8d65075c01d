import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { isPriced } from '@chageun/domain/rules/value';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { saleSummary, type SaleSummary } from '../../utils/sell/saleSummary';
import { useDraft } from '../common/useDraft';
import { useToday } from '../log/useToday';
import { useCarCare, type Gathered } from '../maintenance/useCarCare';
import { useValueEstimate } from '../value/useValueEstimate';

export interface SaleChoices {
  showPlate: boolean;
  showPrice: boolean;
}

interface SaleSummaryState {
  query: Gathered<SaleSummary>;
  hasPrice: boolean;
  choices: SaleChoices;
  choose: (change: Partial<SaleChoices>) => void;
}

// A plate identifies its owner, so it stays out until they put it in.
const FIRST_CHOICES: SaleChoices = { showPlate: false, showPrice: true };

export function useSaleSummary(vehicle: Vehicle): SaleSummaryState {
  const { t } = useTranslation();
  const today = useToday();
  const { data: care, ...loading } = useCarCare(vehicle);
  const value = useValueEstimate(vehicle);
  const { draft: choices, updateDraft: choose } = useDraft(`sell:${vehicle.id}`, FIRST_CHOICES);
  const priced = value.data && isPriced(value.data) ? value.data : null;

  const data = useMemo(() => {
    if (!care) return undefined;
    const { expenses, timeline, items, loggedItems } = care;
    const estimate = choices.showPrice ? priced : null;
    return saleSummary(
      {
        vehicle,
        expenses,
        timeline,
        namedItems: [...loggedItems, ...items],
        showPlate: choices.showPlate,
        estimate,
        today,
      },
      t,
    );
  }, [vehicle, care, choices, priced, today, t]);

  const query = {
    ...loading,
    data,
    error: loading.error ?? value.error,
    refetch: () => Promise.all([loading.refetch(), value.refetch()]),
  };
  return { query, hasPrice: priced !== null, choices, choose };
}
