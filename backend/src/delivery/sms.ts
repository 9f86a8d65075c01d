export interface Sms {
  /** In E.164: `+821012345678`. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  /** Resolves once the gateway has accepted the message. */
  abstract send(sms: Sms): Promise<void>;
}
