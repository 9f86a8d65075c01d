import type { Expense, OdometerEntry } from '@chageun/domain/contracts/log';
import type { Reading } from '@chageun/domain/rules/odometer';
import type { EntityManager } from 'typeorm';

export interface EntryOfKind {
  expense: Expense;
  odometer: OdometerEntry;
}

function asInstant(column: string): string {
  return `to_char(entry.${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const PLACE = `id, vehicle_id AS "vehicleId", date::text, ${asInstant('created_at')} AS "createdAt"`;
const RECORD = `${PLACE}, ${asInstant('edited_at')} AS "editedAt"`;

const SELECT = {
  expense: `
    SELECT ${RECORD}, category, amount_krw AS "amountKrw", merchant, odometer_km AS "odometerKm",
           quantity::float8, unit, full_tank AS "fullTank", missed_previous AS "missedPrevious",
           receipt_image_url AS "receiptImageUrl", ocr_confidence AS "ocrConfidence", note,
           service_item_ids[1] AS "serviceItemId", service_item_ids AS "serviceItemIds"
    FROM expenses entry`,
  odometer: `SELECT ${RECORD}, km FROM odometer_entries entry`,
};

const SELECT_READINGS = `
  SELECT ${PLACE}, km FROM (
    SELECT id, vehicle_id, date, created_at, odometer_km AS km FROM expenses
    UNION ALL SELECT id, vehicle_id, date, created_at, km FROM odometer_entries
  ) entry WHERE km IS NOT NULL`;

export const OLDEST_FIRST = 'ORDER BY entry.date, created_at, id';
export const NEWEST_FIRST = 'ORDER BY entry.date DESC, created_at DESC, id DESC';

/** Rows leave PostgreSQL in the contract's shape, since a first sync reads thousands of them. */
export function selectEntries<Kind extends keyof EntryOfKind>(
  manager: EntityManager,
  kind: Kind,
  condition: string,
  values: unknown[],
): Promise<EntryOfKind[Kind][]> {
  return manager.query(`${SELECT[kind]} WHERE ${condition}`, values);
}

export function selectReadings(
  manager: EntityManager,
  vehicleIds: string[],
): Promise<(Reading & { vehicleId: string })[]> {
  return manager.query(`${SELECT_READINGS} AND vehicle_id = ANY($1)`, [vehicleIds]);
}

export function selectLatestReading(
  manager: EntityManager,
  vehicleId: string,
  upTo = 'infinity',
): Promise<Reading[]> {
  return manager.query(`${SELECT_READINGS} AND vehicle_id = $1 AND date <= $2 ${NEWEST_FIRST} LIMIT 1`, [
    vehicleId,
    upTo,
  ]);
}

/** All of the timeline that a check needs: the reading as it was saved, and its new neighbours. */
export function selectReadingsAround(
  manager: EntityManager,
  { vehicleId, date, createdAt, id }: Omit<Reading, 'km'> & { vehicleId: string },
): Promise<Reading[]> {
  const ofCar = `${SELECT_READINGS} AND vehicle_id = $1`;
  return manager.query(
    `(${ofCar} AND id = $4)
     UNION ALL (${ofCar} AND id <> $4 AND (date, created_at, id) < ($2, $3, $4) ${NEWEST_FIRST} LIMIT 1)
     UNION ALL (${ofCar} AND id <> $4 AND (date, created_at, id) > ($2, $3, $4) ${OLDEST_FIRST} LIMIT 1)`,
    [vehicleId, date, createdAt, id],
  );
}
