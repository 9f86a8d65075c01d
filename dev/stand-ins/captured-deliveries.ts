import { randomUUID } from 'node:crypto';
import { identifierSchema } from '@chageun/domain/contracts/auth';
import type { Ports } from '../../backend/src/create-server.ts';
import type { Mail } from '../../backend/src/delivery/mail.ts';
import type { PushMessage } from '../../backend/src/delivery/push.ts';
import type { Sms } from '../../backend/src/delivery/sms.ts';
import type { CapturedMessage } from '../panel.types.ts';

/** Stands in for mail, SMS and push, and keeps what would have been sent. */
export class CapturedDeliveries {
  readonly mail: Mail[] = [];
  readonly sms: Sms[] = [];
  readonly pushes: PushMessage[] = [];
  /** All three kinds, oldest first. */
  readonly messages: CapturedMessage[] = [];

  readonly ports: Omit<Ports, 'clock'> = {
    mail: {
      send: (mail) => {
        this.mail.push(mail);
        this.note('mail', mail.to, mail.subject);
        return Promise.resolve();
      },
    },
    sms: {
      send: (sms) => {
        this.sms.push(sms);
        this.note('sms', sms.to, sms.text);
        return Promise.resolve();
      },
    },
    push: {
      send: (pushes) => {
        this.pushes.push(...pushes);
        for (const { token, title, body } of pushes) this.note('push', token, `${title}: ${body}`);
        return Promise.resolve(pushes.map(() => ({ outcome: 'accepted', receiptId: randomUUID() })));
      },
      receipts: (ids) => Promise.resolve(new Map(ids.map((id) => [id, 'delivered']))),
    },
  };

  constructor(private readonly onMessage?: (message: CapturedMessage) => void) {}

  /** The latest sign-in code sent to an e-mail address or phone number. */
  codeFor(identifier: string): string {
    const { value } = identifierSchema.parse(identifier);
    const code = this.messages.findLast(({ to }) => to === value)?.code;
    if (!code) throw new Error(`No code was sent to ${value}`);
    return code;
  }

  private note(kind: CapturedMessage['kind'], to: string, text: string): void {
    const code = kind === 'push' ? null : (/\d{6}/.exec(text)?.[0] ?? null);
    const message = { kind, to, text, code, at: new Date().toISOString() };
    this.messages.push(message);
    this.onMessage?.(message);
  }
}
