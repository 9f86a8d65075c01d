import { LIMITS } from '@chageun/domain/contracts/limits';
import type { Vehicle, VehicleChanges, VehicleDraft } from '@chageun/domain/contracts/vehicles';
import { latestModelYear } from '@chageun/domain/rules/model-year';
import { addDays, seoulDate } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { CAR_SPEC, WITH_MODEL } from '../database/car-spec-columns.ts';
import { isUniqueViolation } from '../database/errors.ts';
import { VehicleEntity } from './vehicle.entity.ts';

type RemovalStep = (manager: EntityManager, vehicle: Vehicle) => Promise<unknown>;

@Injectable()
export class VehiclesService {
  private readonly removalSteps: RemovalStep[] = [];

  constructor(
    private readonly database: DataSource,
    private readonly catalogue: CatalogueService,
    private readonly clock: Clock,
    users: UsersService,
  ) {
    users.beforeRemoval(async (manager, ownerId) => {
      for (const vehicle of await this.listOwned(ownerId, manager))
        await this.runRemovalSteps(manager, vehicle);
    });
  }

  listOwned(ownerId: string, manager = this.database.manager): Promise<Vehicle[]> {
    return select(manager, 'car.owner_id = $1 ORDER BY car.status, car.created_at, car.id', [ownerId]);
  }

  /** The one access check for a car: another owner's answers like a missing one. */
  async requireOwned(ownerId: string, id: string, manager = this.database.manager): Promise<Vehicle> {
    const [vehicle] = await select(manager, 'car.id = $1 AND car.owner_id = $2', [id, ownerId]);
    if (!vehicle) throw notFound('vehicle');
    return vehicle;
  }

  /** Checks nobody's access: for cars that a record the caller may see refers to. */
  async byIds(ids: string[], manager = this.database.manager): Promise<Map<string, Vehicle>> {
    const vehicles = await select(manager, 'car.id = ANY($1)', [ids]);
    return new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  }

  /** Every owner's active cars, a batch at a time in order of id. */
  listActive(afterId: string | null, limit: number): Promise<Vehicle[]> {
    const condition = `car.status = 'active' AND ($1::uuid IS NULL OR car.id > $1) ORDER BY car.id LIMIT $2`;
    return select(this.database.manager, condition, [afterId, limit]);
  }

  async create(ownerId: string, draft: VehicleDraft): Promise<Vehicle> {
    this.refuseFuture(draft);
    const names = await this.catalogue.link(draft);
    const lookedUp = draft.specSource === 'lookup' && (await this.recordedDetails(draft, names.modelKey));
    const now = this.clock.now();
    return this.keepingPlatesUnique(async (manager) => {
      // Cars added at the same moment are counted one after another.
      await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`garage:${ownerId}`]);
      if ((await manager.countBy(VehicleEntity, { ownerId })) >= LIMITS.carsPerOwner) {
        throw new ApiError('too_many_cars', `A garage holds at most ${LIMITS.carsPerOwner} cars`);
      }
      const { id } = await manager.save(VehicleEntity, {
        ...lookedUp,
        ...withoutBlanks(draft),
        ...names,
        ownerId,
        startOdometerDate: draft.startOdometerDate ?? seoulDate(now),
        createdAt: now,
      });
      return this.requireOwned(ownerId, id, manager);
    });
  }

  async update(ownerId: string, id: string, changes: VehicleChanges): Promise<Vehicle> {
    this.refuseFuture(changes);
    return this.keepingPlatesUnique(async (manager) => {
      const before = await this.lockOwned(manager, ownerId, id, 'for_no_key_update');
      const after = { ...before, ...changes };
      const isRenamed = after.maker !== before.maker || after.model !== before.model;
      const isAnotherCar = isRenamed || after.year !== before.year || after.fuelType !== before.fuelType;
      await manager.update(VehicleEntity, id, {
        ...withoutBlanks(changes),
        ...(isRenamed && (await this.catalogue.link(after, manager))),
        specSource: isAnotherCar ? 'manual' : before.specSource,
      });
      return this.requireOwned(ownerId, id, manager);
    });
  }

  /**
   * Adds work that foreign keys cannot do. It runs in the deleting transaction while the rows still exist,
   * and for each car of an account that is being deleted.
   */
  beforeRemoval(step: RemovalStep): void {
    this.removalSteps.push(step);
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.database.transaction(async (manager) => {
      // This lock holds back new records of the car, so that none arrives after its step has run.
      const vehicle = await this.lockOwned(manager, ownerId, id, 'pessimistic_write');
      await this.runRemovalSteps(manager, vehicle);
      await manager.delete(VehicleEntity, id);
    });
  }

  private async runRemovalSteps(manager: EntityManager, vehicle: Vehicle): Promise<void> {
    for (const step of this.removalSteps) await step(manager, vehicle);
  }

  private async lockOwned(
    manager: EntityManager,
    ownerId: string,
    id: string,
    mode: 'pessimistic_write' | 'for_no_key_update',
  ): Promise<Vehicle> {
    await manager.findOne(VehicleEntity, { where: { id, ownerId }, lock: { mode } });
    return this.requireOwned(ownerId, id, manager);
  }

  private async keepingPlatesUnique(work: (manager: EntityManager) => Promise<Vehicle>): Promise<Vehicle> {
    try {
      return await this.database.transaction(work);
    } catch (error) {
      if (!isUniqueViolation(error, 'vehicles_one_active_plate')) throw error;
      throw new ApiError('duplicate_plate', 'An active car in this garage already has the plate');
    }
  }

  /** What the plate's record adds to a draft of the same model and year. */
  private async recordedDetails(
    { plate, year }: VehicleDraft,
    modelKey: string | null,
  ): Promise<VehicleChanges> {
    const record = await this.catalogue.findSpec(plate);
    if (record?.modelKey !== modelKey || record.year !== year) return {};
    const { trim, displacementCc, batteryKwh, transmission, seats } = record;
    return { trim, displacementCc, batteryKwh, transmission, seats };
  }

  private refuseFuture({ year, startOdometerDate }: VehicleChanges): void {
    // A day's slack, for a phone whose today is ahead of Seoul's.
    const tomorrow = addDays(seoulDate(this.clock.now()), 1);
    if (startOdometerDate && startOdometerDate > tomorrow) throw inTheFuture('startOdometerDate');
    if (year && year > latestModelYear(tomorrow)) throw inTheFuture('year');
  }
}

function inTheFuture(field: string): ApiError {
  return new ApiError('invalid_request', `${field}: In the future`, { fields: { [field]: 'In the future' } });
}

function withoutBlanks<Fields extends VehicleChanges>(fields: Fields): Fields {
  return {
    ...fields,
    ...(fields.trim === '' && { trim: null }),
    ...(fields.transmission === '' && { transmission: null }),
  };
}

async function select(manager: EntityManager, condition: string, values: unknown[]): Promise<Vehicle[]> {
  const rows = await manager.query<(Omit<Vehicle, 'createdAt'> & { createdAt: Date })[]>(
    `SELECT car.id, car.owner_id AS "ownerId", car.plate, ${CAR_SPEC}, car.spec_source AS "specSource",
            car.start_odometer_km AS "startOdometerKm", car.start_odometer_date::text AS "startOdometerDate",
            car.status, car.created_at AS "createdAt"
     FROM vehicles car ${WITH_MODEL} WHERE ${condition}`,
    values,
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
