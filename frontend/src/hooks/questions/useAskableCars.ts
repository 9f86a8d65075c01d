import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BLANK_QUESTION, QUESTION_DRAFT_KEY } from '../../forms/question';
import { useDraft } from '../common/useDraft';
import { useVehicles } from '../garage/useVehicles';

export interface CarChoice {
  vehicles: Vehicle[];
  vehicle: Vehicle;
  choose: (id: string) => void;
}

/** The car that the owner came from is chosen first, then the one in their draft. */
export function useAskableCars(): { query: UseQueryResult<Vehicle[]>; choice: CarChoice | undefined } {
  const [chosenId, choose] = useState(useLocalSearchParams<{ vehicleId?: string }>().vehicleId);
  const { draft } = useDraft(QUESTION_DRAFT_KEY, BLANK_QUESTION);
  const wantedId = chosenId ?? draft.vehicleId;
  const query = useVehicles();
  const vehicles = query.data?.filter(({ id, status }) => status === 'active' || id === wantedId) ?? [];
  const vehicle = vehicles.find(({ id }) => id === wantedId) ?? vehicles[0];
  return { query, choice: vehicle && { vehicles, vehicle, choose } };
}
