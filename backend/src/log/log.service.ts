import type { Expense } from '@chageun/domain/contracts/log';
import {
  currentKm,
  odometerTimeline,
  type OdometerStart,
  type Reading,
} from '@chageun/domain/rules/odometer';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import {
  NEWEST_FIRST,
  OLDEST_FIRST,
  selectEntries,
  selectLatestReading,
  selectReadings,
} from './entry-queries.ts';

type Car = OdometerStart & { id: string };

const IS_SERVICE = `service_item_ids <> '{}'`;

export interface CarHistory {
  timeline: Reading[];
  /** The expenses that name service items, oldest first. */
  services: Expense[];
}

/** What other features read from the log. They check the caller's access to the car. */
@Injectable()
export class LogService {
  constructor(private readonly database: DataSource) {}

  async mileage(car: Car, manager = this.database.manager): Promise<number> {
    return currentKm(odometerTimeline(car, [], await selectLatestReading(manager, car.id)));
  }

  async histories(cars: readonly Car[], manager = this.database.manager): Promise<Map<string, CarHistory>> {
    const ids = cars.map(({ id }) => id);
    const found = new Map(
      cars.map((car) => [car.id, { car, readings: [] as Reading[], services: [] as Expense[] }]),
    );
    for (const reading of await selectReadings(manager, ids))
      found.get(reading.vehicleId)?.readings.push(reading);
    const serviced = `vehicle_id = ANY($1) AND ${IS_SERVICE} ${OLDEST_FIRST}`;
    for (const expense of await selectEntries(manager, 'expense', serviced, [ids]))
      found.get(expense.vehicleId)?.services.push(expense);
    return new Map(
      [...found].map(([id, { car, readings, services }]) => [
        id,
        { timeline: odometerTimeline(car, [], readings), services },
      ]),
    );
  }

  /** Every service item that a car's log names. */
  async serviceItemIds(vehicleId: string): Promise<string[]> {
    const rows = await this.database.query<{ id: string }[]>(
      `SELECT DISTINCT unnest(service_item_ids) AS id FROM expenses WHERE vehicle_id = $1 AND ${IS_SERVICE}`,
      [vehicleId],
    );
    return rows.map(({ id }) => id);
  }

  /** Maintenance and repairs, newest first. */
  recentWork(vehicleId: string, most = 5, manager = this.database.manager): Promise<Expense[]> {
    const condition = `vehicle_id = $1 AND category IN ('maintenance', 'repair') ${NEWEST_FIRST} LIMIT $2`;
    return selectEntries(manager, 'expense', condition, [vehicleId, most]);
  }

  /** What an owner last called the merchants of these receipts, the latest edit first. */
  merchantsOfReceipts(
    ownerId: string,
    receiptImageUrls: string[],
  ): Promise<{ receiptImageUrl: string; merchant: string }[]> {
    return this.database.query(
      `SELECT receipt_image_url AS "receiptImageUrl", merchant FROM expenses JOIN log_versions USING (id)
       WHERE owner_id = $1 AND receipt_image_url = ANY($2) AND merchant IS NOT NULL ORDER BY expenses.edited_at DESC`,
      [ownerId, receiptImageUrls],
    );
  }
}
