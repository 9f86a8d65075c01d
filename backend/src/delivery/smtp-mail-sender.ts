import { createTransport, type Transporter } from 'nodemailer';
import { isLoopback, type ProductionSettings } from '../common/settings.ts';
import type { Mail, MailSender } from './mail.ts';

// Someone is waiting at the sign-in screen, so a silent mail server is given up on early.
const TIMEOUT_MS = 8_000;

export class SmtpMailSender implements MailSender {
  private readonly transport: Transporter;

  constructor({ url, from }: ProductionSettings['smtp']) {
    this.transport = createTransport(
      {
        url,
        requireTLS: !isLoopback(url),
        ignoreTLS: isLoopback(url),
        dnsTimeout: TIMEOUT_MS,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from },
    );
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail(mail);
  }
}
