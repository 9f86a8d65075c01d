import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import { addExpense } from '../../support/log.ts';
import { fuelSlip, repairPaper } from '../../support/papers.ts';
import { field, press } from '../support/forms.ts';
import { givePhotos } from '../support/photos.ts';
import { capture, test } from '../support/test.ts';

test('scan', async ({ server, open }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const owner = await server.signIn();
  const car = await addCar(owner, { startOdometerDate: '2025-01-01' });
  await addCar(owner, { plate: '45버8912', model: '아이오닉 5', fuelType: 'electric' });
  const page = await open(owner, `/scan?vehicleId=${car.id}`);
  const captureOn = async (text: string | RegExp, name: string) => {
    await page.getByText(text).first().waitFor();
    await capture(page, name);
  };
  const discard = async () => {
    await press(page, '영수증 버리기');
    await press(page, '버리기');
  };

  await captureOn('찍기만 하면', 'scan-start');
  await page.getByRole('button', { name: '카드 문자 붙여넣기' }).click();
  await captureOn('문자 읽기', 'scan-paste');
  await press(page, '닫기');

  const sideways = await sharp(await repairPaper('자동차 정비 명세서'))
    .rotate(90)
    .toBuffer();
  const blurred = await sharp(await fuelSlip())
    .blur(7)
    .toBuffer();
  const samples = await Promise.all(
    ['fuel.jpg', 'charging.png'].map((name) => readFile(`dev/receipts/samples/${name}`)),
  );
  await givePhotos(page, '앨범에서 고르기', ...samples, sideways, blurred);
  await captureOn('인식이 확실하지 않아요', 'scan-review');
  await discard();
  await captureOn('충전 영수증인데', 'scan-which-car');
  await press(page, '닫기');
  await discard();
  await captureOn('골라 뒀어요', 'scan-statement');
  await discard();
  await captureOn(/흐릿해요|영수증을 찾지/, 'scan-blurred');
  await press(page, '영수증 버리기');

  await page.context().setOffline(true);
  await givePhotos(page, '사진 찍기', await fuelSlip());
  await captureOn('사진은 보관했다가', 'scan-offline');
  await page.context().setOffline(false);
  await captureOn('모두 적용', 'scan-late-reading');
  await discard();

  await page.route('/receipts', () => undefined);
  await givePhotos(page, '사진 찍기', await fuelSlip());
  await captureOn('취소', 'scan-progress');
  await press(page, '직접 입력');
  await press(page, '영수증 크게 보기');
  await capture(page, 'photo-viewer');
});

test('log forms', async ({ server, open }) => {
  await loadCatalogue(server);
  const owner = await server.signIn();
  const vehicleId = (await addCar(owner, { startOdometerDate: '2025-01-01' })).id;
  for (const merchant of ['늘봄주유소', '행복셀프주유소 강남대로 직영점 (상행선 방면)'])
    await addExpense(owner, { vehicleId, category: 'fuel', merchant });
  const page = await open(owner, `/odometer-reading?vehicleId=${vehicleId}`);
  await field(page, '주행거리').fill('41000');
  await press(page, '저장');
  await capture(page, 'odometer-decrease');

  await page.goto(`/expense?vehicleId=${vehicleId}`);
  await field(page, '주유량').fill('41.76543');
  await press(page, '저장');
  await capture(page, 'expense-errors');
});
