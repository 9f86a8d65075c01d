import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { type DueStatus, serviceSchedule } from '@chageun/domain/rules/due';
import { seoulDate, seoulHour } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { reminderText } from './reminder-text.ts';
import { ServiceHistoryService } from './service-history.service.ts';

const DAYTIME_HOURS = { first: 9, last: 19 };
const CARS_A_BATCH = 200;

interface DueCar {
  vehicle: Vehicle;
  due: DueStatus[];
}

@Injectable()
export class RemindersService {
  constructor(
    private readonly database: DataSource,
    private readonly vehicles: VehiclesService,
    private readonly histories: ServiceHistoryService,
    private readonly notifications: NotificationsService,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.everyHour('remind-of-due-services', () => this.sweep());
    vehicles.beforeRemoval((manager, vehicle) =>
      notifications.withdraw(manager, vehicle.ownerId, [linkTo(vehicle)]),
    );
  }

  async sweep(): Promise<void> {
    const now = this.clock.now();
    if (seoulHour(now) < DAYTIME_HOURS.first || seoulHour(now) > DAYTIME_HOURS.last) return;

    let batch: Vehicle[] = [];
    do {
      batch = await this.vehicles.listActive(batch.at(-1)?.id ?? null, CARS_A_BATCH);
      await this.remind(
        batch.filter(({ modelKey }) => modelKey !== null),
        seoulDate(now),
      );
    } while (batch.length === CARS_A_BATCH);
  }

  private async remind(vehicles: Vehicle[], today: string): Promise<void> {
    const cars = [...(await this.histories.careOf(vehicles))].map(([vehicle, care]) => ({
      vehicle,
      due: serviceSchedule(care, today).filter((status) => status.needsAttention),
    }));
    await this.database.transaction(async (manager) => {
      const unsent = await claimReminders(manager, cars);
      const reminders = cars.flatMap(({ vehicle, due }) => {
        const fresh = due.filter(({ item }) => unsent.has(vehicle.id + item.key));
        if (fresh.length === 0) return [];
        const text = { ko: reminderText(vehicle, fresh, 'ko'), en: reminderText(vehicle, fresh, 'en') };
        return { userId: vehicle.ownerId, kind: 'maintenance' as const, link: linkTo(vehicle), text };
      });
      await this.notifications.notify(manager, reminders);
    });
  }
}

function linkTo({ id }: Vehicle): string {
  return `/cars/${id}?tab=maintenance`;
}

function lastServiceOf({ done: [last] }: DueStatus): string {
  return last ? (last.expenseId ?? last.date) : 'none';
}

/** Records the reminders, and gives the car id and item key of each that was not recorded before. */
async function claimReminders(manager: EntityManager, cars: DueCar[]): Promise<Set<string>> {
  const wanted = cars.flatMap(({ vehicle, due }) =>
    due.map((status) => ({ id: vehicle.id, key: status.item.key, last: lastServiceOf(status) })),
  );
  // The join skips a car that was sold or deleted since the batch was read.
  const claimed = await manager.query<{ reminder: string }[]>(
    `INSERT INTO service_reminders (vehicle_id, key, last_service)
     SELECT id, key, last FROM json_to_recordset($1) AS due (id uuid, key text, last text)
     JOIN vehicles USING (id) WHERE status = 'active' ORDER BY id, key FOR KEY SHARE OF vehicles
     ON CONFLICT DO NOTHING RETURNING vehicle_id || key AS reminder`,
    [JSON.stringify(wanted)],
  );
  return new Set(claimed.map(({ reminder }) => reminder));
}
