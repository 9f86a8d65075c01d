import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Server } from '../backend/src/create-server.ts';
import { LOGINS } from './logins.ts';
import type { Panel } from './panel.types.ts';
import { SAMPLE_PLATES } from './samples/garage.ts';
import type { CapturedDeliveries } from './stand-ins/captured-deliveries.ts';

const RECEIPTS_DIRECTORY = join(import.meta.dirname, 'receipts/samples');
const MESSAGES_SHOWN = 20;

/** Adds the routes that the app's dev panel reads. Call it before the server listens. */
export async function servePanel(app: Server, sent: CapturedDeliveries): Promise<Omit<Panel, 'messages'>> {
  const fastify = app.getHttpAdapter().getInstance();
  const receipts = (await readdir(RECEIPTS_DIRECTORY))
    .filter((name) => /\.(jpg|png)$/.test(name))
    .map((name) => ({ name, url: `/dev/receipts/${name}` }));
  for (const { name, url } of receipts) {
    fastify.get(url, async (_, reply) =>
      reply
        .type(name.endsWith('.png') ? 'image/png' : 'image/jpeg')
        .send(await readFile(join(RECEIPTS_DIRECTORY, name))),
    );
  }
  const offered = { logins: Object.values(LOGINS), plates: SAMPLE_PLATES, receipts };
  fastify.get('/dev/panel', (): Panel => ({
    ...offered,
    messages: sent.messages.slice(-MESSAGES_SHOWN).reverse(),
  }));
  return offered;
}
