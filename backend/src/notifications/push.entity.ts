import { Column, Entity, ForeignKey, Index, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

/** A phone belongs to one session, so signing out stops its pushes. */
@Entity('push_devices')
export class PushDeviceEntity {
  @PrimaryColumn('text')
  token!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index('push_devices_of_user')
  userId!: string;

  @Column('uuid')
  @ForeignKey('sessions', { onDelete: 'CASCADE' })
  @Index('push_devices_of_session')
  sessionId!: string;
}

/** One notification on its way to one phone. The row goes when the outcome is known. */
@Entity('push_deliveries')
export class PushDeliveryEntity {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  @ForeignKey('notifications', { onDelete: 'CASCADE' })
  @Index('push_deliveries_of_notification')
  notificationId!: string;

  @Column('text')
  @ForeignKey('push_devices', { onDelete: 'CASCADE' })
  @Index('push_deliveries_of_device')
  token!: string;

  /** Null until the push service accepts the message. */
  @Column('text', { nullable: true })
  receiptId!: string | null;

  @Column('integer', { default: 0 })
  attempts!: number;

  /** When to send it or, once it is accepted, to ask for its receipt. */
  @Column('timestamptz')
  @Index('push_deliveries_due')
  dueAt!: Date;

  @Column('timestamptz')
  createdAt!: Date;
}
