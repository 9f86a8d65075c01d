import { join } from 'node:path';
import { type Booking, bookingRoutes } from '@chageun/domain/contracts/bookings';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { addDays, HOUR_MS, seoulDate, seoulInstant } from '@chageun/domain/rules/seoul-time';
import { importFile } from '../../backend/src/operator/importer.ts';
import { shops } from '../../backend/src/operator/kinds/shops.ts';
import { LOGINS } from '../logins.ts';
import type { Person } from '../people.ts';
import type { SampleContext } from './context.ts';

const NEIGHBOURS = [
  {
    displayName: '샘플 손님 하나',
    plate: '27두5140',
    maker: '기아',
    model: '쏘렌토 MQ4',
    fuelType: 'diesel',
  },
  {
    displayName: '샘플 손님 둘',
    plate: '318노7725',
    maker: '현대',
    model: '아이오닉 5',
    fuelType: 'electric',
  },
] as const;

interface Visit {
  askedHoursAgo: number;
  inDays: number;
  hour: number;
  services: string[];
  note?: string;
}

export async function load({ database, clock, now, owner, signIn }: SampleContext): Promise<void> {
  await importFile(database, shops, join(import.meta.dirname, 'files/shops.csv'));
  const [{ id: shopId }] = await database.query<[{ id: string }]>(
    `SELECT id FROM shops WHERE key = 'hangyeol'`,
  );
  const staff = await signIn('shop', { ...LOGINS.shop, shopId });
  const goBack = (hours: number): void => clock.set(new Date(now.getTime() - hours * HOUR_MS).toISOString());

  async function ask(person: Person, { askedHoursAgo, inDays, hour, ...work }: Visit): Promise<Booking> {
    const [car] = (await person.call(vehicleRoutes.list, {})).items;
    const slotStart = seoulInstant(addDays(seoulDate(now), inDays), hour * 60).toISOString();
    goBack(askedHoursAgo);
    const booking = await person.call(bookingRoutes.create, {
      body: { shopId, vehicleId: car?.id ?? '', slotStart, ...work },
    });
    goBack(askedHoursAgo - 0.4);
    return booking;
  }

  const past = await ask(owner, { askedHoursAgo: 216, inDays: -6, hour: 11, services: ['점검'] });
  await staff.call(bookingRoutes.confirm, { params: past });
  clock.set(new Date(Date.parse(past.slotStart) + HOUR_MS).toISOString());
  await staff.call(bookingRoutes.complete, { params: past });

  const next = await ask(owner, {
    askedHoursAgo: 26,
    inDays: 2,
    hour: 10,
    services: ['engine-oil', 'cabin-filter'],
    note: '끝날 때까지 기다릴게요.',
  });
  await staff.call(bookingRoutes.confirm, { params: next });

  for (const [turn, { displayName, ...car }] of NEIGHBOURS.entries()) {
    const neighbour = await signIn('owner', { displayName });
    await neighbour.call(vehicleRoutes.create, {
      body: { ...car, year: 2022, specSource: 'manual', startOdometerKm: 38_000 },
    });
    const today = await ask(neighbour, {
      askedHoursAgo: 50,
      inDays: 0,
      hour: 10 + 4 * turn,
      services: ['타이어'],
    });
    await staff.call(bookingRoutes.confirm, { params: today });
    await ask(neighbour, {
      askedHoursAgo: 19 - 17 * turn,
      inDays: 2 + turn,
      hour: 14 - 3 * turn,
      services: turn === 0 ? ['브레이크', '엔진오일'] : ['에어컨'],
      note: turn === 0 ? '제동할 때 앞쪽에서 소리가 나요.' : undefined,
    });
  }
}
