import type { InputOf } from '@chageun/domain/contracts/route';
import { type ValueEstimate, valueRoutes } from '@chageun/domain/contracts/value';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { ValueService } from './value.service.ts';

@Controller()
export class ValueController {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly value: ValueService,
  ) {}

  @Handles(valueRoutes.get)
  async get(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof valueRoutes.get>,
  ): Promise<ValueEstimate> {
    return this.value.estimate(await this.vehicles.requireOwned(caller.id, params.id));
  }

  @Handles(valueRoutes.refresh)
  async refresh(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof valueRoutes.refresh>,
  ): Promise<ValueEstimate> {
    return this.value.refresh(await this.vehicles.requireOwned(caller.id, params.id));
  }
}
