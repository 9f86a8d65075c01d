export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class MailSender {
  /** Resolves once a mail server has accepted the message. */
  abstract send(mail: Mail): Promise<void>;
}
