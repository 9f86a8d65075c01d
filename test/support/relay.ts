import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands between the server and a service as a network does, and can be cut and mended. */
export async function startRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const port = Number(url.port || 5432);
  const socketFolder = url.searchParams.get('host');
  const service = socketFolder ? { path: `${socketFolder}/.s.PGSQL.${port}` } : { host: url.hostname, port };

  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return void near.resetAndDestroy();
    const far = connect({ ...service, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');

  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  };
  return {
    url: url.href,
    cut,
    mend() {
      isCut = false;
    },
    close() {
      cut();
      relay.close();
    },
  };
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
