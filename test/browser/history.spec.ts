import { addCar } from '../support/cars.ts';
import { press } from './support/forms.ts';
import { expect, test } from './support/test.ts';

test("the browser's Back and Forward retrace tabs and screens", async ({ open, server }) => {
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner, '/community');
  const expectScreen = (name: string) =>
    expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await page.getByRole('tab', { name: '차고' }).click();
  await press(page, '정비사에게 묻기');
  await expectScreen('정비사에게 묻기');

  await page.goBack();
  await expectScreen('내 차고');
  await page.goBack();
  await expectScreen('커뮤니티');
  await page.goForward();
  await expectScreen('내 차고');
  await page.goForward();
  await expectScreen('정비사에게 묻기');
  await page.reload();
  await expectScreen('정비사에게 묻기');
  await page.goBack();
  await expectScreen('내 차고');
});
