import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import type { Page } from '@playwright/test';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { loadCatalogue } from '../support/cars.ts';
import { addExpense } from '../support/log.ts';
import { plainPhoto } from '../support/plain-photo.ts';
import { askingOwner, reply, SQUEAL, threadOf } from '../support/questions.ts';
import { givePhotos } from './support/photos.ts';
import { DESKTOP, expect, test } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const answerField = (page: Page) => page.getByRole('textbox', { name: '답변' });

test('Acceptance 9: Engineer answer notification', async ({ open, server }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const { owner, car, ask } = await askingOwner(server);
  await owner.call(notificationRoutes.registerDevice, { body: { token: 'ExponentPushToken[sample]' } });
  const question = await ask();
  const phone = await open(owner, '/advice');
  const desk = await open(await server.signIn('engineer'), '/', DESKTOP);
  await expect(phone.getByText('답변 대기')).toBeVisible();

  await button(desk, /브레이크 · 아반떼 CN7/).click();
  await desk.getByRole('checkbox', { name: '이번 주 안에 점검' }).click();
  await desk.getByLabel('예상 원인').fill('앞 패드 마모');
  await button(desk, '정비 항목').click();
  await desk.getByRole('checkbox', { name: /패드/ }).click();
  await button(desk, '완료').click();
  await answerField(desk).fill('디스크가 상하기 전에 점검받으세요.');
  await answerField(desk).press('Control+Enter');
  await expect(desk.getByText('답변 완료')).toBeVisible();
  await expect(answerField(desk)).toHaveValue('');

  await server.runQueued();
  expect(server.sent.pushes).toMatchObject([
    { body: '아반떼 CN7 질문에 정비사의 답변이 도착했어요.', data: { link: `/questions/${question.id}` } },
  ]);
  await expect(phone.getByText('답변 완료')).toBeVisible();
  await expect(phone.getByRole('tab', { name: /^상담.*1/ })).toBeVisible();
  await button(phone, '알림, 안 읽은 알림 1개').click();
  await button(phone, /정비사의 답변이 도착했어요/).click();
  await expect(phone.getByTestId('message').last()).toContainText(
    /이번 주 안에 점검.*점검받으세요.*앞 패드 마모.*70,000~120,000원/,
  );
  await expect.poll(() => owner.call(questionRoutes.unread)).toEqual({ count: 0 });

  await button(phone, '가까운 정비소 찾기').click();
  await expect(phone).toHaveURL(`/shops?vehicleId=${car.id}&services=front-pads`);
});

test('a question is written offline, survives a restart and a lost reply, and is stored once', async ({
  open,
  server,
}) => {
  const { owner, car } = await askingOwner(server);
  await addExpense(owner, { vehicleId: car.id, category: 'repair' });
  const page = await open(owner, '/advice');
  await button(page, '정비사에게 묻기').click();
  await button(page, /최근 정비 1건을 함께 보내요/).click();
  await page.getByRole('switch', { name: /최근 정비 함께 보내기/ }).click();
  await button(page, '완료').click();

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '경고등' }).click();
  await page.getByRole('checkbox', { name: '오일 압력' }).click();
  await expect(page.getByText('지금 안전한 곳에 세워 주세요')).toBeVisible();
  await page.getByLabel('증상').fill('연기도 나요');
  await expect(button(page, '화재 신고 119')).toBeVisible();
  await button(page, /사진 추가/).click();
  await givePhotos(page, '앨범에서 고르기', await plainPhoto());
  await expect(button(page, /사진을 올리지 못했어요/)).toBeVisible();
  await page.context().setOffline(false);
  await button(page, /사진을 올리지 못했어요/).click();
  await expect(page.getByLabel('1번째 사진 보기')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('증상')).toHaveValue('연기도 나요');
  await page.route('**/questions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, '질문 보내기').click();
  await expect(page.getByRole('alert').filter({ hasText: /연결/ })).toBeVisible();
  await button(page, '질문 보내기').click();
  await expect(page.getByText('정비사가 답변하면 바로 알려 드릴게요.')).toBeVisible();

  const { items } = await owner.call(questionRoutes.list, { query: {} });
  expect(items).toHaveLength(1);
  expect(await threadOf(owner, items[0])).toMatchObject({
    dangerSigns: ['smoke', 'oil_pressure'],
    images: [expect.any(String)],
    recentWork: null,
  });
  await button(page, '뒤로').click();
  await button(page, '정비사에게 묻기').click();
  await expect(page.getByLabel('증상')).toHaveValue('');
});

test('an owner sees an answer arrive, follows it up and says what fixed it', async ({ open, server }) => {
  const { owner, ask } = await askingOwner(server);
  const [engineer, question] = [await server.signIn('engineer'), await ask()];
  const page = await open(owner, `/questions/${question.id}`);
  await expect(page.getByText(SQUEAL)).toBeVisible();

  await reply(engineer, question, { body: '사진을 보내 주세요.' });
  await page.getByRole('checkbox', { name: '네' }).click();
  await expect(page.getByRole('checkbox', { name: '네' })).toBeChecked();
  await button(page, '사진 첨부').click();
  await givePhotos(page, '앨범에서 고르기', await plainPhoto());
  await page.getByLabel('추가로 물어보기').fill('여기 있어요');
  await expect(page.getByLabel('1번째 사진 보기')).toBeVisible();
  await button(page, '보내기').click();
  await expect(page.getByText('답변 대기')).toBeVisible();

  await reply(engineer, question);
  await button(page, '해결됐어요').click();
  await page.getByRole('checkbox', { name: '저절로 괜찮아졌어요' }).click();
  await button(page, '상담 마치기').click();
  await expect(page.getByText('상담 종료')).toBeVisible();
  expect(await threadOf(engineer, question)).toMatchObject({
    resolution: '저절로 괜찮아졌어요',
    messages: [{ helpful: true }, { body: '여기 있어요', images: [expect.any(String)] }, { helpful: false }],
  });
});

test('writing claims a question, a colleague is kept out, and each thread keeps its draft', async ({
  open,
  server,
}) => {
  const { owner, ask } = await askingOwner(server);
  const question = await ask();
  const path = `/staff-questions?id=${question.id}`;
  const desk = await open(await server.signIn('engineer', { displayName: '샘플 정비사' }), path, DESKTOP);
  const phone = await open(await server.signIn('engineer'), path);
  await ask({ category: 'climate', body: '히터가 미지근해요' });

  await answerField(desk).fill('사진을 보내 주세요.');
  await expect(phone.getByText(/샘플 정비사 님이 맡고 있어요/)).toBeVisible();
  await expect(answerField(phone)).toBeHidden();
  await button(desk, '저장한 답변').click();
  await button(desk, '지금 쓴 답변 저장').click();
  await button(desk, '닫기').click();

  await button(desk, /^냉난방/).click();
  await expect(answerField(desk)).toHaveValue('');
  await answerField(desk).fill('안녕하세요.');
  await button(desk, '저장한 답변').click();
  await button(desk, '사진을 보내 주세요.').click();
  await expect(answerField(desk)).toHaveValue('안녕하세요.\n사진을 보내 주세요.');

  await desk.getByRole('tab', { name: '내 담당 2' }).click();
  await button(desk, /^브레이크 · 아반떼/).click();
  await expect(answerField(desk)).toHaveValue('사진을 보내 주세요.');
  await button(desk, '더보기').click();
  await button(desk, '담당 내려놓기').click();
  await answerField(phone).fill('패드를 점검받으세요.');
  await button(phone, '보내기').click();
  await expect(desk.getByTestId('message').last()).toContainText('패드를 점검받으세요.');

  await reply(owner, question, { body: '오늘 가야 하나요?' });
  await button(phone, '뒤로').click();
  await button(phone, /^알림/).click();
  await button(phone, /추가 질문이 왔어요/).click();
  await expect(phone.getByText('오늘 가야 하나요?')).toBeVisible();
});
