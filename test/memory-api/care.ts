import type { User } from '@chageun/domain/contracts/auth';
import type { Expense, OdometerEntry } from '@chageun/domain/contracts/log';
import { maintenanceRoutes, type ServiceItem, type ServiceMark } from '@chageun/domain/contracts/maintenance';
import { type MatchingSale, valueRoutes } from '@chageun/domain/contracts/value';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { currentKm, odometerTimeline } from '@chageun/domain/rules/odometer';
import { guideFor } from '@chageun/domain/rules/service-guide';
import { valueFromSales } from '@chageun/domain/rules/value';
import { type MemoryApi, refuse } from './api.ts';

/** Every row of `sales` matches every car, and no estimate is cached. */
export function serve(api: MemoryApi): void {
  const rows = <Row>(table: string): Row[] => [...api.table<Row>(table).values()];
  const owned = (caller: User, id: string): Vehicle =>
    rows<Vehicle>('vehicles').find((car) => car.id === id && car.ownerId === caller.id) ??
    refuse('not_found');
  const marksOf = (caller: User, id: string) =>
    api.table<ServiceMark>(`service-marks:${owned(caller, id).id}`);

  for (const route of Object.values(valueRoutes)) {
    api.on(route, ({ params: { id } }, caller) => {
      const ofCar = ({ vehicleId }: { vehicleId: string }) => vehicleId === id;
      const timeline = odometerTimeline(
        owned(caller, id),
        rows<Expense>('expenses').filter(ofCar),
        rows<OdometerEntry>('odometer').filter(ofCar),
      );
      return {
        id,
        vehicleId: id,
        computedAt: new Date().toISOString(),
        ...valueFromSales(rows<MatchingSale>('sales'), currentKm(timeline)),
      };
    });
  }

  api.on(maintenanceRoutes.serviceItems, ({ query: { model, fuelType } }) => ({
    items: guideFor({ modelKey: model, fuelType }, rows<ServiceItem>('service-items')),
  }));
  api.on(maintenanceRoutes.history, ({ params }, caller) => ({
    marks: [...marksOf(caller, params.id).values()],
    loggedItems: [],
  }));
  api.on(maintenanceRoutes.mark, ({ params: { id, key }, body }, caller) => {
    marksOf(caller, id).set(key, { key, ...body });
    return { key, ...body };
  });
  api.on(maintenanceRoutes.unmark, ({ params: { id, key } }, caller) => void marksOf(caller, id).delete(key));
}
