import type { Page } from '@playwright/test';
import { capture, DESKTOP, test } from '../support/test.ts';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('settings', async ({ open, server }) => {
  const owner = await server.signIn('owner', {
    identifier: 'owner@example.com',
    displayName: '샘플 차주',
    district: '서울특별시 강남구',
  });
  const page = await open(owner, '/settings');
  await page.getByText('help@example.com').waitFor();
  await capture(page, 'settings');
  await press(page, '화면 테마');
  await capture(page, 'settings-theme');
  await press(page, '닫기');
  await page.getByText(/^차근 \d/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
  await press(page, '모든 기기에서 로그아웃');
  await capture(page, 'settings-sign-out');
  await press(page, '취소');
  await press(page, '알림 설정');
  await page.getByRole('switch').first().waitFor();
  await capture(page, 'settings-notifications');
  await page.goBack();
  await press(page, '계정 삭제');
  await page.getByRole('checkbox').waitFor();
  await capture(page, 'delete-account');
});

test('settings with long words and errors', async ({ open, server }) => {
  const owner = await server.signIn('owner', {
    identifier: 'a.very.long.address.that.nobody.would.type@subdomain.example.com',
    displayName: '주말마다아반떼를손세차하는서른글자짜리아주긴이름을가진차주',
    district: '경기도 성남시 분당구 정자동 느티마을 삼단지 근처',
  });
  const page = await open(owner, '/settings');
  await page.getByText('help@example.com').waitFor();
  await capture(page, 'settings-long');
  await press(page, '이메일');
  await page.getByRole('textbox').fill('not an address');
  await press(page, '인증번호 받기');
  await capture(page, 'settings-identifier');
  await page.goto('/settings/profile');
  await page.getByLabel('닉네임').fill('');
  await press(page, '저장');
  await capture(page, 'settings-profile');
});

test('settings for staff', async ({ open, server }) => {
  const engineer = await server.signIn('engineer', {
    identifier: 'engineer@example.com',
    displayName: '샘플 정비사',
  });
  const page = await open(engineer, '/settings', DESKTOP);
  await page.getByText('help@example.com').waitFor();
  await capture(page, 'settings-staff');
});

test('legal pages', async ({ open }) => {
  for (const name of ['terms', 'privacy', 'licences']) {
    const page = await open(null, `/legal/${name}`);
    await page.getByRole('heading').first().waitFor();
    await capture(page, name);
  }
});
