import { readFile } from 'node:fs/promises';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import type { Page } from '@playwright/test';
import { addCar } from '../support/cars.ts';
import { addExpense } from '../support/log.ts';
import { expect, test } from './support/test.ts';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('language and notification choices reach the server and outlast a reload', async ({ open, server }) => {
  const owner = await server.signIn();
  const page = await open(owner, '/settings');
  await press(page, '언어');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(async () => (await owner.call(authRoutes.me)).locale).toBe('en');

  await press(page, 'Notifications');
  await page.getByRole('switch', { name: 'Community' }).click();
  await expect.poll(() => owner.call(notificationRoutes.preferences)).toEqual({ muted: ['community'] });
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Community' })).not.toBeChecked();
});

test('an owner edits their profile, adds a number and signs out everywhere', async ({ open, server }) => {
  const owner = await server.signIn('owner', { displayName: '샘플 차주' });
  const otherDevice = await server.signIn('owner', { identifier: owner.user.authId });
  const page = await open(owner, '/settings');
  await press(page, '샘플 차주');
  await page.getByLabel('닉네임').fill('<b>차근이</b>');
  await press(page, '저장');
  await expect(page.getByRole('button', { name: '<b>차근이</b>' })).toBeVisible();

  await page.goto('/settings/identifier?kind=phone');
  await page.getByRole('textbox').fill('01012345678');
  await press(page, '인증번호 받기');
  await page.getByLabel('인증번호').waitFor();
  await page.getByLabel('인증번호').fill(server.sent.codeFor('01012345678'));
  await expect(page.getByRole('button', { name: '010-1234-5678' })).toBeVisible();

  await press(page, '모든 기기에서 로그아웃');
  await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await otherDevice.attempt(authRoutes.me)).status).toBe(401);
});

test('the deletion address leads through sign-in, an export and a confirmation', async ({ open, server }) => {
  const identifier = 'leaver@example.com';
  const owner = await server.signIn('owner', { identifier });
  await addExpense(owner, { vehicleId: (await addCar(owner)).id, merchant: '샘플주유소' });
  const page = await open(null, '/delete-account');
  await page.getByRole('textbox').fill(identifier);
  await press(page, '인증번호 받기');
  await page.getByLabel('인증번호').waitFor();
  await page.getByLabel('인증번호').fill(server.sent.codeFor(identifier));

  const download = page.waitForEvent('download');
  await press(page, '기록 먼저 내보내기');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('샘플주유소');

  await press(page, '계정 삭제하기');
  await press(page, '계정 유지하기');
  expect((await owner.attempt(authRoutes.me)).status).toBe(200);
  await press(page, '계정 삭제하기');
  await press(page, '영구 삭제하기');
  await expect(page.getByText('계정을 삭제했어요.')).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
  expect(await server.database.query('SELECT id FROM users')).toEqual([]);
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(owner.id);
});
