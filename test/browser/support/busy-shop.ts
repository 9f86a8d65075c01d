import { bookingRoutes } from '@chageun/domain/contracts/bookings';
import { addDays, seoulDate } from '@chageun/domain/rules/seoul-time';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import type { TestServer } from '../../support/server.ts';
import { addShop, book, slotAt } from '../../support/shops.ts';

/** In two days the shop has a request for 10:00 and a confirmed visit at 13:00. */
export async function busyShop(server: TestServer) {
  await loadCatalogue(server);
  const { id: shopId } = await addShop(server);
  const staff = await server.signIn('shop', { shopId });
  const owner = await server.signIn('owner', { displayName: '샘플 차주' });
  const { id: vehicleId } = await addCar(owner);
  const date = addDays(seoulDate(new Date()), 2);
  await book(owner, { shopId, vehicleId, slotStart: slotAt(date, 10), note: '합성유로 부탁드려요.' });
  const { id } = await book(owner, {
    shopId,
    vehicleId,
    slotStart: slotAt(date, 13),
    services: ['브레이크', '타이어'],
  });
  await staff.call(bookingRoutes.confirm, { params: { id } });
  const dayName = new RegExp(`^${Number(date.slice(5, 7))}월 ${Number(date.slice(8))}일`);
  return { shopId, staff, owner, vehicleId, date, dayName };
}
