import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { commentRoutes, postRoutes } from '@chageun/domain/contracts/community';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { importRows } from '../../dev/import-rows.ts';
import { loadCatalogue } from '../support/cars.ts';
import { addComment, addPost, commentsOn, feedOf } from '../support/community.ts';
import { canSeePhoto, hasPhotoFiles, uploadPlainPhoto } from '../support/plain-photo.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let author: Person;
let reader: Person;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
});
beforeEach(async () => {
  await server.database.query('DELETE FROM posts');
  [author, reader] = await Promise.all([server.signIn('owner', { displayName: '글쓴이' }), server.signIn()]);
});
afterAll(() => server.close());

const titles = async (filter) => (await feedOf(reader, filter)).map(({ title }) => title).sort();
const noticesOf = async (person: Person) => (await person.call(notificationRoutes.list, { query: {} })).items;

describe('the feed', () => {
  test('pages newest first with no gap or repeat, though posts share an instant and more arrive', async () => {
    server.clock.advance({ seconds: 1 });
    const posts = await Promise.all(Array.from({ length: 30 }, (_, at) => addPost(at % 2 ? author : reader)));
    const first = await reader.call(postRoutes.list, { query: {} });
    server.clock.advance({ seconds: 1 });
    const newest = await addPost(author);
    const second = await reader.call(postRoutes.list, { query: { cursor: first.nextCursor! } });
    const seen = [...first.items, ...second.items].map(({ id }) => id);
    expect(seen.sort()).toEqual(posts.map(({ id }) => id).sort());
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    expect((await feedOf(reader))[0]).toEqual(newest);
    expect((await reader.attempt(postRoutes.list, { query: { cursor: 'page 2' } })).status).toBe(400);
  });

  test('filters by the same model under any name, by an unlisted model and by author', async () => {
    await addPost(author, { title: 'a', model: 'Avante (CN7)' });
    await addPost(author, { title: 'b', model: '아반떼 하이브리드' });
    await addPost(reader, { title: 'c', model: 'Elise' });
    expect(await feedOf(reader, { model: '더 뉴 아반떼 CN7' })).toMatchObject([
      { title: 'a', model: '아반떼 CN7', modelEn: 'Avante CN7' },
    ]);
    expect(await titles({ model: 'Elise' })).toEqual(['c']);
    expect(await titles({ author: 'me' })).toEqual(['c']);
    await importRows(server.database, models, [{ key: 'elise-s3', maker: 'Lotus', name: 'Elise' }]);
    expect(await titles({ model: 'elise-s3' })).toEqual(['c']);
  });

  test('search sees through particles, spacing and case, and follows edits', async () => {
    const { id } = await addPost(author, { title: 'a', body: '엔진 오일을 갈았더니 타이어가 조용해요' });
    await addPost(author, {
      title: 'b',
      body: '엔진오일은 어디서? 이어폰 타이밍 100% Synthetic',
      model: 'ray',
    });
    expect(await titles({ search: '타이어를' })).toEqual(['a']);
    expect(await titles({ search: '엔진오일이' })).toEqual(['a', 'b']);
    expect(await titles({ search: '오일 조용' })).toEqual(['a']);
    expect(await titles({ search: 'SYNTH 레이' })).toEqual(['b']);
    expect(await titles({ search: '%' })).toEqual([]);
    await author.call(postRoutes.update, { params: { id }, body: { body: '휠을 바꿨어요' } });
    expect([await titles({ search: '타이어' }), await titles({ search: '휠이' })]).toEqual([[], ['a']]);
  });

  test('search pages on from the newest posts into old ones', async () => {
    const { id } = await addPost(author, { title: '선루프' });
    await server.database.query(
      `INSERT INTO posts (id, title, body, search_text, search_grams, created_at)
       SELECT gen_random_uuid(), n, '', CASE WHEN n % 100 = 0 THEN search_text ELSE '' END, search_grams,
              created_at - n * interval '1 second'
       FROM posts, generate_series(1, 3900) n WHERE id = $1`,
      [id],
    );
    const first = await reader.call(postRoutes.list, { query: { search: '선루프' } });
    const second = await reader.call(postRoutes.list, {
      query: { search: '선루프', cursor: first.nextCursor! },
    });
    const older = Array.from({ length: 39 }, (_, at) => String(100 * (at + 1)));
    expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['선루프', ...older]);
  });
});

describe('a post', () => {
  test('sent twice is one post', async () => {
    const id = randomUUID();
    const first = await addPost(author, { id });
    expect(first).toMatchObject({ authorName: '글쓴이', edited: false });
    expect(await addPost(author, { id })).toEqual(first);
    await expect(addPost(reader, { id })).rejects.toMatchObject({ status: 404 });
    expect(await titles({})).toEqual([first.title]);
  });

  test('is edited and deleted by its author alone, and its photos go with it', async () => {
    const photo = await uploadPlainPhoto(author);
    const post = await addPost(author, { images: [photo], model: 'ray' });
    const params = { id: post.id };
    expect(await canSeePhoto(reader, photo)).toBe(true);
    await expect(addPost(reader, { images: [photo] })).rejects.toMatchObject({ code: 'photo_unavailable' });
    expect((await reader.attempt(postRoutes.update, { params, body: { title: 'x' } })).status).toBe(404);
    expect((await reader.attempt(postRoutes.remove, { params })).status).toBe(404);
    expect(await author.call(postRoutes.update, { params, body: { title: 'y' } })).toEqual({
      ...post,
      title: 'y',
      edited: true,
    });
    await addComment(reader, post);
    await author.call(postRoutes.remove, { params });
    await server.runQueued();
    expect([await feedOf(reader), await noticesOf(author), await hasPhotoFiles(server, photo)]).toEqual([
      [],
      [],
      false,
    ]);
  });

  test('is rate limited', async () => {
    for (let count = 0; count < 20; count++) await addPost(author);
    await expect(addPost(author)).rejects.toMatchObject({ status: 429 });
  });
});

describe('a comment', () => {
  test('is counted and notifies the author once, unless it is their own', async () => {
    const post = await addPost(author);
    const request = { params: { id: post.id }, body: { id: randomUUID(), body: '저도요' } };
    await reader.call(commentRoutes.create, request);
    await reader.call(commentRoutes.create, request);
    await addComment(author, post);
    expect((await feedOf(reader))[0].commentCount).toBe(2);
    expect(await noticesOf(author)).toMatchObject([{ kind: 'community', link: `/posts/${post.id}` }]);
  });

  test('is edited and deleted by its author alone', async () => {
    const post = await addPost(author);
    const params = { id: (await addComment(reader, post)).id };
    expect((await author.attempt(commentRoutes.update, { params, body: { body: 'x' } })).status).toBe(404);
    expect((await author.attempt(commentRoutes.remove, { params })).status).toBe(404);
    await reader.call(commentRoutes.update, { params, body: { body: '고쳤어요' } });
    expect(await commentsOn(post, author)).toMatchObject([{ body: '고쳤어요', edited: true }]);
    await reader.call(commentRoutes.remove, { params });
    expect(await commentsOn(post, author)).toEqual([]);
  });

  test("is marked as the one solution by the post's author", async () => {
    const post = await addPost(author);
    const [first, second] = [await addComment(reader, post), await addComment(reader, post)];
    const elsewhere = await addComment(reader, await addPost(reader));
    const params = { id: post.id };
    const mark = async (person: Person, commentId: string | null) =>
      (await person.attempt(commentRoutes.markSolution, { params, body: { commentId } })).status;
    const isSolved = async () => (await reader.call(postRoutes.get, { params })).solved;
    expect([await mark(author, first.id), await mark(author, second.id)]).toEqual([204, 204]);
    expect([await mark(reader, first.id), await mark(author, elsewhere.id)]).toEqual([404, 404]);
    expect((await commentsOn(post, reader)).filter(({ isSolution }) => isSolution)).toMatchObject([
      { id: second.id },
    ]);
    expect(await isSolved()).toBe(true);
    await mark(author, null);
    expect(await isSolved()).toBe(false);
  });
});

describe('after the author deletes their account', () => {
  const nobody = { authorId: null, authorName: null };

  test('posts and comments stay with no link to them', async () => {
    const post = await addPost(author, { images: [await uploadPlainPhoto(author)] });
    await addComment(author, post);
    await author.call(accountRoutes.remove, { query: {} });
    expect(await feedOf(reader)).toMatchObject([{ ...nobody, title: post.title, images: [] }]);
    expect(await commentsOn(post, reader)).toMatchObject([nobody]);
    expect((await addComment(reader, post)).postId).toBe(post.id);
  });

  test('or are erased, if they asked', async () => {
    await addPost(author);
    const others = await addPost(reader);
    await addComment(author, others);
    await author.call(accountRoutes.remove, { query: { erasePosts: 'true' } });
    expect(await feedOf(reader)).toMatchObject([{ id: others.id, commentCount: 0 }]);
  });
});
