import {
  maintenanceRoutes,
  type LastDone,
  type ServiceHistory,
  type ServiceItem,
  type ServiceMark,
} from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ServicedCar } from '@chageun/domain/rules/service-guide';
import { call } from './client';

export const maintenanceKeys = {
  items: (car?: ServicedCar) => ['service-items', car?.modelKey ?? null, car?.fuelType ?? null] as const,
  history: ({ id, modelKey }: Vehicle) => ['service-history', id, modelKey] as const,
};

export async function fetchServiceItems({ modelKey, fuelType }: ServicedCar): Promise<ServiceItem[]> {
  if (!modelKey) return [];
  return (await call(maintenanceRoutes.serviceItems, { query: { model: modelKey, fuelType } })).items;
}

export function fetchServiceHistory(id: string): Promise<ServiceHistory> {
  return call(maintenanceRoutes.history, { params: { id } });
}

export function saveServiceMark(id: string, key: string, body: LastDone): Promise<ServiceMark> {
  return call(maintenanceRoutes.mark, { params: { id, key }, body });
}

export function removeServiceMark(id: string, key: string): Promise<void> {
  return call(maintenanceRoutes.unmark, { params: { id, key } });
}
