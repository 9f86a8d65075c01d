import type { TestLogin } from './logins.ts';

export interface CapturedMessage {
  kind: 'mail' | 'sms' | 'push';
  to: string;
  text: string;
  code: string | null;
  at: string;
}

/** The answer to `GET /dev/panel`. */
export interface Panel {
  logins: TestLogin[];
  plates: readonly { plate: string; about: string }[];
  /** Newest first. */
  messages: CapturedMessage[];
  receipts: { name: string; url: string }[];
}
