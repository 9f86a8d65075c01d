import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import type { Settings } from '../common/settings.ts';
import { PhotoFiles } from './photo-files.ts';

async function startBucket() {
  const objects = new Map<string, { bytes: Buffer; headers: IncomingHttpHeaders }>();
  const server = createServer((request, response) => {
    void buffer(request).then((bytes) => {
      const path = String(request.url).replace(/\?.*/, '');
      if (request.method === 'PUT') objects.set(path, { bytes, headers: request.headers });
      if (request.method === 'DELETE') objects.delete(path);
      response.end(request.method === 'GET' ? objects.get(path)?.bytes : undefined);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { objects, endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

it('writes, reads and removes a photo in an S3 bucket, with signed requests and no public grant', async () => {
  const { objects, endpoint } = await startBucket();
  const storage = {
    kind: 's3',
    bucket: 'sample',
    region: 'local',
    endpoint,
    accessKeyId: 'sample-key',
    secretAccessKey: 'sample-secret',
  };
  const files = new PhotoFiles({ storage } as Settings);

  await files.write('abcd', { full: Buffer.from('large'), thumbnail: Buffer.from('small') });
  const { headers } = objects.get('/sample/photos/ab/abcd-full.jpg') ?? {};
  expect(headers).toMatchObject({
    'content-type': 'image/jpeg',
    authorization: expect.stringContaining('sample-key'),
  });
  expect(headers).not.toHaveProperty('x-amz-acl');
  expect(Buffer.from(await files.read('abcd', 'thumbnail')).toString()).toBe('small');

  await files.remove('abcd');
  expect(objects.size).toBe(0);
});
