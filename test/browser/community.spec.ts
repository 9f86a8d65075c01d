import { memberRoutes } from '@chageun/domain/contracts/moderation';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addComment, addPost, feedOf, flagByMany } from '../support/community.ts';
import { plainPhoto } from '../support/plain-photo.ts';
import { field, press } from './support/forms.ts';
import { givePhotos } from './support/photos.ts';
import { DESKTOP, expect, test } from './support/test.ts';

const MARKUP = '<img src=x onerror=alert(1)> **굵게** {{name}}';

test('a first post needs the rules, is posted once after a lost reply, and is edited and deleted', async ({
  open,
  server,
}) => {
  await loadCatalogue(server);
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner, '/community');
  await page.getByText('아직 글이 없어요').waitFor();
  await press(page, '글쓰기');
  await press(page, '동의하고 계속하기');
  await field(page, '제목').fill('와이퍼 소리');
  await field(page, '내용').fill(MARKUP);
  await page.getByRole('checkbox', { name: '아반떼 CN7' }).click();
  await page.getByRole('button', { name: '사진 추가' }).click();
  await givePhotos(page, '앨범에서 고르기', await plainPhoto());
  await page.waitForResponse('**/photos');
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, '올리기');
  await expect(page.getByText(/연결/)).toBeVisible();

  await page.reload();
  await expect(field(page, '내용')).toHaveValue(MARKUP);
  await press(page, '올리기');
  await expect(page.getByRole('heading', { name: '와이퍼 소리' })).toBeVisible();
  await expect(page.getByText(MARKUP)).toBeVisible();
  expect(await feedOf(owner)).toMatchObject([{ modelKey: 'avante-cn7', images: [expect.any(String)] }]);

  await press(page, '게시글 메뉴');
  await press(page, '수정');
  await field(page, '제목').fill('와이퍼 떨림');
  await press(page, '저장');
  await expect(page.getByRole('heading', { name: '와이퍼 떨림' })).toBeVisible();
  await press(page, '게시글 메뉴');
  await press(page, '삭제');
  await press(page.getByRole('dialog', { name: '글을 삭제할까요?' }), '삭제');
  await expect(page.getByText('아직 글이 없어요')).toBeVisible();
  await press(page, '글쓰기');
  await expect(field(page, '제목')).toHaveValue('');
  await field(page, '제목').fill('쓰다 만 글');
  await press(page, '쓰던 내용 버리기');
  await press(page, '버리기');
  await press(page, '글쓰기');
  await expect(field(page, '제목')).toHaveValue('');
});

test('comments are written, edited and marked as the solution', async ({ open, server }) => {
  const [author, helper] = [await server.signIn('owner', { displayName: '나' }), await server.signIn()];
  await author.call(memberRoutes.acceptRules, {});
  await addComment(helper, await addPost(author));
  const page = await open(author, '/community');
  await page.getByRole('button', { name: '댓글 1' }).click();
  await field(page, '댓글 남기기').fill(MARKUP);
  await press(page, '보내기');
  await expect(page.getByTestId('comment')).toContainText(['유막을 닦아 보세요', MARKUP]);
  await press(page, '나 님의 댓글 메뉴');
  await press(page, '수정');
  await field(page, '댓글').fill('고마워요');
  await press(page, '저장');
  await press(page, '해결 댓글로 표시');
  await expect(page.getByTestId('comment')).toContainText(['이 댓글로 해결했어요', '고마워요']);
  await press(page, '뒤로');
  await expect(page.getByRole('button', { name: /해결됨.*댓글 2/ })).toBeVisible();
});

test('the fifth report hides a post, its author is told, and an engineer restores it', async ({
  open,
  server,
}) => {
  const [author, reader] = [await server.signIn(), await server.signIn()];
  const post = await addPost(author);
  await flagByMany(server, post, 4);
  const page = await open(reader, `/posts/${post.id}`);
  await press(page, '게시글 메뉴');
  await press(page, '신고하기');
  await press(page, '스팸·광고');
  await expect(page.getByText('삭제되었거나 숨겨진 글이에요')).toBeVisible();
  await expect((await open(author, `/posts/${post.id}`)).getByText('나에게만 보여요')).toBeVisible();

  const desk = await open(await server.signIn('engineer'), '/staff-moderation', DESKTOP);
  await expect(desk.getByTestId('case')).toContainText('신고 5건');
  await press(desk, '다시 공개');
  await expect(desk.getByText('확인할 신고가 없어요')).toBeVisible();
  expect(await feedOf(reader)).toHaveLength(1);
});

test('the feed is scrolled, filtered and searched, and a member is blocked and unblocked', async ({
  open,
  server,
}) => {
  await loadCatalogue(server);
  const [reader, talker] = [await server.signIn(), await server.signIn('owner', { displayName: '수다쟁이' })];
  await addCar(reader);
  await addPost(reader, { title: '타이어가 닳았어요', model: 'avante-cn7' });
  for (let number = 1; number <= 20; number++) await addPost(talker, { title: `잡담 ${number}` });
  const page = await open(reader, '/community');
  const cards = page.getByRole('button', { name: '댓글 0' });
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    expect(await cards.last().innerText()).toContain('타이어가 닳았어요');
  }).toPass();

  await page.getByRole('checkbox', { name: '아반떼 CN7' }).click();
  await expect(cards).toHaveText([/타이어가/]);
  await page.getByRole('checkbox', { name: '전체' }).click();
  await expect(cards.first()).toContainText('잡담 20');
  await field(page, '글 검색').fill('타이어를');
  await expect(cards).toHaveText([/타이어가/]);
  await field(page, '글 검색').clear();

  await page.getByText('잡담 20').click();
  await press(page, '게시글 메뉴');
  await press(page, '이 사용자 차단하기');
  await press(page, '차단');
  await expect(cards).toHaveText([/타이어가/]);
  await page.goto('/blocked-users');
  await press(page, '차단 해제');
  await expect(page.getByText('차단한 사용자가 없어요')).toBeVisible();
  expect(await feedOf(reader)).toHaveLength(20);
});
