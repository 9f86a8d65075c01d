export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: { notificationId: string; link: string };
}

/** `dead_token`: the app is gone from that phone. `retry`: worth another try. `refused`: it will never work. */
export type PushFailure = 'dead_token' | 'retry' | 'refused';

/** A ticket only says that the service took the message. Its receipt later says what became of it. */
export type PushTicket = { outcome: 'accepted'; receiptId: string } | { outcome: PushFailure };
export type PushReceipt = 'delivered' | PushFailure;

export abstract class PushSender {
  /** Gives one ticket for each message, in order. Throws when the service cannot be reached. */
  abstract send(messages: PushMessage[]): Promise<PushTicket[]>;

  /** Receipts that are not ready yet are left out. */
  abstract receipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
