import { authRoutes } from '@chageun/domain/contracts/auth';
import { expect, test } from './support/test.ts';

test('a new person signs in with a code, chooses a name and stays signed in', async ({ open, server }) => {
  const page = await open(null);
  const identifier = page.getByLabel('휴대폰 번호 또는 이메일');
  await identifier.fill('010-12');
  await identifier.press('Enter');
  await expect(page.getByRole('alert')).toContainText('휴대폰 번호나 이메일 주소를 확인해 주세요.');

  await identifier.fill('+82 10 1234 5678');
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await expect(page.getByText(/^010-1234-5678에/)).toBeVisible();
  await expect(page.getByRole('button', { name: /초 후 다시 받기/ })).toBeDisabled();

  const code = server.sent.codeFor('010-1234-5678');
  await page.getByLabel('인증번호').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('인증번호가 맞지 않아요.');
  await page.getByLabel('인증번호').fill(code);

  await page.getByLabel('닉네임').fill('샘플 차주');
  await page.getByRole('button', { name: '계속하기' }).click();
  await expect(page).toHaveURL('/garage');
  await page.reload();
  await expect(page.getByRole('tab', { name: '차고', selected: true })).toBeVisible();
});

test('a link opened before sign-in is followed after it', async ({ open, server }) => {
  await server.signIn('owner', { identifier: 'a@example.com' });
  const page = await open(null, '/notifications');
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('A@Example.com ');
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await expect(page.getByText(/^a@example.com에/)).toBeVisible();
  await page.getByLabel('인증번호').fill(server.sent.codeFor('a@example.com'));
  await expect(page).toHaveURL('/notifications');
});

test('a session ended elsewhere returns to sign-in', async ({ open, server }) => {
  const owner = await server.signIn();
  const page = await open(owner);
  await expect(page).toHaveURL('/garage');
  await owner.call(authRoutes.signOutEverywhere);
  await page.reload();
  await expect(page.getByRole('heading', { name: '시작하기' })).toBeVisible();
});

test("another role's screen and an unknown address both lead home", async ({ open, server }) => {
  const page = await open(await server.signIn(), '/staff-questions');
  await expect(page).toHaveURL('/garage');
  await page.goto('/no-such-page');
  await page.getByRole('button', { name: '처음으로 가기' }).click();
  await expect(page).toHaveURL('/garage');
  await expect(await open(await server.signIn('engineer'), '/cars/add')).toHaveURL('/staff-questions');
});
