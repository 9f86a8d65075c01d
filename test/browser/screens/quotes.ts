import { readFile } from 'node:fs/promises';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { load as loadQuotes } from '../../../dev/samples/quotes.ts';
import { addCar, loadCatalogue } from '../../support/cars.ts';
import { press } from '../support/forms.ts';
import { givePhotos } from '../support/photos.ts';
import { capture, DESKTOP, test } from '../support/test.ts';

test('quotes', async ({ server, open }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const [owner, engineer] = await Promise.all([server.signIn(), server.signIn('engineer')]);
  await addCar(owner);
  await addCar(owner, { plate: '45버8912', model: '아이오닉 5', fuelType: 'electric' });
  const page = await open(owner, '/advice?tab=quotes');
  await page.getByText('정비 견적을 받으셨나요?').waitFor();
  await capture(page, 'quotes-empty');

  await press(page, '견적 확인받기');
  await capture(page, 'quote-new');
  await page.getByRole('button', { name: '견적서 사진으로 채우기' }).click();
  await givePhotos(page, '사진 찍기', await readFile('dev/receipts/samples/quote.jpg'));
  await page.getByText('표준보다 비쌈').waitFor();
  await capture(page, 'quote-read');

  await loadQuotes({ owner, engineer, clock: server.clock, now: new Date() });
  await page.goto('/advice?tab=quotes');
  await page.getByText('검토 완료').waitFor();
  await capture(page, 'quotes');
  await page.getByText('검토 완료').click();
  await page.getByText('정비사 의견').waitFor();
  await capture(page, 'quote-reviewed');

  const desk = await open(engineer, '/staff-quotes');
  await desk.getByRole('button', { name: '엔진오일 교환' }).click();
  await desk.getByText('판정이 남았어요').waitFor();
  await capture(desk, 'staff-quote');
  await desk.setViewportSize(DESKTOP.viewport);
  await capture(desk, 'staff-quote');
});
