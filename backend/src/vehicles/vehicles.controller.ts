import type { InputOf } from '@chageun/domain/contracts/route';
import { type Vehicle, vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { VehiclesService } from './vehicles.service.ts';

@Controller()
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  @Handles(vehicleRoutes.list)
  async list(@Caller() caller: Account): Promise<{ items: Vehicle[] }> {
    return { items: await this.vehicles.listOwned(caller.id) };
  }

  @Handles(vehicleRoutes.create)
  create(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof vehicleRoutes.create>,
  ): Promise<Vehicle> {
    return this.vehicles.create(caller.id, body);
  }

  @Handles(vehicleRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof vehicleRoutes.get>): Promise<Vehicle> {
    return this.vehicles.requireOwned(caller.id, params.id);
  }

  @Handles(vehicleRoutes.update)
  update(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof vehicleRoutes.update>,
  ): Promise<Vehicle> {
    return this.vehicles.update(caller.id, params.id, body);
  }

  @Handles(vehicleRoutes.remove)
  remove(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof vehicleRoutes.remove>,
  ): Promise<void> {
    return this.vehicles.remove(caller.id, params.id);
  }
}
