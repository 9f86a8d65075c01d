import type { Booking } from '@chageun/domain/contracts/bookings';
import type { EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { WITH_MODEL } from '../database/car-spec-columns.ts';
import { isoInstant } from '../database/select-page.ts';

export const HOLDS_SLOT = `booking.status IN ('requested', 'confirmed')`;

export const BOOKING_COLUMNS = `
  booking.id, booking.shop_id AS "shopId", booking.vehicle_id AS "vehicleId", booking.owner_id AS "ownerId",
  json_build_object('name', shop.name, 'address', shop.address, 'phone', shop.phone) AS shop,
  CASE WHEN car.id IS NOT NULL THEN json_build_object(
    'plate', car.plate, 'model', car.model, 'modelEn', models.name_en, 'year', car.year,
    'fuelType', car.fuel_type, 'bodyType', coalesce(models.body_type, 'sedan')
  ) END AS car,
  coalesce(owner.display_name, '') AS "ownerName", ${isoInstant('booking.slot_start')} AS "slotStart",
  booking.services, booking.service_items AS "serviceItems", booking.note, booking.status, booking.reason,
  ${isoInstant('booking.created_at')} AS "createdAt", ${isoInstant('booking.answer_by')} AS "answerBy",
  ${isoInstant('booking.confirmed_at')} AS "confirmedAt", ${isoInstant('booking.ended_at')} AS "endedAt",
  booking.ended_by AS "endedBy"`;

export const BOOKING_TABLES = `
  bookings booking JOIN shops shop ON shop.id = booking.shop_id
  LEFT JOIN users owner ON owner.id = booking.owner_id
  LEFT JOIN vehicles car ON car.id = booking.vehicle_id ${WITH_MODEL}`;

export function selectBookings(
  manager: EntityManager,
  condition: string,
  values: unknown[],
): Promise<Booking[]> {
  return manager.query(`SELECT ${BOOKING_COLUMNS} FROM ${BOOKING_TABLES} WHERE ${condition}`, values);
}

/** The one access rule: an owner reaches their own bookings, and staff those of their shop. */
export function partyOf(caller: Account): { side: 'owner' | 'shop'; column: string; id: string | null } {
  return caller.role === 'shop'
    ? { side: 'shop', column: 'booking.shop_id', id: caller.shopId }
    : { side: 'owner', column: 'booking.owner_id', id: caller.id };
}

/** Makes changes to one shop's or owner's diary take turns, so that a date cannot close while it is being booked. */
export async function lockDiary(manager: EntityManager, holderId: string | null): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`diary:${holderId}`]);
}
