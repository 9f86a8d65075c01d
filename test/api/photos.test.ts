import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { photoRoutes } from '@chageun/domain/contracts/photos';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { UsersService } from '../../backend/src/auth/users.service.ts';
import { PhotosService } from '../../backend/src/photos/photos.service.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let photos: PhotosService;
let owner: Person;
let friend: Person;
let stranger: Person;

const picture = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const idOf = (url: string) => url.slice('/photos/'.length);
const upload = async (person = owner) =>
  (await person.call(photoRoutes.upload, { image: await picture().jpeg().toBuffer() })).url;
const download = (person: Person, url: string, size?: string) =>
  person.attempt(photoRoutes.download, { params: { id: idOf(url) }, query: { size } });
const statusFor = async (person: Person, url: string) => (await download(person, url)).status;
const metadataOf = async (url: string, size?: string) =>
  sharp((await download(owner, url, size)).body as unknown as Buffer).metadata();
const filesOf = async (url: string) =>
  (await readdir(server.storageDirectory, { recursive: true })).filter((file) => file.includes(idOf(url)));

async function heldPhoto(sender = owner) {
  const url = await upload(sender);
  const holder = { kind: 'album', id: randomUUID() };
  await photos.attach(server.database.manager, holder, sender.id, [url]);
  return { url, holder };
}

beforeAll(async () => {
  server = await startTestServer();
  [owner, friend, stranger] = await Promise.all([
    server.signIn(),
    server.signIn(),
    server.signIn('engineer'),
  ]);
  photos = server.app.get(PhotosService);
  photos.showTo('album', (viewer) => Promise.resolve(viewer.id === friend.id));
});
afterAll(() => server.close());

describe('uploading', () => {
  it('stores an upright JPEG without its EXIF, and a thumbnail', async () => {
    const image = await picture(1200, 800)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { url } = await owner.call(photoRoutes.upload, { image });
    const stored = await metadataOf(url);
    expect(stored).toMatchObject({ format: 'jpeg', width: 800, height: 1200 });
    expect(stored.exif).toBeUndefined();
    expect(await metadataOf(url, 'thumbnail')).toMatchObject({ width: 360, height: 360 });
  });

  it.each(['png', 'webp'] as const)('keeps a long %s receipt at its full width', async (format) => {
    const image = await picture(300, 5000).toFormat(format).toBuffer();
    expect(await owner.call(photoRoutes.upload, { image })).toMatchObject({ width: 300, height: 5000 });
  });

  it.each([
    ['an empty file', 400, 'photo_unreadable', () => Buffer.alloc(0)],
    [
      'a cut-off JPEG',
      400,
      'photo_unreadable',
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
    [
      'an SVG',
      415,
      'photo_unsupported',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['too many bytes', 413, 'photo_too_large', () => Buffer.alloc(LIMITS.photoBytes + 1)],
    [
      'too many pixels',
      413,
      'photo_too_large',
      () => picture(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('refuses %s', async (_, status, code, bytes) => {
    expect(await owner.attempt(photoRoutes.upload, { image: await bytes() })).toMatchObject({
      status,
      body: { code },
    });
  });

  it('names the field when no file is sent', async () => {
    expect(await owner.attempt(photoRoutes.upload, { body: {} })).toMatchObject({
      status: 400,
      body: { fields: { image: 'Required' } },
    });
  });
});

describe('who sees a photo', () => {
  it('is its sender alone, until a record holds it', async () => {
    const url = await upload();
    expect([await statusFor(owner, url), await statusFor(friend, url)]).toEqual([200, 404]);
    expect((await server.attempt(photoRoutes.download, { params: { id: idOf(url) } })).status).toBe(401);
  });

  it("is then the record's audience", async () => {
    const { url } = await heldPhoto();
    expect([await statusFor(friend, url), await statusFor(stranger, url)]).toEqual([200, 404]);
  });

  it("cannot be widened by attaching someone else's photo, or one that another record holds", async () => {
    const attach = (sender: Person, url: string) =>
      photos.attach(server.database.manager, { kind: 'album', id: randomUUID() }, sender.id, [url]);
    await expect(attach(stranger, await upload())).rejects.toMatchObject({ status: 404 });
    await expect(attach(owner, (await heldPhoto()).url)).rejects.toMatchObject({ status: 404 });
  });
});

describe('removal', () => {
  it('sweeps photos that nothing has held for a week', async () => {
    const { manager } = server.database;
    const [neverHeld, held, released, restored] = await Promise.all([
      upload(),
      heldPhoto(),
      heldPhoto(),
      heldPhoto(),
    ]);
    await photos.attach(manager, released.holder, owner.id, []);
    await photos.release(manager, restored.holder);
    server.clock.advance({ hours: 6 * 24 });
    await server.runJobs();
    await photos.attach(manager, restored.holder, owner.id, [restored.url]);
    server.clock.advance({ hours: 25 });
    await server.runJobs();
    const kept = await Promise.all([neverHeld, held.url, released.url, restored.url].map(filesOf));
    expect(kept.map((files) => files.length)).toEqual([0, 2, 0, 2]);
  });

  it('hides an erased photo at once, even from its sender, and then deletes its files', async () => {
    const { url, holder } = await heldPhoto();
    await photos.erase(server.database.manager, holder.kind, [holder.id]);
    expect(await statusFor(owner, url)).toBe(404);
    await server.runQueued();
    expect(await filesOf(url)).toEqual([]);
  });

  it("deletes an account's files with the account", async () => {
    const leaver = await server.signIn();
    const urls = [await upload(leaver), (await heldPhoto(leaver)).url];
    await server.app.get(UsersService).remove(leaver.id, { erasePosts: false });
    await server.runQueued();
    expect(await Promise.all(urls.map(filesOf))).toEqual([[], []]);
  });
});
