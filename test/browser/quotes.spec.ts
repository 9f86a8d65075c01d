import { quoteRoutes } from '@chageun/domain/contracts/quotes';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { repairPaper } from '../support/papers.ts';
import { field, press } from './support/forms.ts';
import { givePhotos } from './support/photos.ts';
import { DESKTOP, expect, test } from './support/test.ts';

test.beforeEach(async ({ server }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
});

test('Acceptance 8: Quote auto-flag', async ({ server, open }) => {
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner, '/advice?tab=quotes');
  await page.getByText('정비 견적을 받으셨나요?').waitFor();
  await press(page, '견적 확인받기');
  await field(page, '항목 1').fill('엔진오일 교환');
  await field(page, '금액').fill('120000');
  await expect(page.getByTestId('quote-line')).toContainText('표준보다 비쌈');
  await press(page, '항목 추가');

  await page.reload();
  await press(page, '검토 요청하기');
  await expect(page.getByText('검토 대기')).toBeVisible();
  await expect(page.getByTestId('quote-line')).toHaveText([/120,000원.*표준 60,000~80,000원.*표준보다 비쌈/]);
  expect((await owner.call(quoteRoutes.list, { query: {} })).items).toMatchObject([
    { status: 'pending', lines: [{ flaggedHigh: true, verdict: null }] },
  ]);

  await page.goto('/quotes/new');
  await expect(field(page, '항목 1')).toHaveValue('');
});

test('a photographed quote is reviewed by an engineer, and its high line leads to shops', async ({
  server,
  open,
}) => {
  const owner = await server.signIn();
  await addCar(owner);
  const phone = await open(owner, '/quotes/new');
  await phone.getByRole('button', { name: '견적서 사진으로 채우기' }).click();
  await givePhotos(phone, '사진 찍기', await repairPaper('자동차 정비 견적서'));
  await expect(field(phone, '금액')).toHaveCount(3);
  await press(phone, '검토 요청하기');
  await phone.getByText('검토 대기').waitFor();

  const desk = await open(await server.signIn('engineer'), '/staff-quotes', DESKTOP);
  await desk.getByRole('button', { name: '외 2건' }).click();
  await expect(desk.getByRole('img', { name: '사진', exact: true })).toBeVisible();
  await expect(desk.getByRole('button', { name: '1개 항목의 판정이 남았어요' })).toBeDisabled();
  await desk.getByRole('radio', { name: '적정' }).last().click();
  await field(desk, '차주에게 전할 의견').fill('오일 값이 높아요.');
  await press(desk, '검토 결과 보내기');
  await expect(desk.getByText('기다리는 견적이 없어요.')).toBeVisible();

  await phone.goto('/notifications');
  await phone.getByText('비싼 항목이 1개 있어요').click();
  await expect(phone.getByText('오일 값이 높아요.')).toBeVisible();
  await expect(phone.getByText('40,000원', { exact: true })).toBeVisible();
  await expect(phone.getByTestId('quote-line')).toHaveText([/비쌈$/, /적정$/, /적정$/]);
  await press(phone, '인증 정비소에서 비교하기');
  await phone.waitForURL(/shops.*services=engine-oil/);
});
