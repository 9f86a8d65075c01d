import type { Locale } from '@chageun/domain/contracts/common';
import type { NotificationKind } from '@chageun/domain/contracts/notifications';
import { Injectable, Logger } from '@nestjs/common';
import dayjs from 'dayjs';
import { DataSource, type EntityManager, In, IsNull, LessThan, LessThanOrEqual, Not } from 'typeorm';
import type { Account } from '../common/account.ts';
import { Clock } from '../common/clock.ts';
import { type PushReceipt, PushSender } from '../delivery/push.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { PushDeliveryEntity, PushDeviceEntity } from './push.entity.ts';
import { TITLES } from './titles.ts';

const SEND_TASK = 'send-pushes';
const BATCH = 100;
const RECEIPT_WAIT_MINUTES = 15;
const LONGEST_BACK_OFF_MINUTES = 30;

type Delivery = Pick<PushDeliveryEntity, 'id' | 'token'>;

interface DuePush extends Delivery {
  notificationId: string;
  kind: NotificationKind;
  link: string;
  locale: Locale;
  body: string;
}

/** Takes notifications to phones at least once, for up to a day. */
@Injectable()
export class PushOutbox {
  private readonly log = new Logger(PushOutbox.name);

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly push: PushSender,
  ) {
    jobs.task(SEND_TASK, () => this.sendDue());
    jobs.everyMinute('sweep-pushes', () => this.sweep());
  }

  /** A phone that changes hands leaves behind whatever was waiting for the last person. */
  async register({ id: userId, sessionId }: Account, token: string): Promise<void> {
    await this.database.transaction(async (manager) => {
      await manager.delete(PushDeviceEntity, { token, sessionId: Not(sessionId) });
      await manager.delete(PushDeviceEntity, { token: Not(token), sessionId });
      await manager.upsert(PushDeviceEntity, { token, userId, sessionId }, ['token']);
    });
  }

  async add(manager: EntityManager, notificationIds: string[]): Promise<void> {
    const added = await manager.query<unknown[]>(
      `INSERT INTO push_deliveries (notification_id, token, due_at, created_at)
       SELECT n.id, device.token, n.created_at, n.created_at
       FROM notifications n JOIN push_devices device USING (user_id)
       WHERE n.id = ANY($1)
         AND NOT EXISTS (SELECT FROM muted_notifications muted WHERE muted.user_id = n.user_id AND muted.kind = n.kind)
       RETURNING id`,
      [notificationIds],
    );
    if (added.length) await this.jobs.enqueue(manager, SEND_TASK);
  }

  private async sweep(): Promise<void> {
    const dayAgo = dayjs(this.clock.now()).subtract(24, 'hour').toDate();
    await this.database.manager.delete(PushDeliveryEntity, { createdAt: LessThan(dayAgo) });
    await this.drain(() => this.readReceipts());
    await this.sendDue();
  }

  private sendDue(): Promise<void> {
    return this.drain(() => this.sendBatch());
  }

  /** A failure only ends this round: the rows say when to try again. */
  private async drain(batch: () => Promise<number>): Promise<void> {
    try {
      while ((await batch()) === BATCH);
    } catch (error) {
      this.log.warn(`Pushes are delayed: ${String(error)}`);
    }
  }

  /** The next try is booked before this one is made, so neither a second server nor a crash upsets it. */
  private async sendBatch(): Promise<number> {
    const due = await this.database.query<DuePush[]>(
      `WITH due AS MATERIALIZED (
         SELECT id FROM push_deliveries WHERE receipt_id IS NULL AND due_at <= $1
         ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED
       ), taken AS (
         UPDATE push_deliveries d
         SET attempts = attempts + 1, due_at = $1::timestamptz + LEAST(2 ^ attempts, $3) * interval '1 minute'
         FROM due WHERE d.id = due.id RETURNING d.*
       )
       SELECT taken.id, taken.token, n.id AS "notificationId", n.kind, n.link, u.locale, n.text ->> u.locale AS body
       FROM taken JOIN notifications n ON n.id = taken.notification_id JOIN users u ON u.id = n.user_id
       ORDER BY n.position`,
      [this.clock.now(), BATCH, LONGEST_BACK_OFF_MINUTES],
    );
    if (!due.length) return 0;

    const tickets = await this.push.send(
      due.map(({ token, kind, locale, body, notificationId, link }) => ({
        token,
        title: TITLES[kind][locale],
        body,
        data: { notificationId, link },
      })),
    );
    await this.database.query(
      `UPDATE push_deliveries d SET receipt_id = ticket.receipt_id, due_at = $3
       FROM unnest($1::bigint[], $2::text[]) AS ticket (id, receipt_id)
       WHERE d.id = ticket.id AND ticket.receipt_id IS NOT NULL`,
      [
        due.map(({ id }) => id),
        tickets.map((ticket) => (ticket.outcome === 'accepted' ? ticket.receiptId : null)),
        this.nextReceiptCheck(),
      ],
    );
    await this.settle(due.map((delivery, index) => ({ ...delivery, outcome: tickets[index]?.outcome })));
    return due.length;
  }

  private async readReceipts(): Promise<number> {
    const deliveries = this.database.getRepository(PushDeliveryEntity);
    const due = await deliveries.find({
      where: { receiptId: Not(IsNull()), dueAt: LessThanOrEqual(this.clock.now()) },
      take: BATCH,
    });
    if (!due.length) return 0;

    await deliveries.update({ id: In(due.map(({ id }) => id)) }, { dueAt: this.nextReceiptCheck() });
    const receipts = await this.push.receipts(due.flatMap(({ receiptId }) => receiptId ?? []));
    const results = due.map(({ id, token, receiptId }) => ({
      id,
      token,
      outcome: receipts.get(receiptId ?? ''),
    }));
    const again = results.filter(({ outcome }) => outcome === 'retry').map(({ id }) => id);
    await deliveries.update({ id: In(again) }, { receiptId: null, dueAt: this.clock.now() });
    await this.settle(results);
    return due.length;
  }

  private nextReceiptCheck(): Date {
    return dayjs(this.clock.now()).add(RECEIPT_WAIT_MINUTES, 'minute').toDate();
  }

  private async settle(results: (Delivery & { outcome?: PushReceipt | 'accepted' })[]): Promise<void> {
    const having = (wanted: PushReceipt): Delivery[] => results.filter(({ outcome }) => outcome === wanted);
    const refused = having('refused');
    if (refused.length)
      this.log.warn(`The push service refused ${refused.length} messages; check its credentials`);

    const { manager } = this.database;
    await manager.delete(PushDeliveryEntity, {
      id: In([...having('delivered'), ...refused].map(({ id }) => id)),
    });
    await manager.delete(PushDeviceEntity, { token: In(having('dead_token').map(({ token }) => token)) });
  }
}
