import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { loadSales, loadServiceItems } from '../../../dev/samples/care.ts';
import { load as loadGarage } from '../../../dev/samples/garage.ts';
import { load as loadLog } from '../../../dev/samples/log.ts';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import { field, press } from '../support/forms.ts';
import { capture, test } from '../support/test.ts';

test('garage', async ({ open, server }) => {
  const owner = await server.signIn();
  const samples = { app: server.app, database: server.database, now: new Date(), owner };
  for (const load of [loadGarage, loadServiceItems, loadSales, loadLog]) await load(samples);
  const page = await open(owner);
  await page.getByText(/만원$/).nth(1).waitFor();
  await page.getByText('엔진오일').or(page.getByText('필터')).first().waitFor();
  await capture(page, 'garage');
  await page.getByRole('button', { name: '아반떼 CN7' }).click();
  await page.getByRole('tab', { name: '제원' }).click();
  await capture(page, 'car-specs');
  await press(page, '차량 정보 수정');
  await capture(page, 'car-edit');
});

test('garage with long names, a sold car and no server', async ({ open, server }) => {
  const owner = await server.signIn();
  await addCar(owner, {
    plate: '서울12가3456',
    maker: '메르세데스-벤츠 코리아',
    model: 'GLE 450 4MATIC 쿠페 AMG 라인 나이트 에디션',
    startOdometerKm: 1_234_567,
  });
  const { id } = await addCar(owner);
  await owner.call(vehicleRoutes.update, { params: { id }, body: { status: 'sold' } });
  const page = await open(owner);
  await page.getByText('데이터 부족').waitFor();
  await page.context().setOffline(true);
  await capture(page, 'garage-long');
});

test('add car', async ({ open, server }) => {
  await loadCatalogue(server);
  const page = await open(await server.signIn());
  await page.getByText('차고가 비어 있어요').waitFor();
  await capture(page, 'garage-empty');
  await press(page, '차량 추가');
  await field(page, '차량 번호').fill('12가3456');
  await press(page, '조회하기');
  await page.getByText('이 차가 맞나요?').waitFor();
  await capture(page, 'add-car-found');
  await press(page, '뒤로');
  await field(page, '차량 번호').fill('99가9999');
  await press(page, '조회하기');
  await page.getByText('차량을 찾지 못했어요').waitFor();
  await capture(page, 'add-car-not-found');
  await press(page, '직접 입력하기');
  await press(page, '이 차 등록하기');
  await capture(page, 'add-car-errors');
  await page.getByRole('button', { name: '모델 고르기' }).click();
  await page.getByText('레이').waitFor();
  await capture(page, 'model-picker');
});
