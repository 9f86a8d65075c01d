import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { HttpSmsSender } from '../../backend/src/delivery/http-sms-sender.ts';
import { SmtpMailSender } from '../../backend/src/delivery/smtp-mail-sender.ts';
import { startCrashReports } from '../../backend/src/logging/crash-reports.ts';
import { redactError } from '../../backend/src/logging/redact.ts';
import { startMailbox } from '../support/mailbox.ts';

async function startRecorder(status: number) {
  const requests: { authorization?: string; body: string }[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      requests.push({ authorization: request.headers.authorization, body });
      response.writeHead(status).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { requests, host: `127.0.0.1:${(server.address() as AddressInfo).port}` };
}

const SMS = { to: '+821012345678', text: '[차근] 인증번호 [123456]' };
const MAIL = { to: 'a@example.com', subject: 'Hello', text: 'Hello' };

test('an SMS goes to the gateway as JSON with its token', async () => {
  const gateway = await startRecorder(202);
  await new HttpSmsSender({ url: `http://${gateway.host}/send`, token: 'key' }).send(SMS);
  expect(gateway.requests).toEqual([{ authorization: 'Bearer key', body: JSON.stringify(SMS) }]);
});

test("the gateway's refusal is a failure", async () => {
  const gateway = await startRecorder(402);
  await expect(new HttpSmsSender({ url: `http://${gateway.host}`, token: 'key' }).send(SMS)).rejects.toThrow(
    '402',
  );
});

test('mail needs a trusted certificate, except to loopback', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const from = 'Chageun <hello@example.com>';
  // The same socket under a name that the sender does not take for loopback.
  const elsewhere = mailbox.url.replace('127.0.0.1', '[::ffff:7f00:1]');
  await expect(new SmtpMailSender({ url: elsewhere, from }).send(MAIL)).rejects.toThrow(/certificate/);
  await new SmtpMailSender({ url: mailbox.url, from }).send(MAIL);
  expect(mailbox.received).toEqual([{ to: MAIL.to, source: expect.stringContaining(`From: ${from}`) }]);
});

test('a crash report reaches Sentry with its cause and nothing personal', async () => {
  const sentry = await startRecorder(200);
  const reports = await startCrashReports(`http://key@${sentry.host}/1`);
  reports.send(redactError(new Error('Not sent', { cause: new Error(`550 ${MAIL.to} is unknown`) })));
  await reports.flush();
  const sent = JSON.stringify(sentry.requests);
  expect(sent).toContain('550 [redacted] is unknown');
  expect(sent).not.toContain(MAIL.to);
});
