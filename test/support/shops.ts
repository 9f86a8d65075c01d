import { join } from 'node:path';
import { type Booking, type BookingRequest, bookingRoutes } from '@chageun/domain/contracts/bookings';
import type { Shop } from '@chageun/domain/contracts/shops';
import { seoulInstant } from '@chageun/domain/rules/seoul-time';
import { importFile } from '../../backend/src/operator/importer.ts';
import { shops } from '../../backend/src/operator/kinds/shops.ts';
import { ShopsService } from '../../backend/src/shops/shops.service.ts';
import { type CsvRow, importRows } from '../../dev/import-rows.ts';
import type { Person } from '../../dev/people.ts';
import { SAMPLE_FILES } from './cars.ts';
import type { TestServer } from './server.ts';

export const SHOP_ROW: CsvRow = {
  key: 'hangyeol',
  name: '한결모터스',
  lat: 37.5035,
  lng: 127.0345,
  district: '서울특별시 강남구',
  districtEn: 'Gangnam-gu, Seoul',
  address: '서울특별시 강남구 샘플로 12',
  phone: '02-0000-0101',
  services: '엔진오일|브레이크|타이어',
  certified: 'yes',
  rating: 4.8,
  hours: 'mon-sun 09:00-18:00',
};

export async function loadShops({ database }: Pick<TestServer, 'database'>): Promise<void> {
  await importFile(database, shops, join(SAMPLE_FILES, 'shops.csv'));
}

/** Imports one shop. Importing the same key again changes it. */
export async function addShop(
  server: Pick<TestServer, 'app' | 'database'>,
  changes: CsvRow = {},
): Promise<Shop> {
  const row = { ...SHOP_ROW, ...changes };
  await importRows(server.database, shops, [row]);
  const [{ id }] = await server.database.query<[{ id: string }]>('SELECT id FROM shops WHERE key = $1', [
    row.key,
  ]);
  return server.app.get(ShopsService).get(id);
}

/** That hour of that date in Seoul. */
export function slotAt(date: string, hour: number): string {
  return seoulInstant(date, hour * 60).toISOString();
}

export function book(
  owner: Person,
  request: Omit<BookingRequest, 'services'> & Partial<BookingRequest>,
): Promise<Booking> {
  return owner.call(bookingRoutes.create, { body: { services: ['엔진오일'], ...request } });
}
