import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { DataSource } from 'typeorm';

/** Writes a long log straight into the tables of an owner who has none yet, spread evenly up to `lastDay`. */
export async function fillLog(
  database: DataSource,
  car: Vehicle,
  entries: number,
  lastDay: string,
): Promise<void> {
  await database.query(
    `WITH planned AS (
       SELECT n, gen_random_uuid() AS id, $5::date + (($6::date - $5::date) * n::bigint / $3)::int AS day,
              (ARRAY['fuel', 'parking', 'toll', 'fuel', 'wash', 'maintenance', 'fuel', 'repair', 'insurance', 'tax', 'other'])[n % 11 + 1] AS category
       FROM generate_series(1, $3::int) n
     ), counted AS (
       INSERT INTO log_counters (owner_id, revision) VALUES ($1, $3)
     ), versioned AS (
       INSERT INTO log_versions (id, owner_id, kind, vehicle_ids, revision, edited_at, capped_edits)
       SELECT id, $1, 'expense', ARRAY[$2::uuid], n, day - 1, '[]' FROM planned
     )
     INSERT INTO expenses (id, vehicle_id, date, category, amount_krw, merchant, odometer_km, quantity, unit,
                           full_tank, missed_previous, note, service_item_ids, created_at, edited_at)
     SELECT id, $2, day, category, 1000 + n * 7919 % 90000, '가맹점 ' || n % 97,
            CASE WHEN category = 'fuel' THEN $4::int + n * 30 END,
            CASE WHEN category = 'fuel' THEN 7 + n % 300 / 100.0 END,
            CASE WHEN category = 'fuel' THEN 'L' END,
            true, false, CASE WHEN n % 5 = 0 THEN '메모 ' || n END, '{}', day - 1 + n * interval '1 ms', day - 1
     FROM planned`,
    [car.ownerId, car.id, entries, car.startOdometerKm, car.startOdometerDate, lastDay],
  );
  await database.query('ANALYZE expenses, log_versions');
}
