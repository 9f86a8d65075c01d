import { valueRoutes, type ValueEstimate } from '@chageun/domain/contracts/value';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { call } from './client';

export const valueKeys = {
  estimate: ({ id, modelKey, year }: Vehicle) => ['value', id, modelKey, year] as const,
};

export function fetchEstimate(id: string): Promise<ValueEstimate> {
  return call(valueRoutes.get, { params: { id } });
}

export function refreshEstimate(id: string): Promise<ValueEstimate> {
  return call(valueRoutes.refresh, { params: { id } });
}
