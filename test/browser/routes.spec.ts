import { randomUUID } from 'node:crypto';
import { EVERY_ROLE } from '@chageun/domain/contracts/common';
import type { Page } from '@playwright/test';
import { LOGINS } from '../../dev/logins.ts';
import { loadSamples } from '../../dev/samples/index.ts';
import { screensOf } from '../support/screen-files.ts';
import type { Person, TestServer } from '../support/server.ts';
import { IN_GANGNAM } from './support/places.ts';
import { expect, test } from './support/test.ts';

/** Text that people type or operators import, and the roles whose screens show it. */
const TYPED_COLUMNS = {
  'users.display_name': EVERY_ROLE,
  'vehicles.model': ['owner'],
  'vehicles.maker': ['owner'],
  'vehicles.trim': ['owner'],
  'expenses.merchant': ['owner'],
  'service_items.name': ['owner'],
  'service_items.guide_text': ['owner'],
  'questions.body': ['owner', 'engineer'],
  'question_messages.body': ['owner'],
  'quotes.shop_name': ['owner', 'engineer'],
  'shops.name': ['owner'],
  'shops.address': ['owner'],
  'bookings.note': ['owner', 'shop'],
  'enquiry_messages.body': ['owner', 'shop'],
  'lookup_reports.correct_model': ['owner', 'engineer'],
  'lookup_reports.note': ['owner'],
  'posts.title': ['owner', 'engineer'],
  'posts.body': ['owner', 'engineer'],
  'comments.body': ['owner', 'engineer'],
};

const markupFor = (column: string) => `<blink>${column}</blink>&amp;{{name}}$t(common.save)`;

async function typeMarkupEverywhere({ database }: TestServer) {
  for (const typed of Object.keys(TYPED_COLUMNS)) {
    const [table, column] = typed.split('.');
    await database.query(`UPDATE ${table} SET "${column}" = concat($1::text, "${column}")`, [
      markupFor(typed),
    ]);
  }
}

/** An address for each of a person's screens, on their own sample records. */
async function addressesFor({ database }: TestServer, { id, user }: Person): Promise<string[]> {
  await database.query('UPDATE lookup_reports SET sender_id = $1', [id]);
  const [ids] = await database.query(
    `WITH cars AS (SELECT id FROM vehicles WHERE owner_id = $1 ORDER BY created_at)
     SELECT (SELECT id FROM cars LIMIT 1) AS cars,
            (SELECT id FROM quotes WHERE vehicle_id IN (TABLE cars) LIMIT 1) AS quotes,
            (SELECT id FROM questions WHERE vehicle_id IN (TABLE cars) AND status = 'answered' LIMIT 1) AS questions,
            (SELECT id FROM bookings WHERE owner_id = $1 OR shop_id = $2 LIMIT 1) AS bookings,
            (SELECT id FROM enquiries WHERE owner_id = $1 OR shop_id = $2 LIMIT 1) AS enquiries,
            (SELECT id FROM shops WHERE certified LIMIT 1) AS shop,
            (SELECT id FROM lookup_reports LIMIT 1) AS reports,
            (SELECT id FROM posts WHERE author_id = $1 LIMIT 1) AS posts`,
    [id, user.shopId],
  );
  const queries = {
    '/cars/[id]': ['tab=specs', 'tab=value', 'tab=log', 'tab=maintenance', 'tab=sell'],
    '/advice': ['tab=questions', 'tab=quotes'],
    '/reports/new': ['plate=99가9999'],
    '/spending/category': [`vehicleId=${ids.cars}&category=fuel`],
  };
  return screensOf(user.role).flatMap((screen) => {
    const path = screen.replace('[id]', ids[screen.split('/')[1]]).replace('[key]', 'engine-oil');
    const usual = user.role === 'owner' ? `vehicleId=${ids.cars}&shopId=${ids.shop}` : '';
    return (queries[screen] ?? [usual]).map((query) => `${path}?${query}`);
  });
}

async function settled(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
}

async function expectWorking(page: Page, where: string) {
  await settled(page);
  const trouble = page.getByRole('button', { name: '다시 시도' }).or(page.getByText('페이지가 없어요'));
  expect.soft(await trouble.count(), where).toBe(0);
}

/** A screen that was loaded by its address has no history, and still needs a way out: Back or the tabs. */
async function expectWayOut(page: Page, where: string) {
  const back = page.getByRole('button', { name: '뒤로', exact: true });
  if (!(await back.isVisible()))
    return expect.soft(page.getByRole('tab', { name: '설정' }), where).toBeVisible();
  const { pathname } = new URL(page.url());
  await back.click();
  await expect.soft(page, `Back from ${where}`).toHaveURL((url) => url.pathname !== pathname);
  await expectWorking(page, `Back from ${where}`);
}

for (const role of EVERY_ROLE) {
  test(`every screen of the ${role} loads by its address, shows markup as text and has a way out`, async ({
    open,
    server,
  }) => {
    test.slow();
    await loadSamples(server.app, server.clock);
    const person = await server.signIn(role, { ...LOGINS[role], shopId: await shopOf(server, role) });
    const addresses = await addressesFor(server, person);
    await typeMarkupEverywhere(server);
    const page = await open(person, '/health', IN_GANGNAM);
    let shown = '';
    for (const address of addresses) {
      await test.step(address, async () => {
        await page.goto(address);
        await expectWorking(page, address);
        expect.soft(new URL(page.url()).pathname).toBe(address.split('?')[0]);
        expect.soft(await page.locator('blink').count(), address).toBe(0);
        shown += await page.locator('body').textContent();
        await expectWayOut(page, address);
      });
    }
    const notShownAsTyped = Object.keys(TYPED_COLUMNS).filter(
      (column) => TYPED_COLUMNS[column].includes(role) && !shown.includes(markupFor(column)),
    );
    expect(notShownAsTyped).toEqual([]);
  });
}

async function shopOf({ database }: TestServer, role: keyof typeof LOGINS): Promise<string | undefined> {
  const [account] = await database.query('SELECT shop_id FROM users WHERE email = $1', [
    LOGINS[role].identifier,
  ]);
  return account.shop_id ?? undefined;
}

test('an address of a record that does not exist says so and has a way out', async ({ open, server }) => {
  const page = await open(await server.signIn(), '/health');
  for (const screen of screensOf('owner').filter((path) => path.includes('[id]'))) {
    await page.goto(screen.replace(/\[\w+\]/g, randomUUID()));
    await expect.soft(page.getByText(/없어요|없는|삭제되었/).first(), screen).toBeVisible();
    await expectWayOut(page, screen);
  }
});
