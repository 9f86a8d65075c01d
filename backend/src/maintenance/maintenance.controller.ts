import {
  maintenanceRoutes,
  type ServiceHistory,
  type ServiceItem,
  type ServiceMark,
} from '@chageun/domain/contracts/maintenance';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { ServiceHistoryService } from './service-history.service.ts';
import { ServiceItemsService } from './service-items.service.ts';

@Controller()
export class MaintenanceController {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly items: ServiceItemsService,
    private readonly histories: ServiceHistoryService,
  ) {}

  @Handles(maintenanceRoutes.serviceItems)
  async serviceItems(
    @Input() { query }: InputOf<typeof maintenanceRoutes.serviceItems>,
  ): Promise<{ items: ServiceItem[] }> {
    return { items: await this.items.forModelNamed(query.model, query.fuelType) };
  }

  @Handles(maintenanceRoutes.history)
  async history(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof maintenanceRoutes.history>,
  ): Promise<ServiceHistory> {
    return this.histories.of(await this.vehicles.requireOwned(caller.id, params.id));
  }

  @Handles(maintenanceRoutes.mark)
  async mark(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof maintenanceRoutes.mark>,
  ): Promise<ServiceMark> {
    return this.histories.mark(await this.vehicles.requireOwned(caller.id, params.id), params.key, body);
  }

  @Handles(maintenanceRoutes.unmark)
  async unmark(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof maintenanceRoutes.unmark>,
  ): Promise<void> {
    await this.histories.unmark(await this.vehicles.requireOwned(caller.id, params.id), params.key);
  }
}
