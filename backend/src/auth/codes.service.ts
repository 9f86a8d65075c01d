import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES, type CodeSent } from '@chageun/domain/contracts/auth';
import type { Locale } from '@chageun/domain/contracts/common';
import type { Identifier } from '@chageun/domain/rules/identifier';
import { Inject, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { keyedHash } from '../common/keyed-hash.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { Settings } from '../common/settings.ts';
import { MailSender } from '../delivery/mail.ts';
import { SmsSender } from '../delivery/sms.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { CODE_MESSAGES } from './code-messages.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

const TRIES = 5;
const RESEND_AFTER_SECONDS = 30;
// Wide, because a mobile carrier puts many people behind one address.
const PER_ADDRESS: RateLimit = { name: 'codes from one address', points: 100, seconds: 3_600 };
const PER_RECIPIENT: RateLimit[] = [
  { name: 'codes to one recipient', points: 5, seconds: 600 },
  { name: 'daily codes to one recipient', points: 20, seconds: 86_400 },
];

/** Proves that someone holds an e-mail address or a phone. It never looks at who has an account. */
@Injectable()
export class CodesService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly rateLimits: RateLimits,
    private readonly mail: MailSender,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
    jobs: Jobs,
  ) {
    jobs.everyHour('forget-expired-codes', () => this.forgetExpired());
  }

  get offersSms(): boolean {
    return this.sms !== null;
  }

  async send(recipient: Identifier, locale: Locale, callerAddress: string): Promise<CodeSent> {
    if (recipient.kind === 'phone' && !this.offersSms) {
      throw new ApiError('sms_not_offered', 'This server sends codes by e-mail only');
    }
    await this.rateLimits.consume(PER_ADDRESS, callerAddress);
    for (const limit of PER_RECIPIENT) await this.rateLimits.consume(limit, recipient.value);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = dayjs(this.clock.now()).add(CODE_MINUTES, 'minute').toDate();
    await this.database.manager.upsert(
      SignInCodeEntity,
      { ...this.hashesOf(recipient, code), triesLeft: TRIES, expiresAt },
      ['recipientHash'],
    );
    try {
      await this.deliver(recipient, locale, code);
    } catch (cause) {
      throw new ApiError('code_not_sent', 'The code could not be sent. Try again shortly', { cause });
    }
    return { resendAfterSeconds: RESEND_AFTER_SECONDS };
  }

  /** Uses up the code, or one of its tries. One statement does both, so guesses sent together all count. */
  async redeem(recipient: Identifier, code: string): Promise<void> {
    const { recipientHash, codeHash } = this.hashesOf(recipient, code);
    const [[tried]] = await this.database.query<[{ isRight: boolean }[], number]>(
      `UPDATE sign_in_codes SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
       WHERE recipient_hash = $1 AND tries_left > 0 AND expires_at > $3
       RETURNING code_hash = $2 AS "isRight"`,
      [recipientHash, codeHash, this.clock.now()],
    );
    if (!tried) throw new ApiError('code_expired', 'The code is no longer good. Ask for a new one');
    if (!tried.isRight) throw new ApiError('code_wrong', 'That is not the code that was sent');
  }

  private async deliver({ kind, value: to }: Identifier, locale: Locale, code: string): Promise<void> {
    const message = CODE_MESSAGES[locale](code);
    if (kind === 'phone') await this.sms?.send({ to, text: message.sms });
    else await this.mail.send({ to, subject: message.subject, text: message.mail });
  }

  private hashesOf({ value }: Identifier, code: string): { recipientHash: string; codeHash: string } {
    const { appSecret } = this.settings;
    return { recipientHash: keyedHash(appSecret, value), codeHash: keyedHash(appSecret, `${value} ${code}`) };
  }

  private async forgetExpired(): Promise<void> {
    await this.database.manager.delete(SignInCodeEntity, { expiresAt: LessThanOrEqual(this.clock.now()) });
  }
}
