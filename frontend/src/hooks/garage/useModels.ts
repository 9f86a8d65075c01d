import type { Model } from '@chageun/domain/contracts/catalogue';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { modelsQuery } from '../../data/vehicles';

export function useModels(): UseQueryResult<Model[]> {
  return useQuery(modelsQuery);
}
