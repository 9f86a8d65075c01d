import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { PushSender, type PushFailure, type PushMessage, type PushReceipt, type PushTicket } from './push.ts';

const MESSAGES_PER_SECOND = 600;

interface ExpoPushOptions {
  accessToken?: string;
  timeoutMs?: number;
}

export class ExpoPushSender extends PushSender {
  private readonly expo: Expo;
  private readonly timeoutMs: number;
  private nextTurnAt = 0;

  constructor({ accessToken, timeoutMs = 20_000 }: ExpoPushOptions = {}) {
    super();
    this.expo = new Expo({ accessToken });
    this.timeoutMs = timeoutMs;
  }

  async send(messages: PushMessage[]): Promise<PushTicket[]> {
    const chunks = this.expo.chunkPushNotifications(
      messages.map(({ token, ...content }) => ({
        ...content,
        to: token,
        sound: 'default',
        priority: 'high',
        channelId: 'default',
      })),
    );
    const tickets: PushTicket[] = [];
    for (const chunk of chunks) {
      await this.waitForTurn(chunk.length);
      for (const ticket of await this.inTime(this.expo.sendPushNotificationsAsync(chunk))) {
        tickets.push(
          ticket.status === 'ok'
            ? { outcome: 'accepted', receiptId: ticket.id }
            : { outcome: failureOf(ticket) },
        );
      }
    }
    return tickets;
  }

  async receipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const chunk of this.expo.chunkPushNotificationReceiptIds(receiptIds)) {
      const answers = await this.inTime(this.expo.getPushNotificationReceiptsAsync(chunk));
      for (const [id, receipt] of Object.entries(answers)) {
        receipts.set(id, receipt.status === 'ok' ? 'delivered' : failureOf(receipt));
      }
    }
    return receipts;
  }

  /** The SDK does not keep to the service's rate by itself. */
  private async waitForTurn(messageCount: number): Promise<void> {
    const now = performance.now();
    const turnAt = Math.max(now, this.nextTurnAt);
    this.nextTurnAt = turnAt + (messageCount * 1000) / MESSAGES_PER_SECOND;
    await pause(turnAt - now);
  }

  /** The SDK has no time-out. */
  private inTime<Result>(request: Promise<Result>): Promise<Result> {
    const late = once(AbortSignal.timeout(this.timeoutMs), 'abort').then(() => {
      throw new Error('The push service did not answer in time');
    });
    return Promise.race([request, late]);
  }
}

function failureOf({ details }: ExpoPushErrorReceipt): PushFailure {
  switch (details?.error) {
    case 'DeviceNotRegistered':
      return 'dead_token';
    case 'MessageRateExceeded':
    case 'ExpoError':
    case 'ProviderError':
      return 'retry';
    default:
      return 'refused';
  }
}
