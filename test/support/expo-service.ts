import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const failure = (error: string) => ({ status: 'error', message: error, details: { error } });

/** Plays Expo's push service on loopback, after the types of its SDK. */
export async function startExpoService() {
  const tokenOfReceipt = new Map<string, string>();
  const service = {
    /** The messages of each request that was taken. */
    batches: [] as { at: number; messages: Record<string, unknown>[] }[],
    receiptRequests: 0,
    authorization: undefined as string | undefined,
    /** What the next requests meet, before anything else. */
    faults: [] as (number | 'hang' | 'drop')[],
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
  };

  function ticketFor({ to }: { to: string }) {
    if (service.ticketErrors.has(to)) return failure(service.ticketErrors.get(to)!);
    const id = randomUUID();
    tokenOfReceipt.set(id, to);
    return { status: 'ok', id };
  }

  function receiptFor(id: string) {
    const error = service.receiptErrors.get(tokenOfReceipt.get(id)!);
    return [id, error ? failure(error) : { status: 'ok' }];
  }

  const server = createServer(async (request, response) => {
    const zipped = request.headers['content-encoding'] === 'gzip';
    const body = await json(zipped ? request.pipe(createGunzip()) : request);
    const fault = service.faults.shift();
    service.authorization = request.headers.authorization;
    if (fault === 'hang') return;
    if (fault === 'drop') return response.destroy();
    if (fault)
      return response.writeHead(fault).end('{"errors":[{"code":"UNAVAILABLE","message":"Try later"}]}');
    if (Array.isArray(body)) {
      service.batches.push({ at: performance.now(), messages: body });
      return response.end(JSON.stringify({ data: body.map(ticketFor) }));
    }
    service.receiptRequests += 1;
    return response.end(
      JSON.stringify({ data: Object.fromEntries((body as { ids: string[] }).ids.map(receiptFor)) }),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(service, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
