import { commentRoutes, type Post, postRoutes } from '@chageun/domain/contracts/community';
import { memberRoutes, moderationRoutes } from '@chageun/domain/contracts/moderation';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addComment, addPost, commentsOn, feedOf, flagByMany } from '../support/community.ts';
import { canSeePhoto, uploadPlainPhoto } from '../support/plain-photo.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let author: Person;
let reader: Person;
let engineer: Person;
let post: Post;
let params: { id: string };

beforeAll(async () => {
  server = await startTestServer();
  engineer = await server.signIn('engineer');
});
beforeEach(async () => {
  await server.database.query('DELETE FROM posts');
  [author, reader] = await Promise.all([server.signIn('owner', { displayName: '글쓴이' }), server.signIn()]);
  post = await addPost(author, { images: [await uploadPlainPhoto(author)] });
  params = { id: post.id };
});
afterAll(() => server.close());

const flag = (reporter: Person) => reporter.attempt(moderationRoutes.flagPost, { params, body: {} });
const visibility = async () => (await author.call(postRoutes.get, { params })).visibility;
const queue = async (state?) => (await engineer.call(moderationRoutes.queue, { query: { state } })).items;
const decide = (decision, kind = 'post', id = post.id) =>
  engineer.attempt(moderationRoutes.decide, { params: { kind, id }, body: { decision } });
const noticesOf = async (person: Person) => (await person.call(notificationRoutes.list, { query: {} })).items;

test('five different people hide a post; an edit does not reset the count', async () => {
  for (let tap = 0; tap < 5; tap++) expect((await flag(reader)).status).toBe(204);
  expect((await flag(author)).body.code).toBe('own_content');
  await flagByMany(server, post, 3);
  await author.call(postRoutes.update, { params, body: { body: '고쳤어요' } });
  expect(await visibility()).toBe('visible');
  await flagByMany(server, post, 1);
  expect(await visibility()).toBe('hidden');
});

test('hiding covers the feed, search, direct links, comments and photos, for all but the author', async () => {
  await flagByMany(server, post, 5);
  expect([await feedOf(reader), await feedOf(reader, { search: '와이퍼' })]).toEqual([[], []]);
  for (const route of [postRoutes.get, commentRoutes.list])
    expect((await reader.attempt(route, { params })).status).toBe(404);
  await expect(addComment(reader, post)).rejects.toMatchObject({ status: 404 });
  expect(await canSeePhoto(reader, post.images[0])).toBe(false);
  expect(await feedOf(author)).toMatchObject([{ visibility: 'hidden' }]);
  expect(await noticesOf(author)).toMatchObject([{ link: `/posts/${post.id}` }]);
});

test('an engineer sees and decides only what was reported', async () => {
  expect([await queue(), await canSeePhoto(engineer, post.images[0])]).toEqual([[], false]);
  expect((await decide('remove')).status).toBe(404);
  await flagByMany(server, post, 2);
  await flag(reader);
  expect(await queue()).toMatchObject([
    { id: post.id, kind: 'post', visibility: 'visible', reasons: ['other', 'spam', 'spam'] },
  ]);
  expect(await canSeePhoto(engineer, post.images[0])).toBe(true);
  expect((await reader.attempt(moderationRoutes.queue, {})).status).toBe(403);
});

test('after a restore the same five cannot hide it again, but five others can', async () => {
  const reporters = await flagByMany(server, post, 5);
  await decide('restore');
  for (const reporter of reporters) await flag(reporter);
  expect([await visibility(), await queue()]).toEqual(['visible', []]);
  await flagByMany(server, post, 4);
  expect(await visibility()).toBe('visible');
  await flag(reader);
  expect(await visibility()).toBe('hidden');
});

test('a removed post is closed to edits, and a mistaken removal can be undone', async () => {
  await flag(reader);
  await decide('remove');
  expect([await visibility(), await feedOf(reader), await queue()]).toEqual(['removed', [], []]);
  expect((await author.attempt(postRoutes.update, { params, body: { title: 'x' } })).body.code).toBe(
    'content_closed',
  );
  expect(await queue('removed')).toMatchObject([{ id: post.id }]);
  await decide('restore');
  expect(await feedOf(reader)).toHaveLength(1);
});

test('a comment is reported, hidden and restored in the same way', async () => {
  const comment = await addComment(reader, post);
  await flagByMany(server, comment, 5);
  expect([await commentsOn(post, author), (await feedOf(author))[0].commentCount]).toEqual([[], 0]);
  expect(await commentsOn(post, reader)).toMatchObject([{ visibility: 'hidden' }]);
  expect(await noticesOf(reader)).toMatchObject([{ link: `/posts/${post.id}` }]);
  expect(await queue()).toMatchObject([{ id: comment.id, kind: 'comment', title: post.title }]);
  await decide('restore', 'comment', comment.id);
  expect(await commentsOn(post, author)).toHaveLength(1);
});

test("blocking hides a member's posts and comments and silences them, until it is undone", async () => {
  const own = await addPost(reader);
  await reader.call(memberRoutes.block, { params: { id: author.id } });
  await addComment(author, own);
  expect(await feedOf(reader)).toMatchObject([{ id: own.id, commentCount: 0 }]);
  expect([await commentsOn(own, reader), await noticesOf(reader)]).toEqual([[], []]);
  expect((await reader.call(memberRoutes.blocked, {})).items).toEqual([
    { id: author.id, displayName: '글쓴이' },
  ]);
  await reader.call(memberRoutes.unblock, { params: { id: author.id } });
  expect(await feedOf(reader)).toHaveLength(2);
});

test('nobody blocks themselves, or someone who has never written', async () => {
  expect((await reader.attempt(memberRoutes.block, { params: { id: reader.id } })).body.code).toBe(
    'own_content',
  );
  expect((await reader.attempt(memberRoutes.block, { params: { id: engineer.id } })).status).toBe(404);
});

test('accepting the rules is remembered for the account', async () => {
  await reader.call(memberRoutes.acceptRules, {});
  expect([await reader.call(memberRoutes.rules, {}), await author.call(memberRoutes.rules, {})]).toEqual([
    { accepted: true },
    { accepted: false },
  ]);
});
