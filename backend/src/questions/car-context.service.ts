import { carSpecSchema } from '@chageun/domain/contracts/catalogue';
import type { CarContext } from '@chageun/domain/contracts/questions';
import { Injectable } from '@nestjs/common';
import { LogService } from '../log/log.service.ts';
import { ServiceItemsService } from '../maintenance/service-items.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';

@Injectable()
export class CarContextService {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly log: LogService,
    private readonly serviceItems: ServiceItemsService,
  ) {}

  /** The owner's preview and the question itself both come from here, so what is shown is what is sent. */
  async describe(ownerId: string, vehicleId: string): Promise<CarContext> {
    const vehicle = await this.vehicles.requireOwned(ownerId, vehicleId);
    const [mileageKm, work] = await Promise.all([this.log.mileage(vehicle), this.log.recentWork(vehicleId)]);
    const items = await this.serviceItems.byIds(work.flatMap(({ serviceItemIds }) => serviceItemIds));
    return {
      car: carSpecSchema.parse(vehicle),
      mileageKm,
      recentWork: work.map(({ date, odometerKm, category, serviceItemIds }) => ({
        date,
        km: odometerKm,
        category,
        items: items
          .filter(({ id }) => serviceItemIds.includes(id))
          .map(({ name, nameEn }) => ({ name, nameEn })),
      })),
    };
  }
}
