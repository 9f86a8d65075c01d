import { type FuelType, idSchema } from '@chageun/domain/contracts/common';
import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { guideFor, type ServicedCar } from '@chageun/domain/rules/service-guide';
import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import { ServiceItemEntity } from './service-item.entity.ts';

@Injectable()
export class ServiceItemsService {
  constructor(
    private readonly database: DataSource,
    private readonly catalogue: CatalogueService,
  ) {}

  async forVehicle(car: ServicedCar, manager = this.database.manager): Promise<ServiceItem[]> {
    return guideFor(car, await this.ofModels([car], manager));
  }

  /** A model that the catalogue does not list has no guide. */
  async forModelNamed(name: string, fuelType?: FuelType): Promise<ServiceItem[]> {
    const model = await this.catalogue.findModel(name);
    return model ? this.forVehicle({ modelKey: model.key, fuelType }) : [];
  }

  /** The items of all these cars' models, for every fuel type. */
  ofModels(cars: readonly ServicedCar[], manager = this.database.manager): Promise<ServiceItem[]> {
    const keys = new Set(cars.flatMap(({ modelKey }) => modelKey ?? []));
    return manager.findBy(ServiceItemEntity, { model: Any([...keys]) });
  }

  /** Ids that name no item are left out. */
  byIds(ids: readonly string[], manager = this.database.manager): Promise<ServiceItem[]> {
    const wellFormed = [...new Set(ids)].filter((id) => idSchema.safeParse(id).success);
    return manager.findBy(ServiceItemEntity, { id: Any(wellFormed) });
  }
}
