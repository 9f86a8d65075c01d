import { randomUUID } from 'node:crypto';
import type { MatchingSale, ValueEstimate } from '@chageun/domain/contracts/value';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import {
  estimateStands,
  MODEL_YEAR_SPREAD,
  salesWindow,
  type ValuedCar,
  valueFromSales,
} from '@chageun/domain/rules/value';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.ts';
import { LogService } from '../log/log.service.ts';
import { ValueEstimateEntity } from './value-estimate.entity.ts';

@Injectable()
export class ValueService {
  constructor(
    private readonly database: DataSource,
    private readonly log: LogService,
    private readonly clock: Clock,
  ) {}

  async estimate(vehicle: Vehicle): Promise<ValueEstimate> {
    const car = await this.asItIsNow(vehicle);
    const saved = await this.database.manager.findOneBy(ValueEstimateEntity, { vehicleId: vehicle.id });
    return saved && estimateStands(saved, car, this.clock.now())
      ? present(saved)
      : this.compute(vehicle.id, car);
  }

  async refresh(vehicle: Vehicle): Promise<ValueEstimate> {
    return this.compute(vehicle.id, await this.asItIsNow(vehicle));
  }

  private async asItIsNow(vehicle: Vehicle): Promise<ValuedCar> {
    return { modelKey: vehicle.modelKey, year: vehicle.year, mileageKm: await this.log.mileage(vehicle) };
  }

  private async compute(vehicleId: string, car: ValuedCar): Promise<ValueEstimate> {
    const computedAt = this.clock.now();
    const { start, end } = salesWindow(seoulDate(computedAt));
    const matching = await this.database.query<MatchingSale[]>(
      `SELECT km, price_krw AS "priceKrw" FROM sales
       WHERE model_key = $1 AND year BETWEEN $2 AND $3 AND sold_on BETWEEN $4 AND $5`,
      [car.modelKey, car.year - MODEL_YEAR_SPREAD, car.year + MODEL_YEAR_SPREAD, start, end],
    );
    const estimate = {
      id: randomUUID(),
      vehicleId,
      ...car,
      ...valueFromSales(matching, car.mileageKm),
      computedAt,
    };
    await this.database.manager.upsert(ValueEstimateEntity, estimate, ['vehicleId']);
    return present(estimate);
  }
}

function present({
  modelKey: _modelKey,
  year: _year,
  computedAt,
  ...estimate
}: ValueEstimateEntity): ValueEstimate {
  return { ...estimate, computedAt: computedAt.toISOString() };
}
