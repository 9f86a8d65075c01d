import { capture, test } from '../support/test.ts';

test('sign-in', async ({ open, server }) => {
  const page = await open(null);
  await page.getByLabel('휴대폰 번호 또는 이메일').fill('010-1234-5678');
  await capture(page, 'sign-in');
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await page.getByRole('button', { name: '로그인' }).click();
  await capture(page, 'sign-in-code');
  await page.getByLabel('인증번호').fill(server.sent.codeFor('010-1234-5678'));
  await page.getByLabel('닉네임').waitFor();
  await capture(page, 'welcome');
  await page.goto('/no-such-page');
  await page.getByText('페이지가 없어요').waitFor();
  await capture(page, 'not-found');
});
