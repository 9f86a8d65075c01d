import { queueRoutes } from '@chageun/domain/contracts/question-queue';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { load as loadGarage } from '../../../dev/samples/garage.ts';
import { load as loadLog } from '../../../dev/samples/log.ts';
import { load as loadQuestions } from '../../../dev/samples/questions.ts';
import { symptomPhoto } from '../../../dev/samples/symptom-photos.ts';
import { addCar } from '../../support/cars.ts';
import { askingOwner, reply, SQUEAL } from '../../support/questions.ts';
import { givePhotos } from '../support/photos.ts';
import { capture, DESKTOP, test } from '../support/test.ts';

async function samplePeople(server) {
  const owner = await server.signIn();
  const engineer = await server.signIn('engineer', { displayName: '샘플 정비사' });
  const context = {
    ...server,
    owner,
    engineer,
    now: new Date(),
    signIn: (...details) => server.signIn(...details),
  };
  for (const load of [loadGarage, loadServiceItems, loadLog, loadQuestions]) await load(context);
  server.clock.reset();
  return { owner, engineer };
}

const press = (page, name) => page.getByRole('button', { name }).first().click();

test('ask', async ({ open, server }) => {
  const page = await open((await samplePeople(server)).owner, '/ask');
  await press(page, '질문 보내기');
  await capture(page, 'ask-incomplete');
  await page.getByRole('radio', { name: '브레이크' }).click();
  await page.getByRole('checkbox', { name: '제동할 때' }).click();
  await page.getByLabel('증상').fill(SQUEAL);
  await press(page, /사진 추가/);
  await givePhotos(page, '앨범에서 고르기', await symptomPhoto('wheel'), await symptomPhoto('disc'));
  await page.getByLabel('2번째 사진 보기').waitFor();
  await press(page, /함께 보내요/);
  await capture(page, 'ask-what-is-sent');
  await press(page, '완료');
  await capture(page, 'ask');
  await page.getByRole('radio', { name: '경고등' }).click();
  await page.getByRole('checkbox', { name: '오일 압력' }).click();
  await capture(page, 'ask-danger');
});

test('thread', async ({ open, server }) => {
  const page = await open((await samplePeople(server)).owner, '/advice');
  await page.getByText('답변 완료').waitFor();
  await capture(page, 'advice');
  await press(page, /^알림/);
  await page.getByText('정비사의 답변이 도착했어요.').first().waitFor();
  await capture(page, 'notifications');
  await press(page, /답변이 도착했어요/);
  await page.getByText('표준 가격').waitFor();
  await capture(page, 'question-answered');
  await press(page, '해결됐어요');
  await capture(page, 'question-closing');
  await page.getByRole('checkbox', { name: /패드/ }).click();
  await press(page, '상담 마치기');
  await page.getByText('수리 내역 기록하기').waitFor();
  await capture(page, 'question-closed');
});

test('console', async ({ open, server }) => {
  const { engineer } = await samplePeople(server);
  const desk = await open(engineer, '/staff-questions', DESKTOP);
  await press(desk, /안전 ·/);
  await desk.getByRole('checkbox', { name: '운행 중지' }).click();
  await desk.getByLabel('예상 원인').fill('냉각수 누수');
  await desk.getByRole('textbox', { name: '답변' }).fill('더 달리지 말고 견인을 부르세요.');
  await capture(desk, 'console');
  await desk.getByRole('tab', { name: '완료' }).click();
  await press(desk, /브레이크 ·/);
  await desk.getByText('표준 가격').waitFor();
  await capture(desk, 'console-answered');

  const phone = await open(engineer, '/staff-questions');
  await phone.getByText(/냉난방/).waitFor();
  await capture(phone, 'console-queue');
  await press(phone, /냉난방/);
  await press(phone, '저장한 답변');
  await capture(phone, 'console-saved-replies');
  await press(phone, /기온 저하/);
  await capture(phone, 'console-answer');
});

test('questions: empty, long and failed', async ({ open, server }) => {
  const { owner, ask } = await askingOwner(server);
  const page = await open(owner, '/advice');
  await page.getByText(/경험 많은 정비사/).waitFor();
  await capture(page, 'advice-empty');
  await page.goto(`/questions/${owner.id}`);
  await page.getByText('다시 시도').waitFor();
  await capture(page, 'question-missing');

  const car = await addCar(owner, {
    plate: '12나3456',
    model: '더 뉴 그랜드 스타렉스 어반 익스클루시브 리무진 캠핑카',
  });
  const question = await ask({
    vehicleId: car.id,
    category: 'leaks',
    lamps: ['coolant', 'engine'],
    onset: 'today',
    body: '보닛에서 연기가 나요.',
  });
  await page.goto(`/questions/${question.id}`);
  await page.getByText('화재 신고 119').waitFor();
  await capture(page, 'question-waiting');

  const colleague = await server.signIn('engineer', { displayName: '이름이 아주 긴 샘플 수석 정비 기능장' });
  await reply(colleague, question, {
    urgency: 'stop',
    cause: '냉각수 호스 파열 또는 '.repeat(4),
    body: `견인을 부르세요. ${'W'.repeat(80)}`,
  });
  await page.getByText('운행 중지').waitFor();
  await page.getByLabel('추가로 물어보기').fill('견인을 불렀어요. '.repeat(8));
  await page.context().setOffline(true);
  await press(page, '보내기');
  await capture(page, 'question-long-offline');

  await colleague.call(queueRoutes.claim, {
    params: await reply(owner, question, { body: '견인비는 얼마인가요?' }),
  });
  const phone = await open(await server.signIn('engineer'), `/staff-questions?id=${question.id}`);
  await phone.getByText(/맡고 있어요/).waitFor();
  await capture(phone, 'console-claimed');
});
