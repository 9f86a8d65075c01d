import type { LastDone, ServiceHistory, ServiceMark } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { CarCare } from '@chageun/domain/rules/due';
import { guideFor } from '@chageun/domain/rules/service-guide';
import { latestLogDate } from '@chageun/domain/rules/sync';
import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { LogService } from '../log/log.service.ts';
import { ServiceItemsService } from './service-items.service.ts';
import { ServiceMarkEntity } from './service-mark.entity.ts';

/** What was done to a car and when: its logged services, and the ones that its owner remembers. */
@Injectable()
export class ServiceHistoryService {
  constructor(
    private readonly database: DataSource,
    private readonly serviceItems: ServiceItemsService,
    private readonly log: LogService,
    private readonly clock: Clock,
  ) {}

  /** All that the due rule needs for each car, in five queries however many cars there are. */
  async careOf(vehicles: readonly Vehicle[]): Promise<Map<Vehicle, CarCare>> {
    const histories = await this.log.histories(vehicles);
    const loggedIds = [...histories.values()].flatMap(({ services }) =>
      services.flatMap(({ serviceItemIds }) => serviceItemIds),
    );
    const loggedById = new Map((await this.serviceItems.byIds(loggedIds)).map((item) => [item.id, item]));
    const modelItems = await this.serviceItems.ofModels(vehicles);
    const marks = await this.database.manager.findBy(ServiceMarkEntity, {
      vehicleId: Any(vehicles.map(({ id }) => id)),
    });

    return new Map(
      vehicles.map((vehicle) => {
        const { timeline = [], services: expenses = [] } = histories.get(vehicle.id) ?? {};
        const ids = new Set(expenses.flatMap(({ serviceItemIds }) => serviceItemIds));
        const care = {
          items: guideFor(vehicle, modelItems),
          loggedItems: [...ids].flatMap((id) => loggedById.get(id) ?? []),
          marks: marks.filter(({ vehicleId }) => vehicleId === vehicle.id),
          timeline,
          expenses,
        };
        return [vehicle, care];
      }),
    );
  }

  async of(vehicle: Vehicle): Promise<ServiceHistory> {
    const marks = await this.database.manager.findBy(ServiceMarkEntity, { vehicleId: vehicle.id });
    const logged = await this.serviceItems.byIds(await this.log.serviceItemIds(vehicle.id));
    return {
      marks: marks.map(({ key, date, km }) => ({ key, date, km })),
      loggedItems: logged.map(({ id, key, name, nameEn }) => ({ id, key, name, nameEn })),
    };
  }

  async mark(vehicle: Vehicle, key: string, done: LastDone): Promise<ServiceMark> {
    const items = await this.serviceItems.forVehicle(vehicle);
    if (!items.some((item) => item.key === key)) throw notFound('service item');
    if (done.date > latestLogDate(this.clock.now())) {
      throw new ApiError('future_date', 'The date is in the future', { fields: { date: 'In the future' } });
    }
    await this.database.manager.upsert(ServiceMarkEntity, { vehicleId: vehicle.id, key, ...done }, [
      'vehicleId',
      'key',
    ]);
    return { key, ...done };
  }

  async unmark(vehicle: Vehicle, key: string): Promise<void> {
    await this.database.manager.delete(ServiceMarkEntity, { vehicleId: vehicle.id, key });
  }
}
