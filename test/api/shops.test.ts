import { shopRoutes } from '@chageun/domain/contracts/shops';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addShop, loadShops } from '../support/shops.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

const GANGNAM = { lat: 37.498, lng: 127.028 };
let server: TestServer;
let owner: Person;

const find = (query) => owner.call(shopRoutes.find, { query });
const namesFound = async (query) => (await find(query)).items.map(({ name }) => name);

beforeAll(async () => {
  server = await startTestServer();
  await loadShops(server);
  owner = await server.signIn();
});
afterAll(() => server.close());

it('lists certified shops within 10 km, nearest first', async () => {
  expect(await namesFound(GANGNAM)).toEqual([
    '한결모터스',
    '바른카서비스',
    '이음EV센터',
    '든든정비',
    '새봄자동차공업사',
    '남산오토케어',
  ]);
  expect((await find({ ...GANGNAM, district: '' })).items[0].distanceKm).toBeCloseTo(0.91, 2);
});

it('widens the radius and filters by trade', async () => {
  expect(await namesFound({ ...GANGNAM, radiusKm: 30, trades: 'ev' })).toEqual([
    '이음EV센터',
    '탄천카클리닉',
  ]);
  expect(await namesFound({ district: '강남', trades: 'oil,brakes' })).toEqual(['한결모터스']);
});

it("lists a district's certified shops with no radius", async () => {
  expect(await namesFound({ lat: '', lng: '', district: 'Gangnam-gu' })).toEqual([
    '한결모터스',
    '이음EV센터',
    '새봄자동차공업사',
  ]);
  expect(await namesFound({ ...GANGNAM, district: '부산 중구' })).toEqual(['항구모터스']);
  expect(await namesFound({ district: '성남' })).toEqual(['탄천카클리닉', '산성정비']);
});

it('offers a choice for an ambiguous district and suggestions for an unfinished one', async () => {
  expect(await find({ district: '중구' })).toMatchObject({
    items: [],
    districts: [{ name: '부산광역시 중구' }, { name: '서울특별시 중구' }],
  });
  expect(await owner.call(shopRoutes.districts, { query: { typed: '강나' } })).toEqual({
    items: [{ name: '서울특별시 강남구', nameEn: 'Gangnam-gu, Seoul', shopCount: 3 }],
  });
});

it.each([
  {},
  { lat: 37.5 },
  { lat: 91, lng: 127 },
  { ...GANGNAM, radiusKm: 101 },
  { ...GANGNAM, trades: 'magic' },
])('refuses the search %j', async (query) => {
  expect((await owner.attempt(shopRoutes.find, { query })).status).toBe(400);
});

it('follows an import at once, also one that ends a certification', async () => {
  const row = { key: 'jeju', name: '돌담정비', district: '제주특별자치도 서귀포시', lat: 33.25, lng: 126.56 };
  const { id } = await addShop(server, row);
  expect(await namesFound({ district: '서귀포' })).toEqual(['돌담정비']);
  expect(await addShop(server, { ...row, certified: 'N' })).toMatchObject({ id, certified: false });
  expect(await find({ district: '서귀포' })).toEqual({ items: [], districts: [] });
});

it('refuses a file with hours that cannot be read', async () => {
  await expect(addShop(server, { key: 'odd', hours: '9 to 6' })).rejects.toThrow(
    /hours.*mon-fri 09:00-18:00/s,
  );
});
