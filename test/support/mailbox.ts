import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const received: { to: string; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      void text(stream).then((source) => {
        received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, source })));
        done();
      });
    },
  });
  // Senders that hang up are part of what is tested.
  smtp.on('error', () => undefined);
  const listening = smtp.listen(0, '127.0.0.1');
  await once(listening, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listening.address() as AddressInfo).port}`,
    received,
    /** From the latest English message, whose subject needs no decoding. */
    codeFor: (address: string) =>
      /code is (\d{6})/.exec(received.findLast(({ to }) => to === address)?.source ?? '')?.[1] ?? '',
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
