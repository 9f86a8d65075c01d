import { memberRoutes } from '@chageun/domain/contracts/moderation';
import { load as loadCommunity } from '../../../dev/samples/community.ts';
import { load as loadGarage } from '../../../dev/samples/garage.ts';
import { addComment, addPost, flagByMany } from '../../support/community.ts';
import type { TestServer } from '../../support/server.ts';
import { press } from '../support/forms.ts';
import { capture, DESKTOP, test } from '../support/test.ts';

async function loadSamples(server: TestServer) {
  const owner = await server.signIn('owner', { displayName: '샘플 차주' });
  const samples = {
    database: server.database,
    clock: server.clock,
    now: new Date(),
    owner,
    signIn: server.signIn.bind(server),
  };
  await loadGarage(samples);
  await loadCommunity(samples);
  server.clock.reset();
  return owner;
}

test('community', async ({ open, server }) => {
  const page = await open(await loadSamples(server), '/community');
  await page.getByText('한 달 충전 요금').waitFor();
  await capture(page, 'community');
  await page.getByText('에어컨 필터 직접').click();
  await page.getByText('공구 없이').waitFor();
  await capture(page, 'post');
});

test('first post', async ({ open, server }) => {
  const page = await open(await server.signIn(), '/community');
  await page.getByText('아직 글이 없어요').waitFor();
  await capture(page, 'community-empty');
  await press(page, '글쓰기');
  await page.getByText('서로 존중해요').waitFor();
  await capture(page, 'community-rules');
  await press(page, '동의하고 계속하기');
  await page.getByText('어떤 차 이야기인가요?').waitFor();
  await capture(page, 'post-new');
});

test('a long hidden post, and blocked users', async ({ open, server }) => {
  const author = await server.signIn('owner', { displayName: '이름이 아주아주 긴 샘플 차주입니다' });
  const other = await server.signIn('owner', { displayName: 'W'.repeat(20) });
  const post = await addPost(author, {
    title: '긴 제목 '.repeat(12),
    body: `https://example.com/${'long'.repeat(25)}`,
    model: '아주 긴 모델 이름 '.repeat(5),
  });
  await addComment(other, post);
  await flagByMany(server, post, 5);
  const page = await open(author, `/posts/${post.id}`);
  await page.getByTestId('comment').waitFor();
  await capture(page, 'post-hidden');
  await author.call(memberRoutes.block, { params: { id: other.id } });
  await page.goto('/blocked-users');
  await page.getByText('차단 해제').waitFor();
  await capture(page, 'blocked-users');
});

test('moderation queue', async ({ open, server }) => {
  await loadSamples(server);
  const page = await open(await server.signIn('engineer'), '/staff-moderation', DESKTOP);
  await page.getByText('신고 5건').waitFor();
  await capture(page, 'staff-moderation');
  await page.setViewportSize({ width: 390, height: 844 });
  await capture(page, 'staff-moderation');
});
